import type { Documents, StoredTexts } from '../../types/repository';
import { type Change, readJournal, removeJournal, serialize, writeJournal } from './journal';
import { type KeyValueStore, getAll, removeAll, setAll } from './keyValueStore';
import { groupParts, joinParts, splitIntoParts } from './parts';

/** One complete copy of the person's data, under one key prefix. */
export interface Generation {
  /** Journal, then documents, then the journal's removal: a kill at any point leaves all of it or none. */
  writeJournalled(changes: Documents): Promise<void>;
  /** For a generation that nothing points to yet. */
  fill(documents: Documents): Promise<void>;
}

const JOURNAL = 'journal';

// A batch is copied whole into native memory, so ten years of records go in several.
const DOCUMENTS_IN_A_BATCH = 64;

const inBatches = <Entry>(entries: readonly Entry[]): Entry[][] =>
  Array.from({ length: Math.ceil(entries.length / DOCUMENTS_IN_A_BATCH) }, (_, index) =>
    entries.slice(index * DOCUMENTS_IN_A_BATCH, (index + 1) * DOCUMENTS_IN_A_BATCH),
  );

/** Lays a left-over journal over the documents and writes nothing, so data opens on a full disk too. */
export async function readGeneration(
  store: KeyValueStore,
  prefix: string,
  keys: readonly string[],
): Promise<StoredTexts> {
  const parts = groupParts(keys);
  const journalKey = prefix + JOURNAL;
  const journal = new Map(readJournal(journalKey, await getAll(store, parts.get(journalKey) ?? [])));
  const texts = new Map([...journal].filter(([, json]) => json !== ''));
  const others = [...parts].filter(([key]) => key !== journalKey && !journal.has(key.slice(prefix.length)));
  const values = await getAll(
    store,
    others.flatMap(([, partKeys]) => partKeys),
  );
  for (const [key] of others) texts.set(key.slice(prefix.length), joinParts(key, values));
  return texts;
}

/** Opens the generation for writing, first finishing a write that was cut short. */
export async function openGeneration(
  store: KeyValueStore,
  prefix: string,
  keys: readonly string[],
): Promise<Generation> {
  const journalKey = prefix + JOURNAL;
  const storedParts = groupParts(keys);

  async function apply(changes: Change[]): Promise<void> {
    const stale: string[] = [];
    const entries = changes.flatMap(([name, json]) => {
      const parts = splitIntoParts(prefix + name, json);
      const partKeys = parts.map(([key]) => key);
      stale.push(...(storedParts.get(prefix + name) ?? []).filter((key) => !partKeys.includes(key)));
      storedParts.set(prefix + name, partKeys);
      return parts;
    });
    await setAll(store, entries);
    await removeAll(store, stale);
  }

  const leftOver = storedParts.get(journalKey) ?? [];
  await apply(readJournal(journalKey, await getAll(store, leftOver)));
  await removeJournal(store, journalKey, leftOver);

  return {
    async writeJournalled(documents) {
      const changes = serialize(documents);
      const journalParts = await writeJournal(store, journalKey, changes);
      await apply(changes);
      await removeJournal(store, journalKey, journalParts);
    },
    async fill(documents) {
      for (const batch of inBatches([...documents])) await apply(serialize(new Map(batch)));
    },
  };
}
