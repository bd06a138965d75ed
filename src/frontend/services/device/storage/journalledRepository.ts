import { type Repository, UnreadableStore } from '../../types/repository';
import { type Generation, openGeneration, parseStored } from './generation';
import { type KeyValueStore, getAll, removeAll, setAll } from './keyValueStore';

export const STORE_FORMAT = 1;

const ROOT = 'hardwon/';
const prefixOf = (generation: number): string => `${ROOT}${generation}/`;
const generationOf = (key: string): number => parseInt(key.slice(ROOT.length), 10) || 0;

// The highest generation with a pointer is the live one. A pointer is added, never overwritten,
// because a kill in the middle of overwriting a key can lose it.
const pointerOf = (generation: number): string => `${ROOT}${generation}`;
const liveGeneration = (keys: readonly string[]): number =>
  Math.max(0, ...keys.filter((key) => key === pointerOf(generationOf(key))).map(generationOf));

export function createJournalledRepository(store: KeyValueStore): Repository {
  let opened: Generation | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    const done = queue.then(work);
    // After a failure storage is in an unknown state, so the next turn opens it afresh.
    queue = done.catch(() => (opened = undefined));
    return done;
  }

  const ownKeys = async (): Promise<string[]> =>
    (await store.getAllKeys()).filter((key) => key.startsWith(ROOT));

  const pointTo = (generation: number): Promise<void> =>
    setAll(store, [[pointerOf(generation), JSON.stringify({ format: STORE_FORMAT })]]);

  /** A fresh install gets its pointer before any data, so data without one is always damage. */
  async function claimedKeys(): Promise<string[]> {
    const keys = await ownKeys();
    if (keys.length > 0) return keys;
    await pointTo(1);
    return [pointerOf(1)];
  }

  async function openLive(keys: readonly string[]): Promise<Generation> {
    const live = liveGeneration(keys);
    const pointer = parseStored(pointerOf(live), await getAll(store, [pointerOf(live)]));
    const format = (pointer as { format?: number } | null)?.format ?? 0;
    if (format !== STORE_FORMAT) {
      throw new UnreadableStore(
        format > STORE_FORMAT ? 'newer' : 'damaged',
        `The data has format ${format}.`,
      );
    }
    return openGeneration(store, prefixOf(live), keys);
  }

  /** Leftovers only take room, and the next start tries again. */
  const sweepAllBut = (live: number, keys: readonly string[]): Promise<void> =>
    removeAll(
      store,
      keys.filter((key) => generationOf(key) !== live),
    ).catch(() => undefined);

  return {
    load: () =>
      inTurn(async () => {
        const keys = await ownKeys();
        if (keys.length === 0) return new Map();
        opened = await openLive(keys);
        const documents = await opened.readAll();
        await sweepAllBut(liveGeneration(keys), keys);
        return documents;
      }),
    write: (changes) =>
      inTurn(async () => {
        opened ??= await openLive(await claimedKeys());
        await opened.writeJournalled(changes);
      }),
    replace: (documents) =>
      inTurn(async () => {
        const keys = await claimedKeys();
        const next = keys.reduce((highest, key) => Math.max(highest, generationOf(key)), 0) + 1;
        const generation = await openGeneration(store, prefixOf(next), []);
        try {
          await generation.fill(documents);
          await pointTo(next);
        } catch (error) {
          // On a full disk, the half-written copy would block every later write.
          await removeAll(store, [pointerOf(next)]);
          await removeAll(
            store,
            (await ownKeys()).filter((key) => generationOf(key) === next),
          );
          throw error;
        }
        opened = generation;
        await sweepAllBut(next, keys);
      }),
    dump: () => inTurn(async () => Object.fromEntries(await getAll(store, await ownKeys()))),
  };
}
