import { describe, expect, test } from 'vitest';
import { planAlerts } from '../../../src/frontend/application/effects/alerts/plan';
import { taskById } from '../../../src/frontend/application/selectors/tasks';
import { wallClockOf } from '../../../src/frontend/application/state';
import { tasksDueBy } from '../../../src/frontend/domain/tasks/columns';
import { dueOn, isOverdue, quickDays, suggestedTime } from '../../../src/frontend/domain/tasks/deadline';
import { distanceWords } from '../../../src/frontend/screens/tasks/deadlineWords';
import { ZONES, startPhone } from '../../support/phone';

const due = (day, time = null, reminder = null) => ({ deadline: { day, time, reminder } });
const isLate = (phone, id) => isOverdue(taskById(phone.state, id), wallClockOf(phone.state));

describe.each(ZONES)('in %s', (zone) => {
  test('a deadline with no time lasts until midnight', async () => {
    const phone = await startPhone({ zone, at: '2027-01-08 23:59' });
    const id = phone.addTask('Pay rent', due('2027-01-08'));
    expect(isLate(phone, id)).toBe(false);
    phone.wait(60);
    expect(isLate(phone, id)).toBe(true);
    phone.act('task/move', { id, column: 'done' });
    expect(isLate(phone, id)).toBe(false);
  });

  test('a timed deadline passes on the wall clock', async () => {
    const phone = await startPhone({ zone, at: '2027-03-14 16:59' });
    const id = phone.addTask('Call', due('2027-03-14', '17:00'));
    expect(isLate(phone, id)).toBe(false);
    phone.wait(61);
    expect(isLate(phone, id)).toBe(true);
  });

  test.each([
    ['17:00', 'atTime', '2027-03-14 17:00', 'Due now'],
    ['17:00', 'hourBefore', '2027-03-14 16:00', 'Due in 1 hour'],
    ['17:00', 'dayBefore', '2027-03-13 17:00', 'Due tomorrow'],
    [null, 'atTime', '2027-03-14 09:00', 'Due today'],
    [null, 'hourBefore', '2027-03-14 08:00', 'Due today'],
    [null, 'dayBefore', '2027-03-13 09:00', 'Due tomorrow'],
  ])('due at %s, the %s reminder rings at %s', async (time, lead, rings, body) => {
    const phone = await startPhone({ zone });
    const id = phone.addTask('Call', due('2027-03-14', time, lead));
    expect(planAlerts(phone.state, phone.clock.instantOf)).toMatchObject([
      { at: phone.instant(rings), title: 'Call', body, target: { kind: 'task', id } },
    ]);
  });
});

test('finishing or deleting a task withdraws its reminder', async () => {
  const phone = await startPhone();
  const [done, deleted] = ['A', 'B', 'C'].map((title) =>
    phone.addTask(title, due('2027-01-09', null, 'atTime')),
  );
  phone.act('task/move', { id: done, column: 'done' });
  phone.act('task/delete', { id: deleted });
  expect(planAlerts(phone.state, phone.clock.instantOf).map(({ title }) => title)).toEqual(['C']);
});

test('another day keeps the time', () => {
  expect(dueOn(quickDays('2027-01-08').tomorrow, due('2027-01-08', '19:00').deadline)).toMatchObject({
    day: '2027-01-09',
    time: '19:00',
  });
});

test.each([
  ['2027-01-04', '2027-01-09', '2027-01-11'],
  ['2027-01-08', '2027-01-09', '2027-01-11'],
  ['2027-01-09', '2027-01-09', '2027-01-11'],
  ['2027-01-10', '2027-01-10', '2027-01-11'],
])('on %s the weekend is %s and next week is %s', (today, weekend, nextWeek) => {
  expect(quickDays(today)).toMatchObject({ weekend, nextWeek });
});

test('Home lists late tasks before today’s, and nothing done or later', async () => {
  const phone = await startPhone();
  phone.addTask('Yesterday', due('2027-01-07'));
  phone.addTask('Last year', due('2026-12-30'));
  phone.addTask('Today', due('2027-01-08'));
  phone.addTask('Tomorrow', due('2027-01-09'));
  phone.act('task/move', { id: phone.addTask('Done', due('2027-01-07')), column: 'done' });
  expect(tasksDueBy(phone.state.tasks, '2027-01-08').map(({ title }) => title)).toEqual([
    'Last year',
    'Yesterday',
    'Today',
  ]);
});

test.each([
  ['2027-01-08', '17:00', 'in 6 hours'],
  ['2027-01-08', '11:01', 'in 1 minute'],
  ['2027-01-08', '11:00', 'Overdue · just now'],
  ['2027-01-08', '10:00', 'Overdue · 1 hour'],
  ['2027-01-08', null, 'today'],
  ['2027-01-09', null, 'tomorrow'],
  ['2027-01-11', '09:00', 'in 3 days'],
  ['2027-01-07', null, 'Overdue · yesterday'],
  ['2027-01-06', null, 'Overdue · 2 days'],
])('at 11:00 on 8 January, %s %s reads "%s"', (day, time, words) => {
  expect(distanceWords(due(day, time).deadline, { day: '2027-01-08', time: '11:00' })).toBe(words);
});

test('the time that is offered first has not passed yet', () => {
  expect(['11:00', '22:59', '23:30'].map(suggestedTime)).toEqual(['12:00', '23:00', '23:59']);
});
