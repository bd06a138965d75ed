import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { toDocuments } from '../../src/frontend/application/persistence/documents';
import { createJournalledRepository } from '../../src/frontend/services/device/storage/journalledRepository';
import type { KeyValueStore } from '../../src/frontend/services/device/storage/keyValueStore';
import type { Repository } from '../../src/frontend/services/types/repository';
import type { Clock } from '../../src/frontend/services/types/system';
import { address, storageName } from './address';

/** AsyncStorage is localStorage in a browser, whose 5 MiB cannot hold the larger start states. */
function createIndexedDbStore(name: string): KeyValueStore {
  const database = createStore(name, 'values');
  return {
    getAllKeys: () => keys<string>(database),
    async multiGet(wanted) {
      const values = await getMany<string | undefined>([...wanted], database);
      return wanted.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, database),
    multiRemove: (removed) => delMany([...removed], database),
  };
}

/** A start state is built once a day, and never again under a tab that is already using it. */
export function createBrowserRepository(clock: Clock): Repository {
  const { start, seed, resets } = address;
  if (start === null) return createJournalledRepository(AsyncStorage);
  const repository = createJournalledRepository(createIndexedDbStore(storageName('records')));
  const markKey = storageName('built');
  const mark = `${clock.wallClockAt(clock.now()).day} ${seed}`;

  return {
    ...repository,
    async load() {
      const isBuilt =
        localStorage.getItem(markKey) === mark || sessionStorage.getItem(markKey) === String(seed);
      if (resets || !isBuilt) {
        const { buildStartState } = await import('../states');
        await repository.replace(toDocuments(buildStartState(start, clock, seed)));
        localStorage.setItem(markKey, mark);
      }
      sessionStorage.setItem(markKey, String(seed));
      return repository.load();
    },
  };
}
