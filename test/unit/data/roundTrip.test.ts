import { isDeepStrictEqual } from 'node:util';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildStartState } from '../../../dev/states';
import { inspectBackup } from '../../../src/frontend/application/backup';
import { ENTITIES } from '../../../src/frontend/application/backup/entities';
import { summariseRestore } from '../../../src/frontend/application/backup/summary';
import { NO_RECORDS } from '../../../src/frontend/application/state';
import { BACKUP_LIMITS_MB } from '../../../src/frontend/domain/backup/format';
import { backupAges } from '../../../src/frontend/domain/backup/records';
import { fileOf, inspect, recordsOf, startOwner } from './owner';
import { actAtRandom, addPhoto } from './randomActions';

const member = {
  id: 'member',
  nickname: 'early_riser',
  email: 'riser@example.test',
  moderator: false,
  suspended: false,
  respect: 3,
};

const startAs = (name) => startOwner({ records: (clock) => buildStartState(name, clock) });

test.each([
  ['sample', 'full'],
  ['heavy', 'full'],
  ['check-5', 'records'],
])('%s: a %s backup, deleting all, restoring and restarting give equal data', async (name, kind) => {
  const phone = await startAs(name);
  for (let count = 0; count < (kind === 'full' ? 12 : 0); count += 1) addPhoto(phone);
  phone.act('focus/start');
  phone.act('task/typeNotes', { id: phone.addTask('Draft'), text: 'x'.repeat(10_001) });
  const file = await phone.backUp(kind);
  const before = { records: recordsOf(phone.state), photos: new Map(phone.photos) };

  await phone.eraseAll();
  await phone.restart();
  expect(recordsOf(phone.state)).toEqual(NO_RECORDS);
  expect(await phone.restore(file)).toBeUndefined();
  await phone.restart();

  const after = recordsOf(phone.state);
  expect(Object.keys(after).filter((key) => !isDeepStrictEqual(after[key], before.records[key]))).toEqual([]);
  expect(phone.photos).toEqual(before.photos);
  expect(
    Math.max(...Array.from(phone.storage.values.values(), (text) => Buffer.byteLength(text))),
  ).toBeLessThan(1e6);
  expect((await phone.backUp('records')).length * 4).toBeLessThan(BACKUP_LIMITS_MB.records * 1e6);
});

test('whatever state the app reaches comes back from its own export', async () => {
  const filled = new Set();
  for (const seed of [11, 12, 13]) {
    const phone = await startOwner({ seed });
    phone.act('community/admit', { member });
    for (let round = 0; round < 100; round += 1) {
      for (let step = 0; step < 15; step += 1) actAtRandom(phone);
      const expected = recordsOf(phone.state);
      const { records, ...refusal } = await inspect(await phone.backUp('records'));
      expect(refusal).not.toHaveProperty('values');
      expect({ ...expected, ...recordsOf(records) }).toEqual(expected);
      for (const [key] of ENTITIES) if (!isDeepStrictEqual(expected[key], NO_RECORDS[key])) filled.add(key);
    }
  }
  expect(ENTITIES.map(([key]) => key).filter((key) => !filled.has(key))).toEqual([]);
});

test('the export is versioned, names its entities and has one row a line', async () => {
  const phone = await startOwner();
  const id = phone.addHabit('Read');
  phone.tick(id);
  const text = String(await phone.backUp('records'));
  expect(phone.services.files.shared.name).toBe('hardwon-2027-01-08.json');
  expect(text).toContain(`  "HabitLog": [\n    {"habitId":"${id}","date":"2027-01-08","done":true}\n  ],`);
  const file = JSON.parse(text);
  expect(file).toMatchObject({ app: 'Hardwon', version: 1, Profile: { totalXp: 10, level: 1, respect: 0 } });
  const names = `Profile XpEvent Habit HabitLog Task FocusSettings FocusSession Measurement Exercise WorkoutTemplate
    WorkoutSession Account Transaction Envelope PlannedBill IncomePlan FinanceGoal Challenge Achievement`;
  expect(Object.keys(file)).toEqual(expect.arrayContaining(names.split(/\s+/)));
});

test('a full backup is an ordinary zip, written piece by piece with rising progress', async () => {
  const phone = await startAs('sample');
  const names = [1, 2, 3, 4].map((byte) => addPhoto(phone, new Uint8Array(200_000).fill(byte)));
  const shares = { written: [], checked: [] };
  const zip = await phone.backUp('full', async (share) => void shares.written.push(share));
  expect(Object.keys(unzipSync(zip))).toEqual(['hardwon.json', ...names.map((name) => `photos/${name}`)]);
  expect(Math.max(...phone.services.files.shared.pieces.map(({ length }) => length))).toBe(200_000);

  await inspectBackup(fileOf(zip), async (share) => void shares.checked.push(share));
  for (const reported of Object.values(shares)) {
    expect(reported).toEqual(reported.toSorted((a, b) => a - b));
    expect(reported.at(-1)).toBe(1);
  }
});

test('nothing of Community goes into a file, and the sign-in outlives a restore', async () => {
  const phone = await startOwner();
  phone.act('community/admit', { member });
  const file = await phone.backUp('records');
  expect(String(file)).not.toMatch(/community|riser|secret/i);

  phone.act('community/typeDraft', { choices: { text: 'Good day', withStats: true, titles: [] } });
  await phone.restore(file);
  await phone.restart();
  expect(phone.state).toMatchObject({ communityMember: member, communityDraft: { text: 'Good day' } });
  expect(phone.services.tokenVault.token).toBe('a-secret-token');
});

test('deleting all data leaves no record, photo, token or exported copy', async () => {
  const phone = await startAs('sample');
  phone.act('community/admit', { member });
  addPhoto(phone);
  await phone.backUp('full');
  await phone.eraseAll();
  await phone.restart();
  expect([...phone.storage.values.values()]).toEqual(['{"format":1}']);
  expect([phone.photos.size, phone.services.tokenVault.token, phone.services.files.shared]).toEqual([
    0,
    null,
    undefined,
  ]);
});

test('the summary sets the file beside the phone, and counts photos that are lacking or will go', async () => {
  const phone = await startOwner();
  const [, lost] = [addPhoto(phone), addPhoto(phone)];
  const backup = await inspect(await phone.backUp('records'));
  phone.photos.delete(lost);
  addPhoto(phone);
  phone.tick(phone.addHabit('Read'));
  expect(summariseRestore(backup, phone.state, [...phone.photos.keys()])).toMatchObject({
    inFile: { xp: 0, habits: 0, measurements: 2, photos: 0 },
    onPhone: { xp: 10, habits: 1, measurements: 3, photos: 2 },
    photosMissing: 1,
    photosRemoved: 1,
  });
});

test.each([
  [{}, { latest: undefined, full: undefined, isRecent: false }],
  [
    { records: '2027-01-05', full: '2026-12-09' },
    { latest: 3, full: 30, isRecent: true },
  ],
  [
    { records: '2026-01-05', full: '2026-12-08' },
    { latest: 31, full: 31, isRecent: false },
  ],
  [{ records: '2027-01-09' }, { latest: 0, full: undefined, isRecent: true }],
])('on 8 January, backups from %j have the ages %j', (lastBackups, ages) => {
  expect(backupAges(lastBackups, '2027-01-08')).toEqual(ages);
});
