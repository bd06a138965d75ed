import { expect, test } from 'vitest';
import { planAlerts } from '../../../src/frontend/application/effects/alerts/plan';
import { ZONES, startPhone } from '../../support/phone';

const ASKS_TO_OPEN = 'Open Hardwon to keep your reminders coming.';

const planOf = (phone) => planAlerts(phone.state, phone.clock.instantOf);
const firstTimes = (phone, count) =>
  planOf(phone)
    .slice(0, count)
    .map(({ at }) => Object.values(phone.clock.wallClockAt(at)).join(' '));

test.each(ZONES)('a morning tick silences that evening only in %s', async (zone) => {
  const phone = await startPhone({ zone, at: '2027-03-12 07:00' });
  const id = phone.addHabit('Read', { reminderTime: '18:00' });
  expect(firstTimes(phone, 1)).toEqual(['2027-03-12 18:00']);
  phone.tick(id);
  expect(firstTimes(phone, 3)).toEqual(['2027-03-13 18:00', '2027-03-14 18:00', '2027-03-15 18:00']);
});

test('only scheduled days ring, and no time that has passed', async () => {
  const phone = await startPhone({ at: '2027-01-08 10:00' });
  phone.addHabit('Lift', { reminderTime: '10:00', weekdays: [1, 5] });
  phone.addHabit('Walk');
  expect(firstTimes(phone, 2)).toEqual(['2027-01-11 10:00', '2027-01-15 10:00']);
});

test.each([
  ['habit/pause', {}],
  ['habit/delete', {}],
  ['profile/setPreferences', { changes: { reminders: { habits: false, tasks: true } } }],
])('nothing rings after %s', async (type, payload) => {
  const phone = await startPhone();
  const id = phone.addHabit('Read', { reminderTime: '18:00' });
  expect(planOf(phone)).not.toEqual([]);
  phone.act(type, { id, ...payload });
  expect(planOf(phone)).toEqual([]);
});

test('a reminder opens its habit and says its message, or a different built-in one each day', async () => {
  const phone = await startPhone();
  const id = phone.addHabit('Read', { reminderTime: '18:00', message: 'Just {{one}} $t(page)' });
  phone.addHabit('Walk', { reminderTime: '19:00' });
  const plan = planOf(phone);
  expect(plan[0]).toMatchObject({
    title: 'Read',
    body: 'Just {{one}} $t(page)',
    target: { kind: 'habit', id },
  });
  const week = plan.filter(({ title }) => title === 'Walk').slice(0, 7);
  expect(new Set(week.map(({ body }) => body)).size).toBe(7);
});

test('a weekly habit’s built-in message changes too', async () => {
  const phone = await startPhone();
  phone.addHabit('Review', { reminderTime: '18:00', weekdays: [7] });
  const bodies = planOf(phone).map(({ body }) => body);
  expect(new Set(bodies.slice(0, 4)).size).toBe(4);
  expect(bodies.at(-1)).toContain(ASKS_TO_OPEN);
});

test('20 daily habits, a task and the timer fit in 64, soonest first', async () => {
  const phone = await startPhone();
  for (let minute = 30; minute > 10; minute -= 1) phone.addHabit('Habit', { reminderTime: `18:${minute}` });
  phone.addTask('Call', { deadline: { day: '2027-01-09', time: '12:00', reminder: 'atTime' } });
  phone.act('focus/start');
  const plan = planOf(phone);
  const times = plan.map(({ at }) => at);
  expect(new Set(plan.map(({ id }) => id)).size).toBe(62);
  expect(times).toEqual(times.toSorted((a, b) => a - b));
  expect(firstTimes(phone, 3)).toEqual(['2027-01-08 10:25', '2027-01-08 10:30', '2027-01-08 18:11']);
  expect(plan[22].title).toBe('Call');
  expect(plan.filter(({ body }) => body.includes(ASKS_TO_OPEN))).toEqual([plan[61]]);
  expect(plan).toHaveLength(62);
});

test('a plan that holds every reminder asks for nothing', async () => {
  const phone = await startPhone();
  phone.addTask('Call', { deadline: { day: '2027-01-09', time: '12:00', reminder: 'atTime' } });
  expect(planOf(phone).map(({ body }) => body)).toEqual(['Due now']);
});
