import { expect, test } from 'vitest';
import { buildStartState } from '../../../dev/states';
import { DIGESTS } from '../../../src/frontend/application/persistence/digests';
import { toRecords } from '../../../src/frontend/application/persistence/documents';
import { bestSetOf, effortsAt, totalEffortAt } from '../../../src/frontend/domain/body/efforts';
import { allRows, findRow, rowsIn } from '../../../src/frontend/domain/common/byMonth';
import { sumOf } from '../../../src/frontend/domain/common/lists';
import { mayHold } from '../../../src/frontend/domain/common/unreadRows';
import { safeToSpend } from '../../../src/frontend/domain/finance/safeToSpend';
import { totalBalance } from '../../../src/frontend/domain/finance/totals';
import { focusEver } from '../../../src/frontend/domain/focus/statistics';
import { focusOnTask } from '../../../src/frontend/domain/focus/taskFocus';
import { ACHIEVEMENTS } from '../../../src/frontend/domain/progress/catalogue';
import { NO_FILTER, columnPage, openTasks } from '../../../src/frontend/domain/tasks/columns';
import { COLUMNS, PRIORITIES } from '../../../src/frontend/domain/tasks/task';
import { createFrailStorage } from '../../standIns/frailStorage';
import { fixture } from './fixture';
import { recordsOf, startOwner } from './owner';
import { actAtRandom } from './randomActions';

/** A year of use, on its second launch. */
async function startWithDigests(seed = 1) {
  const phone = await startOwner({ seed, records: (clock) => buildStartState('sample', clock, seed) });
  await phone.restart();
  const keyOf = (name) => [...phone.storage.values.keys()].find((key) => key.endsWith(`/${name}`));
  return Object.assign(phone, { keyOf });
}

const digestedMonths = (state) =>
  Object.entries(DIGESTS).flatMap(([name, digestOf]) =>
    Object.entries(state[name].byMonth).map(([month, rows]) => ({ name, month, rows, digestOf })),
  );

const wasRead = (rows) => mayHold(rows, 'no such id');

function expectDigestsToMatchRows(state) {
  for (const { rows, digestOf } of digestedMonths(state)) expect(digestOf(rows)).toEqual(digestOf([...rows]));
}

test('a launch, every figure over all time and the daily taps read no old month', async () => {
  const phone = await startWithDigests();
  const [task] = openTasks(phone.state.tasks);
  phone.tick(phone.state.habits[2].id);
  phone.act('task/move', { id: task.id, column: 'done' });
  phone.act('workout/start', { templateId: phone.state.workoutTemplates[0].id });
  const { state } = phone;
  ACHIEVEMENTS.forEach(({ measure }) => measure(state));
  COLUMNS.forEach((column) => columnPage(state.tasks, column, NO_FILTER, 10));
  focusOnTask(state.focusSessions, task.id);
  focusEver(state.focusSessions);
  safeToSpend(state);
  expect(findRow(state.tasks, 'a deleted task')).toBeUndefined();

  const old = digestedMonths(state).filter(({ month }) => month < '2026-11');
  expect(old).toHaveLength(50);
  expect(old.filter(({ rows }) => wasRead(rows)).map(({ name, month }) => name + month)).toEqual([]);
});

test('figures that come from digests equal a plain recount', async () => {
  const { state, xp, services } = await startWithDigests();
  const plain = toRecords(await services.repository.load());
  const sessions = allRows(plain.focusSessions);
  const [oldest] = allRows(plain.tasks);
  expect(findRow(state.tasks, oldest.id)).toEqual(oldest);
  expect(xp).toBe(sumOf(allRows(plain.xpEvents), (event) => event.xp));
  expect(focusEver(state.focusSessions).seconds).toBe(sumOf(sessions, ({ actualSec }) => actualSec));
  const { taskId } = sessions.find((session) => session.taskId);
  expect(focusOnTask(state.focusSessions, taskId).sessions).toEqual(
    sessions.filter((session) => session.taskId === taskId).reverse(),
  );
  for (const { exerciseId, timed } of state.workoutTemplates.flatMap(({ items }) => items)) {
    const efforts = effortsAt(plain.workoutSessions, exerciseId, timed);
    expect(totalEffortAt(state.workoutSessions, exerciseId, timed)).toEqual({
      best: bestSetOf(efforts),
      setCount: efforts.flatMap(({ sets }) => sets).length,
    });
  }
  for (const column of COLUMNS) {
    for (const priority of [null, ...PRIORITIES]) {
      const cards = allRows(plain.tasks)
        .filter((task) => task.column === column && task.priority === (priority ?? task.priority))
        .sort((a, b) => a.position - b.position);
      expect(columnPage(state.tasks, column, { priority, query: '' }, 25)).toEqual({
        cards: cards.slice(0, 25),
        total: cards.length,
      });
    }
  }
  expect(recordsOf(state)).toEqual(recordsOf(plain));
});

test('a change to an old month that keeps its length is in the next launch’s figures, wherever it is killed', async () => {
  const phone = await startWithDigests();
  const before = totalBalance(phone.state);
  const rows = rowsIn(phone.state.transactions, '2026-05');
  const { type: kind, ...old } = rows.findLast(({ type, amount }) => type === 'expense' && amount % 10 < 9);
  const marks = { decimal: '.', group: ',', signs: [] };
  const save = (cents) =>
    phone.act('transaction/save', { ...old, kind, amount: (cents / 100).toFixed(2), marks });
  save(old.amount);
  await phone.restart();
  await phone.restart();
  const { length } = phone.storage.values.get(phone.keyOf('transactions/2026-05'));

  const found = [];
  phone.storage.onKillPoint = async (values) => {
    const { state } = await startOwner({ storage: createFrailStorage(new Map(values)) });
    found.push(before - totalBalance(state));
    expectDigestsToMatchRows(state);
  };
  save(old.amount + 1);
  await phone.store.saver.flush();
  expect(phone.storage.values.get(phone.keyOf('transactions/2026-05'))).toHaveLength(length);
  expect(found.join('')).toMatch(/^0+1+$/);
});

test.each([1, 2, 3])(
  'digests stay true through random use, restarts and a restore (seed %i)',
  async (seed) => {
    const phone = await startWithDigests(seed);
    const backup = await phone.backUp('records');
    for (let round = 0; round < 8; round += 1) {
      if (round === 4) await phone.restore(backup);
      phone.act('task/move', { id: phone.dice.pick(allRows(phone.state.tasks)).id, column: 'doing' });
      for (let count = 0; count < 25; count += 1) actAtRandom(phone);
      const before = recordsOf(phone.state);
      await phone.restart();
      expectDigestsToMatchRows(phone.state);
      expect(recordsOf(phone.state)).toEqual(before);
    }
  },
);

test.each([
  ['cut off', (text) => text.slice(0, 100)],
  [
    'of another version',
    (text) => text.replace(/"version":\d+/, '"version":0').replaceAll('"xp":', '"xp":1'),
  ],
])('digests that are %s are made again', async (_, spoil) => {
  const phone = await startWithDigests();
  const { xp, storage } = phone;
  const key = phone.keyOf('digests/2026');
  const sound = storage.values.get(key);
  storage.values.set(key, spoil(sound));
  await phone.restart();
  await phone.store.saver.flush();
  expect(phone.xp).toBe(xp);
  expect(JSON.parse(storage.values.get(key))).toEqual(JSON.parse(sound));
});

test('an old month that is cut off is found at launch', async () => {
  const phone = await startWithDigests();
  const key = phone.keyOf('tasks/2026-05');
  phone.storage.values.set(key, phone.storage.values.get(key).slice(0, -1));
  await expect(phone.restart()).rejects.toMatchObject({ reason: 'damaged' });
});

test('damage that keeps a month’s length is reported on first use, and neither overwritten nor backed up', async () => {
  const phone = await startWithDigests();
  const [{ id }] = rowsIn(phone.state.tasks, '2026-05');
  const key = phone.keyOf('tasks/2026-05');
  const before = new Map(phone.storage.values.set(key, phone.storage.values.get(key).replace(':', '\0')));
  await phone.restart();

  expect(phone.attempt('task/delete', { id }).refused).toBe('busy');
  expect(phone.lateDamage).toMatchObject([{ reason: 'damaged' }]);
  await expect(phone.backUp('records')).rejects.toMatchObject({ reason: 'damaged' });
  await phone.store.saver.flush();
  expect(phone.storage.values).toEqual(before);
});

test('a digest changes only together with its version', async () => {
  const storage = createFrailStorage(new Map(Object.entries(JSON.parse(fixture('store.json')))));
  const phone = await startOwner({ at: '2027-02-01', storage });
  await phone.restart();
  await phone.store.saver.flush();
  const stored = [...(await phone.services.repository.load())].filter(([name]) =>
    name.startsWith('digests/'),
  );
  await expect(stored.map(([, text]) => `${text}\n`).join('')).toMatchFileSnapshot(
    '../../fixtures/digests.jsonl',
  );
});
