import { type Documents, UnreadableStore } from '../../types/repository';
import { type KeyValueStore, getAll, removeAll, setAll } from './keyValueStore';
import { baseKey, joinParts, splitIntoParts } from './parts';

/** One complete copy of the person's data, under one key prefix. */
export interface Generation {
  readAll(): Promise<Documents>;
  /** Journal, then documents, then the journal's removal: a kill at any point is finished at the next opening. */
  writeJournalled(changes: Documents): Promise<void>;
  /** For a generation that nothing points to yet. */
  fill(documents: Documents): Promise<void>;
}

/** A document's JSON, or empty text to remove it. */
type Change = [name: string, json: string];

const serialize = (documents: Iterable<readonly [string, unknown?]>): Change[] =>
  Array.from(documents, ([name, value]) => [name, JSON.stringify(value) ?? '']);

/** A list of `[name, value]`, or `[name]` for a removal, built from the JSON already made. */
const journalText = (changes: Change[]): string =>
  `[${changes.map(([name, json]) => `[${JSON.stringify(name)}${json && `,${json}`}]`).join()}]`;

export function parseStored(key: string, values: ReadonlyMap<string, string>): unknown {
  try {
    return JSON.parse(joinParts(key, values));
  } catch {
    throw new UnreadableStore('damaged', `${key} is not valid JSON.`);
  }
}

/** Opens the generation, first finishing a write that was cut short. */
export async function openGeneration(
  store: KeyValueStore,
  prefix: string,
  storedKeys: readonly string[],
): Promise<Generation> {
  const journalKey = `${prefix}journal`;
  const leftJournalKeys = storedKeys.filter((key) => baseKey(key) === journalKey);
  const keys = new Set(storedKeys.filter((key) => key.startsWith(prefix) && !leftJournalKeys.includes(key)));

  async function apply(changes: Change[]): Promise<void> {
    const entries = changes.flatMap(([name, json]) => splitIntoParts(prefix + name, json));
    const changed = new Set(changes.map(([name]) => prefix + name));
    const written = new Set(entries.map(([key]) => key));
    const stale = [...keys].filter((key) => changed.has(baseKey(key)) && !written.has(key));
    await setAll(store, entries);
    await removeAll(store, stale);
    for (const key of written) keys.add(key);
    for (const key of stale) keys.delete(key);
  }

  // The journal counts only while its first part exists, so that part is written last and removed first.
  async function removeJournal(partKeys: readonly string[]): Promise<void> {
    await removeAll(
      store,
      partKeys.filter((key) => key === journalKey),
    );
    await removeAll(
      store,
      partKeys.filter((key) => key !== journalKey),
    );
  }

  const journal = await getAll(store, leftJournalKeys);
  if (journal.get(journalKey))
    await apply(serialize(parseStored(journalKey, journal) as [string, unknown?][]));
  await removeJournal(leftJournalKeys);

  return {
    async readAll() {
      const values = await getAll(store, [...keys]);
      const documentKeys = new Set([...keys].map(baseKey));
      return new Map([...documentKeys].map((key) => [key.slice(prefix.length), parseStored(key, values)]));
    },
    async writeJournalled(documents) {
      const changes = serialize(documents);
      const parts = splitIntoParts(journalKey, journalText(changes));
      await setAll(store, parts.slice(1));
      await setAll(store, parts.slice(0, 1));
      await apply(changes);
      await removeJournal(parts.map(([key]) => key));
    },
    fill: (documents) => apply(serialize(documents)),
  };
}
