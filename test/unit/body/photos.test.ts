import { expect, test, vi } from 'vitest';
import { deleteEntry, saveEntry } from '../../../src/frontend/application/effects/entryPhotos';
import { newestEntries } from '../../../src/frontend/domain/body/measurements';
import { isPhotoName } from '../../../src/frontend/domain/body/photoName';
import { createMemoryPhotos } from '../../standIns/memoryPhotos';
import { startPhone } from '../../support/phone';
import { entryForm } from './gym';

const FIRST = Uint8Array.of(1);
const SECOND = Uint8Array.of(2);

async function phoneWithPhoto() {
  const phone = await startPhone();
  const photos = createMemoryPhotos();
  const keeper = { store: phone.store, services: { photos, newId: phone.newId } };
  await saveEntry(keeper, entryForm(phone, { weightKg: '80' }), FIRST);
  const entry = () => newestEntries(phone.state.measurements)[0];
  return {
    phone,
    photos,
    keeper,
    entry,
    amend: (typed, photoName, picked = undefined) =>
      saveEntry(keeper, entryForm(phone, typed, { id: entry().id, photoName }), picked),
    async filesOnceSaved() {
      await phone.store.saver.flush();
      return [...photos.files];
    },
  };
}

test('a photo stays through an edit, and its file goes when it is replaced or removed', async () => {
  const { entry, amend, filesOnceSaved } = await phoneWithPhoto();
  await amend({ weightKg: '81' }, entry().photoName);
  expect(await filesOnceSaved()).toEqual([[entry().photoName, FIRST]]);
  await amend({}, null, SECOND);
  expect(await filesOnceSaved()).toEqual([[entry().photoName, SECOND]]);
  await amend({}, null);
  expect(await filesOnceSaved()).toEqual([]);
});

test('a refused edit keeps the old photo and leaves no new file', async () => {
  const { entry, amend, filesOnceSaved } = await phoneWithPhoto();
  expect((await amend({ weightKg: '935' }, null, SECOND)).refused).toBe('unlikelyAmount');
  expect(await filesOnceSaved()).toEqual([[entry().photoName, FIRST]]);
});

test('a photo that cannot be written changes nothing', async () => {
  const { photos, entry, amend, filesOnceSaved } = await phoneWithPhoto();
  vi.spyOn(photos, 'writeBytes').mockRejectedValue(new Error('disk full'));
  expect((await amend({ weightKg: '81' }, null, SECOND)).refused).toBe('photoNotKept');
  expect([entry().weightKg, await filesOnceSaved()]).toEqual([80, [[entry().photoName, FIRST]]]);
});

test('a deleted entry keeps its file until the deletion is stored', async () => {
  const { phone, keeper, entry, filesOnceSaved } = await phoneWithPhoto();
  vi.spyOn(phone.repository, 'write').mockRejectedValueOnce(new Error('disk full'));
  deleteEntry(keeper, entry());
  expect(await filesOnceSaved()).toHaveLength(1);
  expect(await filesOnceSaved()).toEqual([]);
});

test('only a bare JPEG file name is a photo name', () => {
  const names = ['aZ0-_9.jpg', '../a.jpg', 'a/b.jpg', 'a\\b.jpg', '.jpg', 'a.png', 'a.jpg\n', 'file:a.jpg'];
  expect(names.filter(isPhotoName)).toEqual(['aZ0-_9.jpg']);
});
