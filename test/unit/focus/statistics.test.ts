import { expect, test } from 'vitest';
import { latestRows } from '../../../src/frontend/domain/common/byMonth';
import { focusEver, focusInWeek, focusOnDay } from '../../../src/frontend/domain/focus/statistics';
import { ZONES, startPhone } from '../../support/phone';

function work(phone, minutes) {
  phone.act('focus/start');
  phone.wait(minutes * 60);
  phone.act('focus/stop');
}

test('stopped work adds minutes but no session, and breaks add nothing', async () => {
  const phone = await startPhone();
  for (const minutes of [25, 28, 10]) work(phone, minutes);
  expect(focusOnDay(phone.state.focusSessions, '2027-01-08')).toEqual({ seconds: 3600, completedCount: 2 });
});

test.each(ZONES)('work across midnight stays in the day, week and month it began in %s', async (zone) => {
  const phone = await startPhone({ zone, at: '2027-01-31 23:25' });
  for (const minutes of [25, 25, 10]) work(phone, minutes);
  const all = phone.state.focusSessions;
  expect(focusOnDay(all, '2027-01-31')).toEqual({ seconds: 3000, completedCount: 2 });
  expect(focusInWeek(all, '2027-01-25').completedCount).toBe(2);
  expect(focusInWeek(all, '2027-02-01')).toEqual({ seconds: 600, completedCount: 0 });
  expect(focusEver(all)).toEqual({ seconds: 3600, completedCount: 2 });
  expect(latestRows(all, 2).map(({ time }) => time)).toEqual(['00:15', '23:50']);
});
