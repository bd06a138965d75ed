import { type StoreApi, createStore } from 'zustand/vanilla';
import { monthOf } from '../domain/calendar/month';
import { type Refusal, isRefusal, refuse } from '../domain/common/refusal';
import type { Services } from '../services/types';
import { UnreadableStore } from '../services/types/repository';
import { type Action, type ActionRefusal, isTyping } from './actions';
import { openArchive } from './persistence/archive';
import { toDocuments } from './persistence/documents';
import { type Saver, createSaver } from './persistence/saver';
import { catchUp, reduce } from './reducer';
import { type Rewards, rewardsBetween } from './selectors/rewards';
import type { Records, Stamp, State } from './state';

type Refused = ActionRefusal | Refusal<'busy'>;

/** `id` is the id of whatever the action created. */
export type Outcome = { refused?: undefined; state: State; id: string } | Refused;

export type ActionListener = (after: State, before: State, action: Action) => void;

export interface Store extends Pick<StoreApi<State>, 'getState' | 'subscribe'> {
  send(action: Action): Outcome;
  /** Hears each action that changed something, but not a replacement of all data. */
  onAction(listener: ActionListener): () => void;
  /** Swaps every record, in storage and then on screen, or rejects and changes nothing. */
  replaceAll(records: Records): Promise<void>;
  /** What the launch's catch-up earned, before anything could listen. */
  earnedAtLaunch: Rewards;
  saver: Pick<Saver, 'status' | 'flush'>;
}

export type StoreServices = Pick<Services, 'repository' | 'clock' | 'newId'>;

const TYPING_DELAY_MS = 400;

/** The damage has been reported by then, and a throw from a tap would close the app. */
function reduceUnlessDamaged(state: State, action: Action, stamp: Stamp): State | Refused {
  try {
    return reduce(state, action, stamp);
  } catch (error) {
    if (error instanceof UnreadableStore) return refuse('busy');
    throw error;
  }
}

/**
 * Loads the person's records and catches up. Rejects when they cannot be read, and calls `onDamage`
 * when that shows only later, in a past month.
 */
export async function openStore(
  { repository, clock, newId }: StoreServices,
  onDamage: (failure: unknown) => void,
): Promise<Store> {
  const archive = openArchive(await repository.load(), monthOf(clock.wallClockAt(clock.now()).day), onDamage);
  await repository.sweep();
  const stored = archive.records;
  const saver = createSaver(repository);
  const listeners = new Set<ActionListener>();
  let replacing = false;

  function stampNow(): Stamp {
    const now = clock.now();
    const { day, time } = clock.wallClockAt(now);
    return { now, today: day, time, id: newId() };
  }

  function caughtUp(records: Records): State {
    const stamp = stampNow();
    return catchUp({ ...records, today: stamp.today, time: stamp.time }, stamp);
  }

  const { getState, setState, subscribe } = createStore<State>(() => caughtUp(stored));
  saver.enqueue(new Map([...archive.newDigests, ...archive.changesBetween(stored, getState())]), 0);

  return {
    getState,
    subscribe,
    saver,
    earnedAtLaunch: rewardsBetween(stored, getState()),
    send(action) {
      // A change to the old records must not be written over the new ones.
      if (replacing) return refuse('busy');
      const stamp = stampNow();
      const before = getState();
      const state = reduceUnlessDamaged(before, action, stamp);
      if (isRefusal(state)) return state;
      if (state !== before) {
        saver.enqueue(archive.changesBetween(before, state), isTyping(action) ? TYPING_DELAY_MS : 0);
        setState(state, true);
        for (const listener of listeners) listener(state, before, action);
      }
      return { state, id: stamp.id };
    },
    onAction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async replaceAll(records) {
      if (replacing) throw new Error('The data is already being replaced.');
      const state = caughtUp(records);
      replacing = true;
      try {
        await saver.replace(toDocuments(state));
        archive.forgetDigests();
      } finally {
        replacing = false;
      }
      setState(state, true);
    },
  };
}
