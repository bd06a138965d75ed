import { afterEach, describe, expect, test, vi } from 'vitest';
import { restoreBackup } from '../../../src/frontend/application/backup';
import { unreadableData } from '../../../src/frontend/application/backup/dataHolder';
import { shareRawData } from '../../../src/frontend/application/backup/shareRawData';
import { groupByMonth } from '../../../src/frontend/domain/common/byMonth';
import { TASK_LIMITS, blankTask } from '../../../src/frontend/domain/tasks/task';
import { createJournalledRepository } from '../../../src/frontend/services/device/storage/journalledRepository';
import { createFrailStorage } from '../../standIns/frailStorage';
import { inspect, quietly, recordsOf, startOwner } from './owner';

afterEach(() => vi.useRealTimers());

const habitNames = (phone) => phone.state.habits.map(({ name }) => name);
const isWrite = (step) => step === 'set';

/** Has the habits Read and Walk, and a backup with Read alone. */
async function startWithBackup() {
  const phone = await startOwner();
  phone.addHabit('Read');
  const backup = await phone.backUp('records');
  phone.addHabit('Walk');
  await phone.store.saver.flush();
  return { phone, storage: phone.storage, backup };
}

describe('a full disk', () => {
  test('shows the failure, keeps the change and saves it by itself once there is room', async () => {
    const { phone, storage } = await startWithBackup();
    vi.useFakeTimers();
    storage.failWhen(isWrite);
    phone.addHabit('Swim');
    await vi.advanceTimersByTimeAsync(10_000);
    expect(phone.store.saver.status.getState()).toBe('failed');

    storage.failWhen(() => false);
    await vi.advanceTimersByTimeAsync(3000);
    expect(phone.store.saver.status.getState()).toBe('saved');
    expect(habitNames(await startOwner({ storage }))).toEqual(['Read', 'Walk', 'Swim']);
  });

  test('still opens the data, with the change that only reached the journal', async () => {
    const { phone, storage } = await startWithBackup();
    vi.useFakeTimers();
    storage.failWhen((step, key) => isWrite(step) && !key.endsWith('journal'));
    phone.addHabit('Swim');
    await phone.restart();
    expect(habitNames(phone)).toEqual(['Read', 'Walk', 'Swim']);
  });

  test('leaves no half copy behind when a restore fails', async () => {
    const { phone, storage, backup } = await startWithBackup();
    const before = new Map(storage.values);
    storage.failWhen((step, key) => isWrite(step) && key === 'hardwon/2/habits');
    await expect(phone.restore(backup)).rejects.toThrow();
    expect(storage.values).toEqual(before);
    expect(habitNames(phone)).toEqual(['Read', 'Walk']);
  });

  test('never retries an old change over restored data', async () => {
    const { phone, storage, backup } = await startWithBackup();
    storage.beforeStep = (step, key) => {
      if (isWrite(step) && key === 'hardwon/1/journal') throw new Error('Full.');
      if (key === 'hardwon/2/habits') void phone.store.saver.flush();
    };
    phone.addHabit('Swim');
    await phone.restore(backup);
    await phone.restart();
    expect(habitNames(phone)).toEqual(['Read']);
  });
});

test('a restore that was reported as failed does not come alive later', async () => {
  const { phone, storage, backup } = await startWithBackup();
  storage.afterSet = (key) => {
    if (key !== 'hardwon/2') return;
    storage.failWhen(() => true);
    throw new Error('Written, but not confirmed.');
  };
  await expect(phone.restore(backup)).rejects.toThrow();
  storage.failWhen(() => false);
  phone.addTask('Carry on');
  await phone.restart();
  expect(habitNames(phone)).toEqual(['Read', 'Walk']);
});

test('a copy that a kill left behind goes at the next start, but not while the live one is damaged', async () => {
  const { phone, storage } = await startWithBackup();
  const erased = [...storage.values];
  await phone.eraseAll();
  for (const entry of [...erased, ['hardwon/2/habits', '[']]) storage.values.set(...entry);
  await expect(phone.restart()).rejects.toThrow();
  expect([...storage.values]).toEqual(expect.arrayContaining(erased));

  storage.values.delete('hardwon/2/habits');
  await phone.restart();
  expect([...storage.values.keys()].filter((key) => key.startsWith('hardwon/1'))).toEqual([]);
});

test('no action is taken while the data is being replaced', async () => {
  const { phone } = await startWithBackup();
  const replaced = phone.store.replaceAll(phone.state);
  expect(phone.attempt('task/begin').refused).toBe('busy');
  await replaced;
  expect(phone.attempt('task/begin').refused).toBeUndefined();
});

describe.each([
  ['a cut value', 'hardwon/1/habits', '[{"id":', 'damaged'],
  ['a lost value', 'hardwon/1/habits', null, 'damaged'],
  ['a value of the wrong shape', 'hardwon/1/habits', 'null', 'damaged'],
  ['a part without its start', 'hardwon/1/tasks/2027-01#1', '"}]', 'damaged'],
  ['a journal that is no list', 'hardwon/1/journal', '{}', 'damaged'],
  ['a lost pointer', 'hardwon/1', null, 'damaged'],
  ['a newer format', 'hardwon/1', '{"format":2}', 'newer'],
])('a store with %s', (_, key, value, reason) => {
  test('does not open, is left untouched and can be saved raw', async () => {
    const { phone, storage } = await startWithBackup();
    const before = new Map(storage.values.set(key, value));
    await expect(phone.restart()).rejects.toMatchObject({ reason });
    await shareRawData(phone.services);
    expect(storage.values).toEqual(before);
    expect(JSON.parse(phone.services.files.shared.bytes)).toEqual({
      ...Object.fromEntries(before),
      [key]: value ?? '',
    });
  });

  test('can be restored from a backup', async () => {
    const { phone, storage, backup } = await startWithBackup();
    storage.values.set(key, value);
    await expect(phone.restart()).rejects.toThrow();
    await restoreBackup(await inspect(backup), unreadableData(phone.services), quietly);
    await phone.restart();
    expect(habitNames(phone)).toEqual(['Read']);
  });
});

test('a read that fails is not an empty store, and the raw data still holds the other values', async () => {
  const { storage } = await startWithBackup();
  storage.failWhen((_, key) => key === 'hardwon/1/profile');
  const repository = createJournalledRepository(storage);
  await expect(repository.load()).rejects.toThrow();
  expect((await repository.dump())['hardwon/1/habits']).toContain('Walk');
});

test.each(['語', '🔥', '\u0001'])(
  'no value passes 1 MB in a month of 500 tasks with notes full of %j',
  async (letter) => {
    const storage = createFrailStorage();
    let largest = 0;
    storage.afterSet = (key) => {
      expect(storage.values.get(key).isWellFormed()).toBe(true);
      largest = Math.max(largest, Buffer.byteLength(storage.values.get(key)));
    };
    const notes = letter.repeat(TASK_LIMITS.notes);
    const tasks = Array.from({ length: 500 }, (_, position) => ({
      ...blankTask(`task${position}`, '2027-01-08'),
      title: 'Long',
      notes,
      position,
    }));
    const phone = await startOwner({
      storage,
      records: { tasks: groupByMonth(tasks, (task) => task.createdOn) },
    });
    phone.act('task/move', { id: 'task7', column: 'done' });
    const before = recordsOf(phone.state);
    await phone.restart();
    expect(recordsOf(phone.state)).toEqual(before);
    expect(largest).toBeLessThan(1_000_000);
  },
);
