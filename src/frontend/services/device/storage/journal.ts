import { type Documents, UnreadableStore, parseStored } from '../../types/repository';
import { type KeyValueStore, removeAll, setAll } from './keyValueStore';
import { joinParts, splitIntoParts } from './parts';

/** A document's JSON, or empty text to remove it. */
export type Change = [name: string, json: string];

export const serialize = (documents: Documents): Change[] =>
  Array.from(documents, ([name, value]) => [name, JSON.stringify(value) ?? '']);

/** A list of `[name, value]`, or `[name]` for a removal, built from the JSON already made. */
const journalText = (changes: Change[]): string =>
  `[${changes.map(([name, json]) => `[${JSON.stringify(name)}${json && `,${json}`}]`).join()}]`;

const isJournalEntry = (entry: unknown): entry is [string, unknown] =>
  Array.isArray(entry) && typeof entry[0] === 'string';

/** The journal counts only while its first part exists, so that part is written last and removed first. */
export async function writeJournal(store: KeyValueStore, key: string, changes: Change[]): Promise<string[]> {
  const parts = splitIntoParts(key, journalText(changes));
  await setAll(store, parts.slice(1));
  await setAll(store, parts.slice(0, 1));
  return parts.map(([partKey]) => partKey);
}

export async function removeJournal(
  store: KeyValueStore,
  key: string,
  partKeys: readonly string[],
): Promise<void> {
  const laterParts = partKeys.filter((partKey) => partKey !== key);
  if (laterParts.length < partKeys.length) await removeAll(store, [key]);
  await removeAll(store, laterParts);
}

/** The changes of a write that was cut short, if there was one. */
export function readJournal(key: string, values: ReadonlyMap<string, string>): Change[] {
  const entries = values.get(key) ? parseStored(key, joinParts(key, values)) : [];
  if (Array.isArray(entries) && entries.every(isJournalEntry)) return serialize(new Map(entries));
  throw new UnreadableStore('damaged', `${key} is not a list of changes.`);
}
