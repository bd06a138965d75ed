import { expect, test } from 'vitest';
import { daysFrom } from '../../../src/frontend/domain/calendar/day';
import { strengthOver, tickCount, weeksUpTo } from '../../../src/frontend/domain/habits/history';
import { xpOn } from '../../../src/frontend/domain/xp/ledger';
import { explain } from '../../../src/frontend/i18n/explain';
import { ZONES } from '../../support/phone';
import { MON_WED_FRI, startHabit } from './habitPhone';

test.each(ZONES)('only today and six days back can be changed in %s', async (zone) => {
  const { phone, id } = await startHabit({ zone });
  const tryDay = (day, done = true) => phone.attempt('habit/tick', { id, day, done });
  phone.goTo('2027-01-20 23:59');
  expect(tryDay('2027-01-14').refused).toBeUndefined();
  expect(explain(tryDay('2027-01-13'))).toBe('Only the last 7 days can be changed.');
  expect(explain(tryDay('2027-01-21'))).toBe('That day hasn’t come yet.');
  phone.wait(60);
  expect(tryDay('2027-01-14', false).refused).toBe('dayLocked');
});

test('a late tick is paid once, on the day it is for', async () => {
  const { phone, id } = await startHabit({ at: '2027-01-08' });
  phone.tick(id, '2027-01-07');
  phone.tick(id, '2027-01-07');
  expect([phone.xp, xpOn(phone.state.xpEvents, '2027-01-08')]).toEqual([10, 0]);
  phone.tick(id);
  phone.tick(id, '2027-01-07', false);
  expect([phone.xp, xpOn(phone.state.xpEvents, '2027-01-08')]).toEqual([10, 10]);
});

test('nothing is missed before the habit was made, until an earlier day is filled in', async () => {
  const { phone, id, statuses } = await startHabit({ at: '2027-01-20', weekdays: MON_WED_FRI });
  expect(new Set(statuses('2027-01-01', 19))).toEqual(new Set(['blank']));
  phone.tick(id, '2027-01-15');
  expect(statuses('2027-01-14', 8).join(' ')).toBe(
    'blank done unscheduled unscheduled missed unscheduled open blank',
  );
});

test.each(ZONES)('undoing a slip before the first day leaves no misses behind in %s', async (zone) => {
  const { phone, id, statuses } = await startHabit({ zone, at: '2027-01-20 23:59' });
  phone.goTo('2027-01-21 08:00');
  phone.tick(id, '2027-01-16');
  phone.tick(id, '2027-01-18');
  phone.tick(id, '2027-01-16', false);
  expect(statuses('2027-01-16', 6).join(' ')).toBe('blank blank done missed missed open');
  phone.tick(id, '2027-01-18', false);
  expect(statuses('2027-01-16', 6).join(' ')).toBe('blank blank blank blank missed open');
});

test('a week counts its scheduled days so far, and has no rate without any', async () => {
  const { phone, id, keep, history } = await startHabit({ weekdays: MON_WED_FRI });
  const weeks = () => weeksUpTo(history(), '2027-01-07', 2);
  keep('2027-01-04', 4);
  expect(weeks()).toEqual([
    { monday: '2026-12-28', due: 0, done: 0 },
    { monday: '2027-01-04', due: 2, done: 2 },
  ]);
  phone.goTo('2027-01-08');
  expect(weeks()[1]).toMatchObject({ due: 2, done: 2 });
  phone.goTo('2027-01-09');
  phone.tick(id);
  expect(weeks()[1]).toMatchObject({ due: 3, done: 2 });
});

test('the strength line starts with the habit and runs across a month’s end', async () => {
  const { phone, id, keep, history } = await startHabit({ at: '2027-01-30' });
  keep('2027-01-30', 2);
  keep('2027-02-02', 1);
  phone.goTo('2027-02-03');
  const line = strengthOver(history(), daysFrom('2027-01-28', 7));
  expect(line[0].day).toBe('2027-01-30');
  expect(line.map(({ strength }) => Math.round(strength * 100))).toEqual([10, 19, 17, 25, 25]);
  expect(tickCount(phone.state.habitLogs, id)).toBe(3);
});
