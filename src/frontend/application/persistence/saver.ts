import { type StoreApi, createStore } from 'zustand/vanilla';
import type { Documents, Repository } from '../../services/types/repository';

export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface Saver {
  status: StoreApi<SaveStatus>;
  /** Stores the changes within `delayMs`, together with whatever else is waiting. */
  enqueue(changes: Documents, delayMs: number): void;
  /** Writes what is waiting now. It never rejects: a failure shows in `status` and is retried. */
  flush(): Promise<void>;
  /** Swaps all documents and forgets what is waiting. If it rejects, what was waiting still is. */
  replace(documents: Documents): Promise<void>;
}

const RETRY_MS = 3000;

export function createSaver(repository: Repository): Saver {
  const status = createStore<SaveStatus>(() => 'saved');
  let waiting: Documents = new Map();
  let queue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flushWithin(delayMs: number): void {
    if (delayMs === 0) cancelTimer();
    timer ??= setTimeout(flush, delayMs);
  }

  async function writeWaiting(): Promise<void> {
    if (waiting.size === 0) return;
    const batch = waiting;
    waiting = new Map();
    try {
      await repository.write(batch);
      status.setState(waiting.size === 0 ? 'saved' : 'saving');
    } catch {
      waiting = new Map([...batch, ...waiting]);
      status.setState('failed');
      flushWithin(RETRY_MS);
    }
  }

  function flush(): Promise<void> {
    cancelTimer();
    queue = queue.then(writeWaiting);
    return queue;
  }

  return {
    status,
    flush,
    enqueue(changes, delayMs) {
      if (changes.size === 0) return;
      for (const [name, value] of changes) waiting.set(name, value);
      if (status.getState() === 'saved') status.setState('saving');
      flushWithin(delayMs);
    },
    replace(documents) {
      // In the queue, so that no retry can write a change to the old records over the new ones.
      const replaced = flush().then(async () => {
        await repository.replace(documents);
        cancelTimer();
        waiting = new Map();
        status.setState('saved');
      });
      queue = replaced.catch(() => undefined);
      return replaced;
    },
  };
}
