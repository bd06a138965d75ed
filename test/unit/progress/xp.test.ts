import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { levelOf, todaysGoal, todaysXp } from '../../../src/frontend/application/selectors/rewards';
import { historyLines, recentXp } from '../../../src/frontend/domain/xp/history';
import { xpOn } from '../../../src/frontend/domain/xp/ledger';
import { levelAt } from '../../../src/frontend/domain/xp/level';
import { ZONES, startPhone } from '../../support/phone';
import { finishTasks, move, tickOnEach, work } from './earning';

describe('levels', () => {
  test.each([
    [0, 1, 0, 100],
    [99, 1, 99, 100],
    [100, 2, 0, 200],
    [299, 2, 199, 200],
    [300, 3, 0, 300],
  ])('%i XP is level %i at %i of %i', (xp, level, into, needed) => {
    expect(levelAt(xp)).toEqual({ level, into, needed });
  });

  test('every level begins on its exact point', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 100_000 }), (level) => {
        const start = 50 * level * (level - 1);
        expect([levelAt(start - 1).level, levelAt(start).level]).toEqual([level - 1, level]);
      }),
    );
  });

  test('a level is lost with the task that won it', async () => {
    const phone = await startPhone();
    finishTasks(phone, 9);
    const [id] = finishTasks(phone, 1, 'high');
    expect(levelOf(phone.state)).toEqual({ level: 2, into: 30, needed: 200 });
    move(phone, id, 'todo');
    expect(levelOf(phone.state)).toEqual({ level: 1, into: 90, needed: 100 });
  });
});

describe('the day that XP counts towards', () => {
  test.each(ZONES)('Thursday ticked on Friday pays Thursday, in %s', async (zone) => {
    const phone = await startPhone({ zone, at: '2027-01-08 00:05' });
    phone.tick(phone.addHabit('Read'), '2027-01-07');
    expect([phone.xp, xpOn(phone.state.xpEvents, '2027-01-07'), todaysXp(phone.state)]).toEqual([10, 10, 0]);
  });

  test('a deleted habit leaves its XP behind', async () => {
    const phone = await startPhone();
    const id = phone.addHabit('Read');
    phone.tick(id);
    phone.act('habit/delete', { id });
    await phone.restart();
    expect([phone.xp, todaysXp(phone.state)]).toEqual([10, 10]);
  });
});

describe('the daily goal', () => {
  test('10 is the least', async () => {
    const phone = await startPhone();
    expect(phone.attempt('profile/setDailyGoal', { xp: 9 }).refused).toBe('outOfRange');
    phone.act('profile/setDailyGoal', { xp: 10 });
    expect(todaysGoal(phone.state)).toBe(10);
  });

  test('the count runs past it, and a new goal leaves earlier days as they were judged', async () => {
    const phone = await startPhone();
    finishTasks(phone, 13);
    expect([todaysXp(phone.state), todaysGoal(phone.state)]).toEqual([130, 100]);
    phone.goTo('2027-01-09');
    phone.act('profile/setDailyGoal', { xp: 200 });
    const { xpEvents, profile, today } = phone.state;
    expect(recentXp(xpEvents, profile.dailyGoals, today, 2)).toMatchObject({
      goalDays: 1,
      days: [
        { day: '2027-01-08', xp: 130, goal: 100 },
        { day: '2027-01-09', xp: 0, goal: 200 },
      ],
    });
  });
});

describe('the history', () => {
  async function aroundNewYear() {
    const phone = await startPhone({ at: '2026-12-30' });
    tickOnEach(phone, phone.addHabit('Read'), ['2026-12-30', '2026-12-31', '2027-01-02']);
    work(phone);
    const [id] = finishTasks(phone, 2, 'high');
    move(phone, id, 'todo');
    return phone.state;
  }

  test('lists each point newest first, with take-backs, as many days as asked for', async () => {
    const { xpEvents } = await aroundNewYear();
    const lines = historyLines(xpEvents, 2);
    expect(lines.map((line) => line.day ?? line.row.xp)).toEqual([
      '2027-01-02',
      -40,
      40,
      40,
      5,
      10,
      '2026-12-31',
      10,
    ]);
    expect(new Set(lines.map(({ key }) => key)).size).toBe(8);
    expect(historyLines(xpEvents, 50)).toHaveLength(10);
  });

  test('sums a period by source', async () => {
    const { xpEvents, profile, today } = await aroundNewYear();
    expect(recentXp(xpEvents, profile.dailyGoals, today, 3)).toMatchObject({
      total: 65,
      best: 55,
      sources: [
        { source: 'task', xp: 40 },
        { source: 'habit', xp: 20 },
        { source: 'focus', xp: 5 },
      ],
    });
  });
});
