export interface Memo<Key, Value> {
  (key: Key): Value;
  /** Takes a result that is already known, so that it is never computed. */
  remember(key: Key, value: Value): void;
}

interface Cache<Key, Value> {
  has(key: Key): boolean;
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function memoIn<Key, Value>(cache: Cache<Key, Value>, compute: (key: Key) => Value): Memo<Key, Value> {
  function recall(key: Key): Value {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  }
  recall.remember = (key: Key, value: Value): void => void cache.set(key, value);
  return recall;
}

/** Caches a result for as long as its immutable argument lives. */
export const memoByIdentity = <Key extends object, Value>(compute: (key: Key) => Value): Memo<Key, Value> =>
  memoIn(new WeakMap<Key, Value>(), compute);

/** Caches every result for as long as the memo lives. */
export const memoByValue = <Key extends string | number, Value>(
  compute: (key: Key) => Value,
): Memo<Key, Value> => memoIn(new Map<Key, Value>(), compute);

export const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Caches the result of the latest arguments. */
export function memoLatest<Args extends unknown[], Value>(
  compute: (...args: Args) => Value,
): (...args: Args) => Value {
  let latest: { args: Args; value: Value } | undefined;
  return (...args) => {
    if (!latest || !sameItems(latest.args, args)) latest = { args, value: compute(...args) };
    return latest.value;
  };
}
