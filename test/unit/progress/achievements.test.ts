import { describe, expect, test } from 'vitest';
import { buildStartState } from '../../../dev/states';
import { catchUp } from '../../../src/frontend/application/reducer';
import {
  achievementStanding,
  nearestAchievements,
} from '../../../src/frontend/application/selectors/achievements';
import { levelOf } from '../../../src/frontend/application/selectors/rewards';
import { daysFrom } from '../../../src/frontend/domain/calendar/day';
import { ACHIEVEMENTS, achievementByCode } from '../../../src/frontend/domain/progress/catalogue';
import { respectOf } from '../../../src/frontend/domain/progress/respect';
import { english } from '../../../src/frontend/i18n/english';
import { startPhone } from '../../support/phone';
import { finishTasks, move, tickOnEach, unlockedCodes, work } from './earning';

const countOf = (phone, code) => achievementStanding(phone.state, achievementByCode(code)).count;

/** The weekly challenges are about tasks, so that the ticks are all that pays. */
async function streakOf(length) {
  const phone = await startPhone({ at: '2027-01-04', focusAreas: ['tasks'] });
  const id = phone.addHabit('Read');
  tickOnEach(phone, id, daysFrom('2027-01-04', length));
  return { phone, id };
}

test('codes and words match one to one, and no two share a name', () => {
  expect(ACHIEVEMENTS.map(({ code }) => code).sort()).toEqual(Object.keys(english.achievements).sort());
  const names = Object.values(english.achievements).map(({ name }) => name);
  expect(names).toEqual([...new Set(names)]);
});

describe('nothing unlocks within the first 100 XP', () => {
  test('of ticks, even with the goal met each day', async () => {
    const { phone, id } = await streakOf(0);
    phone.act('profile/setDailyGoal', { xp: 10 });
    tickOnEach(phone, id, daysFrom('2027-01-04', 10));
    expect([phone.xp, levelOf(phone.state).level, unlockedCodes(phone)]).toEqual([100, 2, []]);
  });

  test('of tasks', async () => {
    const phone = await startPhone();
    finishTasks(phone, 10);
    expect([phone.xp, unlockedCodes(phone)]).toEqual([100, []]);
  });

  test('of the longest focus sessions, each on its own day', async () => {
    const phone = await startPhone({ focusAreas: ['habits'] });
    phone.act('focus/configure', { changes: { workMin: 90 } });
    for (const day of daysFrom('2027-01-08', 20)) {
      phone.goTo(day);
      for (const minutes of [90, 89, 89, 89]) work(phone, minutes);
    }
    expect([phone.xp, unlockedCodes(phone)]).toEqual([100, []]);
    expect(['sessions25', 'focusDays30', 'focusHours100'].map((code) => countOf(phone, code))).toEqual([
      20, 20, 30,
    ]);
  });
});

describe('unlocking', () => {
  test('the 14th tick pays 60 XP and 5 Respect, and only its own 10 can be undone', async () => {
    const { phone, id } = await streakOf(13);
    const standing = () => [phone.xp, respectOf(phone.state)];
    phone.goTo('2027-01-17');
    expect(standing()).toEqual([130, 0]);
    phone.tick(id);
    expect(standing()).toEqual([190, 5]);
    phone.tick(id, '2027-01-17', false);
    expect([...standing(), countOf(phone, 'streak14')]).toEqual([180, 5, 14]);
    await phone.restart();
    phone.tick(id);
    expect([...standing(), unlockedCodes(phone)]).toEqual([190, 5, ['streak14']]);
  });

  test('a broken streak shows no progress, and filling its gap can unlock it', async () => {
    const { phone, id } = await streakOf(13);
    phone.goTo('2027-01-20');
    expect(countOf(phone, 'streak14')).toBe(0);
    phone.tick(id, '2027-01-17');
    expect(unlockedCodes(phone)).toEqual(['streak14']);
  });

  test('a deleted task still counts, and a reopened one does not', async () => {
    const phone = await startPhone();
    const [deleted, reopened] = finishTasks(phone, 3, 'high');
    finishTasks(phone, 21);
    phone.act('task/delete', { id: deleted });
    move(phone, reopened, 'todo');
    expect([countOf(phone, 'tasks25'), countOf(phone, 'highTasks30')]).toEqual([23, 2]);
    expect(nearestAchievements(phone.state).map(({ code }) => code)).toEqual(['tasks25', 'level5']);
    finishTasks(phone, 2);
    expect([phone.xp, unlockedCodes(phone)]).toEqual([360, ['tasks25']]);
  });

  test('one achievement’s XP can unlock the next in the same action', async () => {
    const phone = await startPhone();
    finishTasks(phone, 24, 'high');
    finishTasks(phone, 1);
    expect([phone.xp, unlockedCodes(phone), respectOf(phone.state)]).toEqual([
      1070,
      ['tasks25', 'level5'],
      10,
    ]);
  });

  test('the 25th session unlocks though the app was closed when it ended', async () => {
    const phone = await startPhone({ at: '2027-01-08 06:00' });
    for (let session = 1; session < 25; session += 1) work(phone);
    phone.act('focus/start');
    await phone.restart('2027-01-09');
    expect([phone.xp, unlockedCodes(phone)]).toEqual([175, ['sessions25']]);
  });

  test('lowering the goal counts today, and no day before it', async () => {
    const { phone } = await streakOf(13);
    phone.act('profile/setDailyGoal', { xp: 10 });
    expect(countOf(phone, 'goalDays14')).toBe(1);
  });
});

test('Respect keeps each account’s highest total, on top of the achievements', async () => {
  const phone = await startPhone();
  finishTasks(phone, 25);
  const respectAfter = (type, id = undefined, respect = 0) => {
    phone.act(`community/${type}`, { member: { id, nickname: id, respect } });
    return respectOf(phone.state);
  };
  expect(respectAfter('admit', 'first', 28)).toBe(33);
  expect(respectAfter('noteMember', 'first', 20)).toBe(33);
  expect(respectAfter('forget')).toBe(33);
  expect(respectAfter('admit', 'second', 3)).toBe(36);
  await phone.restart();
  expect(respectAfter('admit', 'first', 28)).toBe(36);
});

test.each([
  ['2027-01-08', 1],
  ['2027-03-01', 2],
])('the sample built on %s has been paid in full, and is one task from a level', async (today, seed) => {
  const { clock } = await startPhone({ at: today });
  const state = { ...buildStartState('sample', clock, seed), today, time: '10:00' };
  expect(catchUp(state, { now: clock.now(), today, time: '10:00', id: 'unused' }) === state).toBe(true);
  const { into, needed } = levelOf(state);
  expect(needed - into).toBeLessThanOrEqual(40);
  expect(new Set(state.achievements.map(({ unlockedAt }) => unlockedAt)).size).toBeGreaterThan(8);
});
