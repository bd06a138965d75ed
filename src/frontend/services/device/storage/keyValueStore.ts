export type Entry = [key: string, value: string];

/** The part of AsyncStorage that the repository uses. No batch is taken to be atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: Entry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

// AsyncStorage rejects an empty batch.
export async function setAll(store: KeyValueStore, entries: Entry[]): Promise<void> {
  if (entries.length > 0) await store.multiSet(entries);
}

export async function removeAll(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await store.multiRemove(keys);
}

/** A key that is listed but has lost its value reads as empty text, which is not valid JSON. */
export async function getAll(store: KeyValueStore, keys: readonly string[]): Promise<Map<string, string>> {
  const pairs = keys.length > 0 ? await store.multiGet(keys) : [];
  return new Map(pairs.map(([key, value]) => [key, value ?? '']));
}

/** One key at a time, so that a value the phone cannot read does not take the others with it. */
export async function getEachReadable(store: KeyValueStore, keys: readonly string[]): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const key of keys) entries.push(...(await getAll(store, [key]).catch((): Entry[] => [[key, '']])));
  return entries;
}
