import { expect, test } from 'vitest';
import { toDocuments, toRecords } from '../../../src/frontend/application/persistence/documents';
import { NO_RECORDS } from '../../../src/frontend/application/state';
import { createJournalledRepository } from '../../../src/frontend/services/device/storage/journalledRepository';
import { createFrailStorage } from '../../standIns/frailStorage';
import { startOwner } from './owner';
import { actAtRandom } from './randomActions';

/** Equal records give equal text. */
const textOf = (records) =>
  Array.from(toDocuments(records), ([name, value]) => [name, JSON.stringify(value)])
    .filter(([name, json]) => json !== JSON.stringify(NO_RECORDS[name]))
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .join('\n');

const loaded = async (storage) => toRecords(await createJournalledRepository(storage).load());
const textLeftIn = async (values) => textOf(await loaded(createFrailStorage(new Map(values))));

/** Starts on what a kill left and saves one change, killed again at every step. Returns the number of kills. */
async function killDuringRecovery(values, order) {
  const storage = Object.assign(createFrailStorage(new Map(values)), { order });
  const found = await loaded(createFrailStorage(new Map(values)));
  const lastBackups = { full: '2001-01-01' };
  const [before, after] = [found, { ...found, lastBackups }].map(textOf);
  const seen = [];
  storage.onKillPoint = async (left) => void seen.push([before, after].indexOf(await textLeftIn(left)));

  const repository = createJournalledRepository(storage);
  await repository.load();
  await repository.write(new Map([['lastBackups', lastBackups]]));
  expect(seen.join('')).toMatch(/^0*1+$/);
  expect([...storage.values.keys()].filter((key) => key.includes('journal'))).toEqual([]);
  return seen.length;
}

async function liveAndDie(seed, kills) {
  const phone = await startOwner({ seed });
  const { storage, dice } = phone;
  await phone.store.saver.flush();
  storage.order = (batch) => [...batch].sort(() => dice.between(-1, 1));

  /** Every kill during `work` must leave a state that the app was in, and none older than it showed as saved. */
  async function killDuring(kind, work) {
    const { store } = phone;
    const states = [textOf(phone.state)];
    const found = [];
    let saved = 0;
    const stops = [
      store.subscribe((state) => states.push(textOf(state))),
      store.saver.status.subscribe((status) => status === 'saved' && (saved = states.length - 1)),
    ];
    storage.onKillPoint = async (values) => {
      found.push({ values, saved, text: await textLeftIn(values) });
      if (dice.chance(0.03)) kills.recovery += await killDuringRecovery(values, storage.order);
      if (kind === 'action' && dice.chance(0.02)) actAtRandom(phone);
    };
    await work();
    while (store.saver.status.getState() === 'saving') await store.saver.flush();
    storage.onKillPoint = undefined;
    stops.forEach((stop) => stop());

    expect(store.saver.status.getState()).toBe('saved');
    expect(found.findIndex((kill) => !states.includes(kill.text, kill.saved))).toBe(-1);
    expect(await textLeftIn(storage.values)).toBe(states.at(-1));
    kills[kind] += found.length;
    return found;
  }

  async function carryOnFrom({ values }) {
    storage.values.clear();
    for (const entry of values) storage.values.set(...entry);
    await phone.restart();
    await phone.store.saver.flush();
  }

  let backup;
  for (let round = 1; round <= 400; round += 1) {
    let found = await killDuring('action', () => actAtRandom(phone));
    if (round % 100 === 70) await killDuring('action', async () => (backup = await phone.backUp('records')));
    if (round % 100 === 0)
      found = await killDuring('restore', async () => expect(await phone.restore(backup)).toBeUndefined());
    if (found.length > 0 && dice.chance(round % 100 === 0 ? 0.7 : 0.1)) await carryOnFrom(dice.pick(found));
  }

  // A paste that grows over several stored values, and shrinks again.
  const id = phone.addTask('Paste');
  await phone.store.saver.flush();
  for (const length of [160_000, 310_000, 170_000, 5]) {
    await killDuring('paste', () => phone.act('task/typeNotes', { id, text: '🔥'.repeat(length) }));
  }
  await killDuring('restore', phone.eraseAll);
}

test('a kill at any write step leaves a whole action or none, and loses nothing shown as saved', async () => {
  const kills = { action: 0, paste: 0, restore: 0, recovery: 0 };
  for (const seed of [1, 2, 3, 4, 5]) await liveAndDie(seed, kills);

  expect(kills.action + kills.paste + kills.restore + kills.recovery).toBeGreaterThanOrEqual(10_000);
  expect(Math.min(kills.restore, kills.recovery)).toBeGreaterThan(1000);
});

test.each(['write', 'replace'])(
  'a kill during the very first %s leaves a store that opens',
  async (method) => {
    const storage = createFrailStorage();
    const states = [NO_RECORDS, { ...NO_RECORDS, budgetMethod: 'zeroBased', lastAccountId: 'a' }];
    const seen = [];
    storage.onKillPoint = async (values) => {
      seen.push(states.map(textOf).indexOf(await textLeftIn(values)));
      await killDuringRecovery(values, storage.order);
    };
    await createJournalledRepository(storage)[method](toDocuments(states[1]));
    expect(seen.join('')).toMatch(/^0+1+$/);
  },
);
