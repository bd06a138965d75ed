// People have data in these formats, so the fixtures never change and every later version must read them.
import { expect, test } from 'vitest';
import { photoNamesIn } from '../../../src/frontend/application/backup/photos';
import { allRows } from '../../../src/frontend/domain/common/byMonth';
import { safeToSpend } from '../../../src/frontend/domain/finance/safeToSpend';
import { msLeft } from '../../../src/frontend/domain/focus/timer';
import { standingOn } from '../../../src/frontend/domain/habits/standing';
import { respectOf } from '../../../src/frontend/domain/progress/respect';
import { createFrailStorage } from '../../standIns/frailStorage';
import { FIXTURE_TIME, fixture } from './fixture';
import { recordsOf, startOwner } from './owner';

/** It was killed with its last change, the long break, only in the journal, and its tasks are in two parts. */
const fromStore = () =>
  startOwner({
    at: FIXTURE_TIME,
    storage: createFrailStorage(new Map(Object.entries(JSON.parse(fixture('store.json'))))),
  });

async function fromBackup(name) {
  const phone = await startOwner({ at: FIXTURE_TIME });
  expect(await phone.restore(fixture(name))).toBeUndefined();
  return phone;
}

test.each([
  ['store.json', fromStore],
  ['backup.json', fromBackup],
  ['backup.zip', fromBackup],
])('the version 1 %s opens with all that it holds', async (name, open) => {
  const { state, xp, clock } = await open(name);
  expect([xp, respectOf(state), safeToSpend(state).amount]).toEqual([495, 13, 52_500]);
  expect(standingOn(state.habits[0], state.habitLogs, state.today).streak).toBe(14);
  expect(msLeft(state.focusTimer.active, clock.now())).toBe(20 * 60_000);
  expect(allRows(state.tasks)).toMatchObject([
    {
      notes: 'Lead with the café project.',
      column: 'doing',
      deadline: { day: '2027-01-09', time: '17:00' },
      checklist: [{ done: true }, { text: 'Proofread' }],
    },
    { title: 'Book the dentist', award: { xp: 20 } },
  ]);
  expect(allRows(state.focusSessions)).toMatchObject([{ actualSec: 1800, completed: true }]);
  expect(allRows(state.measurements)).toMatchObject([{ weightKg: 82.4, waistCm: 90 }, { weightKg: null }]);
  expect(allRows(state.workoutSessions)).toMatchObject([
    { exercises: [{ sets: [{ reps: 8, weightKg: 30 }] }] },
  ]);
  expect(state).toMatchObject({
    profile: { currency: 'USD', dailyGoals: [{ xp: 100 }, { from: '2027-01-01', xp: 50 }] },
    habits: [
      { reminderTime: '21:00', message: 'One chapter 📚' },
      { schedules: [{ weekdays: [1, 3, 5] }, { paused: true }] },
    ],
    taskDraft: { unaccepted: { line: 'milk' } },
    focusSettings: { workMin: 30, longMin: 20 },
    challenges: [{ weekStart: '2026-12-21' }, { result: 7 }, { result: null }],
    customExercises: [{ name: 'Sandbag carry' }],
    workoutTemplates: [{ name: 'Yard day' }],
    liveWorkout: { exercises: [{ sets: [{ weightKg: 32.5 }] }] },
    budgetMethod: 'zeroBased',
    incomePlan: { expectedAmount: 200_000 },
    financeGoals: [{ name: 'Bike', auto: { nextRun: '2027-02-08' } }],
  });
});

test('the store and the full backup agree in every record, and only the store holds the sign-in', async () => {
  const [stored, restored] = [await fromStore(), await fromBackup('backup.zip')];
  const own = ({ state }) =>
    Object.fromEntries(
      Object.entries(recordsOf(state)).filter(([key]) => !/^(community|lastBackups)/.test(key)),
    );
  expect(own(restored)).toEqual(own(stored));
  expect([stored, restored].map(({ state }) => state.communityMember?.nickname)).toEqual([
    'early_riser',
    undefined,
  ]);
  expect(photoNamesIn(restored.state).map((name) => restored.photos.get(name).length)).toEqual([286]);
});
