import { expect, test } from 'vitest';
import { photoNamesIn } from '../../../src/frontend/application/backup/photos';
import { createFrailStorage } from '../../standIns/frailStorage';
import { recordsOf, startOwner } from './owner';
import { addPhoto } from './randomActions';

const picturesOf = (state, photos) =>
  photoNamesIn(state)
    .map((name) => photos.get(name)?.join('') ?? 'lost')
    .join(' ');

/** The backup holds pictures 11, 22 and 33. Since then 22 was lost, the name of 33 went to 44, and 55 was added. */
async function startWithOtherPhotos() {
  const phone = await startOwner();
  const [, second, third] = [1, 2, 3].map((byte) => addPhoto(phone, Uint8Array.of(byte, byte)));
  const backup = await phone.backUp('full');
  phone.photos.delete(second);
  phone.photos.set(third, Uint8Array.of(4, 4));
  addPhoto(phone, Uint8Array.of(5, 5));
  await phone.store.saver.flush();
  return { phone, backup };
}

/** Calls back before each change to a record or a photo, and with each photo half written. */
function watchSteps(phone, onStep) {
  const { photos } = phone.services;
  const { writeBytes, remove } = photos;
  phone.storage.beforeStep = (step) => step !== 'get' && onStep();
  photos.remove = async (name) => (await onStep(), remove(name));
  photos.writeBytes = async (name, bytes) => {
    await writeBytes(name, bytes.subarray(0, 1));
    await onStep();
    await writeBytes(name, bytes);
  };
}

test('a kill at any step of a restore leaves the old entries with their photos, or the new with theirs', async () => {
  const { phone, backup } = await startWithOtherPhotos();
  const seen = new Set();
  watchSteps(phone, async () => {
    const { state } = await startOwner({ storage: createFrailStorage(new Map(phone.storage.values)) });
    seen.add(picturesOf(state, phone.photos));
  });
  await phone.restore(backup);
  expect([...seen]).toEqual(['11 lost 44 55', '11 22 33']);
  expect(phone.photos.size).toBe(3);
});

test('a failure at any step of a restore changes nothing, or comes too late to matter', async () => {
  const outcomes = new Set();
  for (let failing = 1, wasReached = true; wasReached; failing += 1) {
    const { phone, backup } = await startWithOtherPhotos();
    const before = [recordsOf(phone.state), new Map(phone.photos)];
    let step = 0;
    watchSteps(phone, () => {
      if ((step += 1) === failing) throw new Error('The disk is full.');
    });
    const outcome = await phone.restore(backup).then(
      () => 'restored',
      () => 'failed',
    );
    wasReached = step >= failing;
    outcomes.add(outcome);
    await phone.restart();
    if (outcome === 'failed') expect([recordsOf(phone.state), phone.photos]).toEqual(before);
    else expect(picturesOf(phone.state, phone.photos)).toBe('11 22 33');
  }
  expect([...outcomes]).toEqual(['failed', 'restored']);
});

test('restoring an export keeps the photos that its entries name', async () => {
  const phone = await startOwner();
  addPhoto(phone, Uint8Array.of(1, 1));
  await phone.restore(await phone.backUp('records'));
  expect(picturesOf(phone.state, phone.photos)).toBe('11');
});

test('a photo that happens to hold the marks of a zip comes back whole', async () => {
  const phone = await startOwner();
  const bytes = new Uint8Array(
    Buffer.from(['', 'PK\x07\x08', 'PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', ''].join('.'.repeat(40))),
  );
  const name = addPhoto(phone, bytes);
  const backup = await phone.backUp('full');
  await phone.eraseAll();
  await phone.restore(backup);
  expect(phone.photos.get(name)).toEqual(bytes);
});
