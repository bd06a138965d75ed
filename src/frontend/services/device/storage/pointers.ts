import { UnreadableStore, parseStored } from '../../types/repository';
import { type KeyValueStore, getAll, removeAll, setAll } from './keyValueStore';

const STORE_FORMAT = 1;
const ROOT = 'hardwon/';

/** Generations count from 1. */
export const NO_GENERATION = 0;

export const prefixOf = (generation: number): string => `${ROOT}${generation}/`;
export const generationOf = (key: string): number => parseInt(key.slice(ROOT.length), 10);

const pointerOf = (generation: number): string => `${ROOT}${generation}`;
const isPointer = (key: string): boolean => key === pointerOf(generationOf(key));

export const ownKeys = async (store: KeyValueStore): Promise<string[]> =>
  (await store.getAllKeys()).filter((key) => key.startsWith(ROOT) && generationOf(key) > NO_GENERATION);

/** A pointer is added, never overwritten, because a kill in the middle of overwriting a key can lose it. */
export const pointTo = (store: KeyValueStore, generation: number): Promise<void> =>
  setAll(store, [[pointerOf(generation), JSON.stringify({ format: STORE_FORMAT })]]);

/** The highest generation whose pointer was written in full. */
export async function findLiveGeneration(store: KeyValueStore, keys: readonly string[]): Promise<number> {
  const pointers = await getAll(store, keys.filter(isPointer));
  const written = [...pointers.keys()].filter((key) => pointers.get(key));
  if (written.length === 0) {
    // A fresh install gets its pointer before any data, so data without one is always damage.
    if (keys.every(isPointer)) return NO_GENERATION;
    throw new UnreadableStore('damaged', 'Nothing points to the data.');
  }
  const live = Math.max(...written.map(generationOf));
  const pointer = parseStored(pointerOf(live), pointers.get(pointerOf(live)) ?? '');
  const format = (pointer as { format?: number } | null)?.format ?? 0;
  if (format === STORE_FORMAT) return live;
  throw new UnreadableStore(format > STORE_FORMAT ? 'newer' : 'damaged', `The data has format ${format}.`);
}

/** Pointers go first, so that none is ever left pointing to half a generation. */
export async function removeGenerations(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  const documentKeys = keys.filter((key) => !isPointer(key));
  await removeAll(store, keys.filter(isPointer));
  await removeAll(store, documentKeys);
}
