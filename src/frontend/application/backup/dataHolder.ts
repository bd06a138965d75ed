import type { Services } from '../../services/types';
import { dropToken, forgetCommunity } from '../community/forgetCommunity';
import { toDocuments } from '../persistence/documents';
import { NO_RECORDS } from '../state';
import type { Store } from '../store';
import type { OwnRecords } from './entities';
import { removePhotosExcept } from './photos';

/** What a restore or a deletion acts on: the running app, or a store that would not open. */
export interface DataHolder {
  services: Services;
  isReadable: boolean;
  /** Undefined when there is nothing readable to lose. */
  current(): OwnRecords | undefined;
  /** Swaps the person's records for these, or rejects and changes nothing. */
  swap(records: OwnRecords): Promise<void>;
  eraseAll(): Promise<void>;
}

// Records go last. A deletion that is cut short then still shows as not done, and a full disk has room by then.
async function eraseFiles({ photos, files }: Services): Promise<void> {
  await files.clearCopies();
  await removePhotosExcept(photos, []);
}

export const runningData = (store: Store, services: Services): DataHolder => ({
  services,
  isReadable: true,
  current: () => (store.getState().profile.createdAt === null ? undefined : store.getState()),
  swap: (records) => store.replaceAll({ ...store.getState(), ...records }),
  async eraseAll() {
    await forgetCommunity(store, services);
    await eraseFiles(services);
    await store.replaceAll(NO_RECORDS);
  },
});

export const unreadableData = (services: Services): DataHolder => ({
  services,
  isReadable: false,
  current: () => undefined,
  swap: (records) => services.repository.replace(toDocuments({ ...NO_RECORDS, ...records })),
  async eraseAll() {
    await dropToken(services);
    await eraseFiles(services);
    await services.repository.replace(new Map());
  },
});
