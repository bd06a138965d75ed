interface UnreadMonth<Row> {
  count: number;
  /** False only when no row has this id. */
  mentions(id: string): boolean;
  read(): readonly Row[];
}

const unread = new WeakMap<object, UnreadMonth<unknown>>();

/** A month's rows that are read from their stored text when one is first needed. Counting them reads nothing. */
export function unreadRows<Row>(source: UnreadMonth<Row>): readonly Row[] {
  const rows: Row[] = [];

  function filled(): Row[] {
    const waiting = unread.get(month);
    if (!waiting) return rows;
    for (const row of waiting.read()) rows.push(row as Row);
    unread.delete(month);
    return rows;
  }

  const month: readonly Row[] = new Proxy(rows, {
    get: (_, key) => (key === 'length' && unread.get(month)?.count) || Reflect.get(filled(), key),
    has: (_, key) => key in filled(),
    ownKeys: () => Reflect.ownKeys(filled()),
    getOwnPropertyDescriptor: (_, key) => Reflect.getOwnPropertyDescriptor(filled(), key),
  });
  unread.set(month, source);
  return month;
}

export const mayHold = (rows: readonly unknown[], id: string): boolean =>
  unread.get(rows)?.mentions(id) ?? true;
