import { expect, test } from 'vitest';
import { planAlerts } from '../../../src/frontend/application/effects/alerts/plan';
import { levelOf, thisWeeksChallenge } from '../../../src/frontend/application/selectors/rewards';
import { countRows } from '../../../src/frontend/domain/common/byMonth';
import { safeToSpend } from '../../../src/frontend/domain/finance/safeToSpend';
import { focusEver } from '../../../src/frontend/domain/focus/statistics';
import { standingOn } from '../../../src/frontend/domain/habits/standing';
import { columnPage } from '../../../src/frontend/domain/tasks/columns';
import { COLUMNS } from '../../../src/frontend/domain/tasks/task';
import { explain } from '../../../src/frontend/i18n/explain';
import { FIXTURE_TIME, edited, fixture } from './fixture';
import { inspect, recordsOf, startOwner } from './owner';

// prettier-ignore
const ODD_VALUES = [
  null, true, 0, 1, -1, 0.5, 1e15, 1e300, '', ' ', '7', 'x'.repeat(20_000), '__proto__', 'constructor', 'done', 'transfer',
  '2027-02-30', '2026-12-01', '2999-12-31', '0000-00-00', '2027-13', '25:00', [], [null], {}, { byMonth: {} },
];

const slotsIn = (parent) =>
  Object.entries(parent).flatMap(([key, value]) => [
    { parent, key },
    ...(value instanceof Object ? slotsIn(value) : []),
  ]);

const corruptContent = ({ pick }) =>
  edited((file) => {
    const slots = slotsIn(file);
    const [{ parent, key }, other] = [pick(slots), pick(slots)];
    const twin = pick(slots.filter((slot) => slot.key === key));
    pick([
      () => (parent[key] = pick(ODD_VALUES)),
      () => (parent[key] = pick(ODD_VALUES.filter((value) => typeof value === typeof parent[key]))),
      () => (parent[key] = structuredClone(other.parent[other.key])),
      () => (parent[key] = structuredClone(twin.parent[key])),
      () => (Array.isArray(parent) ? parent.splice(key, 1) : Reflect.deleteProperty(parent, key)),
      () => (Array.isArray(parent) ? parent.reverse().push(parent[0]) : (parent[key] = [parent[key]])),
    ])();
  });

function corruptBytes({ pick, between }, original) {
  const bytes = Buffer.from(original);
  const at = between(0, bytes.length - 1);
  return pick([
    () => bytes.subarray(0, at),
    () => bytes.fill(bytes[at] ^ (1 << between(0, 7)), at, at + 1),
    () => bytes.fill(0, at, Math.min(bytes.length, at + between(1, 60))),
    () => Buffer.concat([bytes.subarray(0, at), bytes.subarray(Math.max(0, at + between(-200, 200)))]),
  ])();
}

function expectSoundFigures({ state, clock }) {
  const { habits, habitLogs, tasks, today } = state;
  const cards = COLUMNS.flatMap((column) => columnPage(tasks, column).cards);
  expect(new Set(cards.map(({ id }) => id)).size).toBe(countRows(tasks));
  const figures = [
    levelOf(state),
    thisWeeksChallenge(state),
    habits.map((habit) => standingOn(habit, habitLogs, today)),
    focusEver(state.focusSessions),
    safeToSpend(state),
    planAlerts(state, clock.instantOf),
  ];
  const numbers = slotsIn(figures)
    .map(({ parent, key }) => parent[key])
    .filter((value) => typeof value === 'number');
  expect(numbers.every(Number.isFinite)).toBe(true);
}

test('each of 2,000 corruptions is refused with a cause and no change, or restores to a sound state', async () => {
  const phone = await startOwner({ at: FIXTURE_TIME });
  const { dice, storage } = phone;
  const [json, zip] = [fixture('backup.json'), fixture('backup.zip')];
  await phone.restore(zip);
  const [picture] = phone.photos.values();
  const everything = () => JSON.stringify([phone.state, ...storage.values, ...phone.photos.keys()]);
  const outcomes = {};

  for (let count = 0; count < 2000; count += 1) {
    const before = everything();
    const refusal = await phone.restore(
      count % 2 ? corruptContent(dice) : corruptBytes(dice, dice.pick([json, zip])),
    );
    const outcome = refusal?.refused ?? 'restored';
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    if (refusal) {
      expect(explain(refusal)).toMatch(/^(?!.*\{\{).+ .+\.$/s);
      expect(everything()).toBe(before);
      continue;
    }
    const restored = recordsOf(phone.state);
    await phone.restart();
    expect(recordsOf(phone.state)).toEqual(restored);
    expect([...phone.photos.values()].filter((bytes) => Buffer.compare(bytes, picture) !== 0)).toEqual([]);
    expectSoundFigures(phone);
    expect(await inspect(await phone.backUp('records'))).toHaveProperty('records');
  }

  expect(outcomes.restored).toBeGreaterThan(200);
  expect(Object.keys(outcomes).length).toBeGreaterThan(10);
});
