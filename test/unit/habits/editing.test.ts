import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HABIT_GROUPS, habitsIn } from '../../../src/frontend/application/selectors/habits';
import { addDays } from '../../../src/frontend/domain/calendar/day';
import { isPaused } from '../../../src/frontend/domain/habits/habit';
import { ZONES, startPhone } from '../../support/phone';
import { MON_WED_FRI, startHabit } from './habitPhone';

describe('saving', () => {
  const form = { name: 'Read', icon: 'book', weekdays: [5, 1, 1], reminderTime: '18:00', message: '' };

  test.each([
    [{ name: '   ' }, 'required', 'name'],
    [{ name: 'a'.repeat(61) }, 'tooLong', 'name'],
    [{ message: 'a'.repeat(141) }, 'tooLong', 'message'],
    [{ weekdays: [] }, 'noWeekday', 'weekdays'],
  ])('a bad form is refused at its field (%#)', async (changes, refused, field) => {
    const phone = await startPhone();
    expect(phone.attempt('habit/save', { ...form, ...changes })).toMatchObject({ refused, field });
    expect(phone.state.habits).toEqual([]);
  });

  test('text is trimmed and counted in characters, and weekdays are put in order', async () => {
    const phone = await startPhone();
    const name = '🔥'.repeat(60);
    phone.act('habit/save', { ...form, name: ` ${name} `, message: ' One chapter.\n' });
    await phone.restart();
    expect(phone.state.habits).toMatchObject([
      { name, message: 'One chapter.', reminderTime: '18:00', schedules: [{ weekdays: [1, 5] }] },
    ]);
  });

  test('a rename, or a change undone the same day, adds no schedule', async () => {
    const { phone, id, revise, history } = await startHabit();
    phone.goTo('2027-01-06');
    revise({ weekdays: MON_WED_FRI });
    revise({ name: 'Read more' });
    phone.act('habit/pause', { id });
    phone.act('habit/resume', { id });
    expect(history().habit.schedules).toHaveLength(1);
  });

  test('deleting removes that habit’s logs and keeps its XP', async () => {
    const { phone, id, keep } = await startHabit();
    keep('2027-01-04', 3);
    const other = phone.addHabit('Walk');
    phone.tick(other);
    phone.act('habit/delete', { id });
    await phone.restart();
    expect(Object.keys(phone.state.habitLogs.byMonth['2027-01'])).toEqual([other]);
    expect(phone.xp).toBe(40);
    for (const type of ['habit/save', 'habit/pause', 'habit/resume', 'habit/tick'])
      expect(phone.attempt(type, { ...form, id }).refused).toBe('gone');
  });
});

describe('pausing', () => {
  test.each(ZONES)('a streak of 30 waits out two weeks in %s', async (zone) => {
    const { phone, id, keep, standing, statuses } = await startHabit({ zone });
    keep('2027-01-04', 30);
    phone.act('habit/pause', { id });
    expect(standing().streak).toBe(30);
    await phone.restart('2027-02-17');
    phone.act('habit/resume', { id });
    phone.tick(id);
    expect(standing().streak).toBe(31);
    expect(new Set(statuses('2027-02-03', 14))).toEqual(new Set(['unscheduled']));
  });

  test('a day that is still open is not missed', async () => {
    const { phone, id, keep, standing } = await startHabit();
    keep('2027-01-04', 3);
    phone.goTo('2027-01-07 23:00');
    phone.act('habit/pause', { id });
    phone.goTo('2027-01-09');
    expect(standing()).toEqual({ streak: 3, best: 3, percent: 27 });
  });

  test('nor is one whose tick is taken back after pausing', async () => {
    const { phone, id, keep, standing } = await startHabit();
    keep('2027-01-04', 4);
    phone.act('habit/pause', { id });
    phone.tick(id, '2027-01-07', false);
    phone.goTo('2027-01-09');
    expect(standing()).toEqual({ streak: 3, best: 3, percent: 27 });
  });

  test('new weekdays keep both the pause and today’s tick', async () => {
    const { phone, id, keep, revise, standing, statuses } = await startHabit();
    keep('2027-01-04', 3);
    phone.act('habit/pause', { id });
    revise({ weekdays: MON_WED_FRI });
    phone.goTo('2027-01-10');
    phone.act('habit/resume', { id });
    phone.goTo('2027-01-11');
    expect(standing().streak).toBe(3);
    expect(statuses('2027-01-10', 2)).toEqual(['unscheduled', 'open']);
  });

  test('the list sorts habits into today, other days and paused, whatever is ticked', async () => {
    const phone = await startPhone();
    const ids = [phone.addHabit('Read'), phone.addHabit('Lift', { weekdays: [1] }), phone.addHabit('Swim')];
    for (const id of ids) phone.tick(id);
    phone.act('habit/pause', { id: ids[2] });
    const names = HABIT_GROUPS.map((group) => habitsIn(phone.state, group).map(({ name }) => name));
    expect(names).toEqual([['Read'], ['Lift'], ['Swim']]);
  });
});

test('schedules stay in date order, and a pause stays as it was set, whatever comes between', async () => {
  const moves = fc.constantFrom('pause', 'resume', 'tick', 'untick', 'weekdays', 'sleep', 'east', 'west');
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(moves, fc.nat(2)), { minLength: 40, maxLength: 40 }),
      async (steps) => {
        const { phone, id, revise, history } = await startHabit({ zone: 'Pacific/Kiritimati' });
        let wasPaused = false;
        for (const [move, number] of steps) {
          if (move === 'sleep') phone.wait(86_400);
          else if (move === 'weekdays') revise({ weekdays: MON_WED_FRI.slice(number) });
          else if (move === 'east' || move === 'west')
            phone.flyTo(move === 'east' ? 'Pacific/Pago_Pago' : 'Pacific/Kiritimati');
          else if (move.endsWith('tick'))
            phone.tick(id, addDays(phone.state.today, -number), move === 'tick');
          else {
            phone.act(`habit/${move}`, { id });
            wasPaused = move === 'pause';
          }
          const days = history().habit.schedules.map(({ from }) => from);
          expect([days, isPaused(history().habit)]).toEqual([[...new Set(days)].sort(), wasPaused]);
        }
      },
    ),
  );
});
