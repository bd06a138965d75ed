import { describe, expect, test } from 'vitest';
import { todaysXp } from '../../../src/frontend/application/selectors/rewards';
import { daysFrom } from '../../../src/frontend/domain/calendar/day';
import { ZONES, startPhone } from '../../support/phone';
import { challengeOf, eventsFrom, finishTasks, move, tickOnEach, work } from './earning';

const MONDAY = '2027-01-04';
const MONDAYS = [MONDAY, '2027-01-11', '2027-01-18', '2027-01-25'];

const prizes = (phone) => eventsFrom(phone, 'challenge').map(({ xp, date }) => [xp, date]);

async function weekWithTicks(count, { monday = MONDAY, zone = ZONES[0] } = {}) {
  const phone = await startPhone({ at: monday, zone });
  const id = phone.addHabit('Read');
  tickOnEach(phone, id, daysFrom(monday, count));
  return { phone, id };
}

async function focusWeek() {
  const phone = await startPhone({ at: '2026-12-28', focusAreas: ['tasks'] });
  phone.goTo(MONDAY);
  return phone;
}

describe('choosing the week’s challenge', () => {
  test.each([
    ['habits tasks', 'habitDays tasksDone focusMinutes habitDays'],
    ['tasks habits', 'tasksDone focusMinutes habitDays tasksDone'],
    ['body habits', 'habitDays habitDays habitDays habitDays'],
    ['tasks', 'tasksDone focusMinutes tasksDone focusMinutes'],
    ['body finance', 'habitDays tasksDone focusMinutes habitDays'],
  ])('the areas "%s" give "%s"', async (areas, types) => {
    const phone = await startPhone({ at: MONDAY, focusAreas: areas.split(' ') });
    for (const monday of MONDAYS) phone.goTo(monday);
    expect(phone.state.challenges.map(({ type }) => type).join(' ')).toBe(types);
  });

  test.each([
    [MONDAY, 5],
    ['2027-01-08', 3],
    ['2027-01-09', 2],
    ['2027-01-10', 1],
  ])('a first week that starts on %s asks for %i days', async (at, target) => {
    expect(challengeOf(await startPhone({ at }))).toMatchObject({
      weekStart: MONDAY,
      type: 'habitDays',
      target,
    });
  });

  test('New Year’s Day belongs to the week of 28 December', async () => {
    expect(challengeOf(await startPhone({ at: '2027-01-01' })).weekStart).toBe('2026-12-28');
  });

  test('weeks of 8, 0 and 12 tasks ask for 11', async () => {
    const phone = await startPhone({ at: MONDAY, focusAreas: ['tasks'] });
    finishTasks(phone, 8);
    phone.goTo(MONDAYS[2]);
    finishTasks(phone, 12);
    phone.goTo(MONDAYS[3]);
    expect(challengeOf(phone)).toMatchObject({ type: 'tasksDone', target: 11, count: 0 });
  });

  test.each([
    [1, '2027-01-11', 3],
    [7, '2027-01-11', 7],
    [7, '2027-01-15', 3],
  ])('after %i ticked days, opening on %s asks for %i', async (ticked, day, target) => {
    const { phone } = await weekWithTicks(ticked);
    phone.act('profile/setPreferences', { changes: { focusAreas: ['habits'] } });
    phone.goTo(day);
    expect(challengeOf(phone).target).toBe(target);
  });

  test('new focus areas wait for the next week', async () => {
    const phone = await startPhone({ at: MONDAY, focusAreas: ['habits'] });
    phone.act('profile/setPreferences', { changes: { focusAreas: ['tasks'] } });
    await phone.restart('2027-01-09');
    expect(challengeOf(phone)).toMatchObject({ type: 'habitDays', target: 5 });
    phone.goTo(MONDAYS[1]);
    expect(challengeOf(phone).type).toBe('tasksDone');
  });
});

describe('counting', () => {
  test('two ticks on one day are one day, and outlive their habits', async () => {
    const { phone, id } = await weekWithTicks(2);
    phone.tick(phone.addHabit('Walk'));
    phone.act('habit/delete', { id });
    expect(challengeOf(phone).count).toBe(2);
  });

  test('finishing the same task five times is one task', async () => {
    const phone = await startPhone({ at: MONDAY, focusAreas: ['tasks'] });
    const id = phone.addTask('Call');
    for (const day of daysFrom(MONDAY, 5)) {
      phone.goTo(day);
      move(phone, id, 'todo');
      move(phone, id, 'done');
    }
    expect(challengeOf(phone).count).toBe(1);
  });

  test('focus minutes include work that was stopped', async () => {
    const phone = await focusWeek();
    for (const minutes of [25, 25, 10]) work(phone, minutes);
    expect(challengeOf(phone)).toMatchObject({ type: 'focusMinutes', count: 60, target: 100 });
  });
});

describe.each(ZONES)('settling, in %s', (zone) => {
  test.each([
    [MONDAY, '2027-01-10', '2027-01-11'],
    ['2027-03-08', '2027-03-14', '2027-03-15'],
  ])('the week of %s shows as reached at once, and pays %s when it is over', async (monday, sunday, next) => {
    const { phone } = await weekWithTicks(5, { monday, zone });
    expect(challengeOf(phone)).toMatchObject({ count: 5, target: 5, result: null });
    phone.goTo(`${sunday} 23:59`);
    expect(phone.xp).toBe(50);
    phone.wait(60);
    await phone.restart(next);
    expect([phone.xp, todaysXp(phone.state), prizes(phone)]).toEqual([150, 0, [[100, sunday]]]);
  });

  test('Sunday ticked on Monday turns 4 of 5 into a win, once', async () => {
    const { phone, id } = await weekWithTicks(4, { zone });
    phone.goTo(MONDAYS[1]);
    expect([phone.state.challenges[0].result, phone.xp]).toEqual([4, 40]);
    phone.tick(id, '2027-01-10');
    expect(phone.xp).toBe(150);
    phone.tick(id, '2027-01-10', false);
    expect([phone.state.challenges[0].result, phone.xp]).toEqual([5, 140]);
    phone.tick(id, '2027-01-10');
    expect([phone.xp, prizes(phone)]).toEqual([150, [[100, '2027-01-10']]]);
  });

  test('a month away leaves one result', async () => {
    const { phone } = await weekWithTicks(2, { zone });
    await phone.restart('2027-02-08');
    expect(phone.state.challenges.map(({ weekStart, result }) => [weekStart, result])).toEqual([
      [MONDAY, 2],
      ['2027-02-08', null],
    ]);
  });
});

describe('the edges of a week', () => {
  test('a target that was reached and then undone pays nothing', async () => {
    const { phone, id } = await weekWithTicks(5);
    phone.tick(id, MONDAY, false);
    phone.goTo(MONDAYS[1]);
    expect(prizes(phone)).toEqual([]);
  });

  test('work that runs past Sunday midnight still wins the week', async () => {
    const phone = await focusWeek();
    for (const minutes of [25, 25, 25]) work(phone, minutes);
    phone.goTo('2027-01-10 23:50');
    phone.act('focus/start');
    phone.wait(11 * 60);
    expect(prizes(phone)).toEqual([]);
    phone.wait(14 * 60);
    expect(prizes(phone)).toEqual([[100, '2027-01-10']]);
  });

  test('flying from Monday back into Sunday neither repeats a week nor pays twice', async () => {
    const { phone } = await weekWithTicks(5, { zone: 'Pacific/Kiritimati' });
    phone.goTo(MONDAYS[1]);
    phone.flyTo('Pacific/Pago_Pago');
    expect(challengeOf(phone).weekStart).toBe(MONDAY);
    phone.goTo(MONDAYS[1]);
    expect([phone.state.challenges.length, phone.xp]).toEqual([2, 150]);
  });

  test('a clock that was a year ahead leaves the weeks in order', async () => {
    const phone = await startPhone({ at: MONDAY });
    for (const day of ['2028-01-03', MONDAYS[1]]) phone.goTo(day);
    expect(phone.state.challenges.map(({ weekStart }) => weekStart)).toEqual([
      MONDAY,
      MONDAYS[1],
      '2028-01-03',
    ]);
    expect(challengeOf(phone)).toMatchObject({ weekStart: MONDAYS[1], type: 'tasksDone' });
  });
});
