import type { Documents, Repository, StoredTexts } from '../../types/repository';
import { type Generation, openGeneration, readGeneration } from './generation';
import { type KeyValueStore, getEachReadable } from './keyValueStore';
import {
  NO_GENERATION,
  findLiveGeneration,
  generationOf,
  ownKeys,
  pointTo,
  prefixOf,
  removeGenerations,
} from './pointers';

const keysIn = (generation: number, keys: readonly string[]): string[] =>
  keys.filter((key) => key.startsWith(prefixOf(generation)));

export function createJournalledRepository(store: KeyValueStore): Repository {
  let opened: Generation | undefined;
  /** The copy made by a replacement that was reported as failed. Its pointer may have landed all the same. */
  let abandoned: number | undefined;
  let sweepLeftovers = async (): Promise<void> => undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    const done = queue.then(dropAbandoned).then(work);
    // After a failure storage is in an unknown state, so the next turn opens it afresh.
    queue = done.catch(() => (opened = undefined));
    return done;
  }

  async function dropAbandoned(): Promise<void> {
    if (abandoned === undefined) return;
    const keys = (await ownKeys(store)).filter((key) => generationOf(key) === abandoned);
    await removeGenerations(store, keys);
    abandoned = undefined;
  }

  /** Leftovers only take room, and the next start tries again. */
  async function sweepAllBut(live: number, keys: readonly string[]): Promise<void> {
    const others = keys.filter((key) => generationOf(key) !== live);
    await removeGenerations(store, others).catch(() => undefined);
  }

  async function readLive(): Promise<StoredTexts> {
    const keys = await ownKeys(store);
    const live = await findLiveGeneration(store, keys);
    sweepLeftovers = () => sweepAllBut(live, keys);
    return readGeneration(store, prefixOf(live), keysIn(live, keys));
  }

  async function openLive(): Promise<Generation> {
    const keys = await ownKeys(store);
    const live = await findLiveGeneration(store, keys);
    if (live !== NO_GENERATION) return openGeneration(store, prefixOf(live), keysIn(live, keys));
    await pointTo(store, 1);
    return openGeneration(store, prefixOf(1), []);
  }

  async function replaceLive(documents: Documents): Promise<void> {
    // Data that cannot be read may be replaced too: that is how the recovery screen restores.
    const live = await findLiveGeneration(store, await ownKeys(store)).catch(() => undefined);
    if (live === NO_GENERATION) await pointTo(store, 1);
    const keys = await ownKeys(store);
    const next = keys.reduce((highest, key) => Math.max(highest, generationOf(key)), NO_GENERATION) + 1;
    const generation = await openGeneration(store, prefixOf(next), []);
    try {
      await generation.fill(documents);
      await pointTo(store, next);
    } catch (error) {
      abandoned = next;
      await dropAbandoned();
      throw error;
    }
    opened = generation;
    await sweepAllBut(next, keys);
  }

  return {
    load: () => inTurn(readLive),
    sweep: () => inTurn(sweepLeftovers),
    write: (changes) => inTurn(async () => (opened ??= await openLive()).writeJournalled(changes)),
    replace: (documents) => inTurn(() => replaceLive(documents)),
    dump: () => inTurn(async () => Object.fromEntries(await getEachReadable(store, await ownKeys(store)))),
  };
}
