/** Caches a result for as long as its immutable argument lives. */
export function memoByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}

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
