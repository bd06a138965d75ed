const unread = new WeakSet<object>();

/** A month's rows that are read from their stored text when one is first needed. Counting them reads nothing. */
export function unreadRows<Row>(count: number, read: () => readonly Row[]): readonly Row[] {
  const rows: Row[] = [];

  function filled(): Row[] {
    if (unread.has(month)) {
      for (const row of read()) rows.push(row);
      unread.delete(month);
    }
    return rows;
  }

  const month = new Proxy(rows, {
    get: (_, key) => (key === 'length' ? count : Reflect.get(filled(), key)),
    has: (_, key) => key in filled(),
    ownKeys: () => Reflect.ownKeys(filled()),
    getOwnPropertyDescriptor: (_, key) => Reflect.getOwnPropertyDescriptor(filled(), key),
  });
  unread.add(month);
  return month;
}

export const isUnread = (rows: readonly unknown[]): boolean => unread.has(rows);
