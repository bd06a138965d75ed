import { createStory } from '../../../dev/states/story';
import { inspectBackup, restoreBackup, shareBackup } from '../../../src/frontend/application/backup';
import { runningData } from '../../../src/frontend/application/backup/dataHolder';
import { createJournalledRepository } from '../../../src/frontend/services/device/storage/journalledRepository';
import { createFrailStorage } from '../../standIns/frailStorage';
import { createMemoryPhotos } from '../../standIns/memoryPhotos';
import { startPhone } from '../../support/phone';

export const quietly = async () => undefined;

export const fileOf = (content) => {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    readAt: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
};

export const inspect = (content) => inspectBackup(fileOf(content), quietly);

/** The records alone, as JSON carries them. */
export const recordsOf = ({ today, time, ...records }) => JSON.parse(JSON.stringify(records));

/** A phone on the real repository, with photos, a token and a place for files. */
export async function startOwner({ seed = 1, storage = createFrailStorage(), ...options } = {}) {
  const repository = createJournalledRepository(storage);
  const phone = await startPhone({ ...options, repository });
  const { restart } = phone;
  const services = {
    repository,
    newId: phone.newId,
    photos: createMemoryPhotos(),
    tokenVault: { token: 'a-secret-token', clear: async () => void (services.tokenVault.token = null) },
    files: {
      shared: undefined,
      async share(label, fill) {
        const pieces = [];
        await fill((bytes) => pieces.push(Buffer.from(bytes)));
        services.files.shared = { ...label, pieces, bytes: Buffer.concat(pieces) };
      },
      clearCopies: async () => void (services.files.shared = undefined),
    },
  };

  return Object.assign(phone, {
    storage,
    services,
    photos: services.photos.files,
    dice: createStory('sample', phone.clock, seed),
    /** Nothing that the repository remembered outlives the app. */
    async restart(at = undefined) {
      await phone.store.saver.flush();
      Object.assign(repository, createJournalledRepository(storage));
      await restart(at);
    },
    async backUp(kind, report = quietly) {
      await shareBackup(kind, phone.state, services, report);
      phone.act('backup/note', { kind, day: phone.state.today });
      return services.files.shared.bytes;
    },
    /** Returns the refusal, if there is one. */
    async restore(content) {
      const backup = await inspect(content);
      if (backup.refused) return backup;
      await restoreBackup(backup, runningData(phone.store, services), quietly);
    },
    eraseAll: () => runningData(phone.store, services).eraseAll(),
  });
}
