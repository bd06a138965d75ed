import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { WEEKDAYS, addDays, daysFrom } from '../../../src/frontend/domain/calendar/day';
import { NO_MONTHS } from '../../../src/frontend/domain/common/byMonth';
import { isScheduledOn, withSchedule } from '../../../src/frontend/domain/habits/habit';
import { withTick } from '../../../src/frontend/domain/habits/logs';
import { standingOn } from '../../../src/frontend/domain/habits/standing';
import { ZONES } from '../../support/phone';
import { MON_WED_FRI, startHabit } from './habitPhone';

describe.each(ZONES)('streak and strength in %s', (zone) => {
  test('ticks on either side of a clock change are consecutive', async () => {
    const { phone, id, standing } = await startHabit({ zone, at: '2027-03-13 23:30' });
    for (const moment of ['2027-03-13 23:30', '2027-03-14 23:30', '2027-03-15 00:10']) {
      phone.goTo(moment);
      phone.tick(id);
    }
    expect(standing().streak).toBe(3);
  });

  test('an open day costs nothing until it is over', async () => {
    const { phone, id, keep, standing } = await startHabit({ zone });
    keep('2027-01-04', 10);
    expect(standing()).toEqual({ streak: 10, best: 10, percent: 65 });
    phone.goTo('2027-01-14 07:00');
    expect(standing()).toEqual({ streak: 10, best: 10, percent: 65 });
    phone.tick(id);
    phone.goTo('2027-01-15 23:59');
    expect(standing()).toEqual({ streak: 11, best: 11, percent: 69 });
    phone.wait(60);
    expect(standing()).toEqual({ streak: 0, best: 11, percent: 62 });
  });

  test('going daily leaves the weeks of three days as they were', async () => {
    const { phone, keep, revise, standing } = await startHabit({ zone, weekdays: MON_WED_FRI });
    keep('2027-01-04', 26);
    phone.goTo('2027-02-01');
    revise({ weekdays: WEEKDAYS });
    await phone.restart();
    expect(standing()).toEqual({ streak: 12, best: 12, percent: 72 });
  });

  test('filling a gap joins the runs on both sides', async () => {
    const { phone, id, keep, standing } = await startHabit({ zone });
    keep('2027-01-04', 2);
    keep('2027-01-07', 2);
    expect(standing()).toMatchObject({ streak: 2, percent: 33 });
    phone.tick(id, '2027-01-06');
    expect(standing()).toMatchObject({ streak: 5, percent: 41 });
  });
});

test('an extra day pays, and leaves streak and strength alone', async () => {
  const { phone, id, keep, standing } = await startHabit({ weekdays: MON_WED_FRI });
  keep('2027-01-04', 6);
  phone.tick(id, '2027-01-09');
  expect(standing()).toEqual({ streak: 3, best: 3, percent: 27 });
  expect(phone.xp).toBe(40);
});

test('a tick that is taken back sets no record', async () => {
  const { phone, id, keep, standing } = await startHabit();
  keep('2027-01-04', 10);
  phone.tick(id, '2027-01-13', false);
  expect(standing()).toMatchObject({ streak: 9, best: 9 });
});

test('flying back over the date line neither loses a tick nor pays it twice', async () => {
  const { phone, id, keep, standing } = await startHabit({ zone: 'Pacific/Kiritimati' });
  keep('2027-01-04', 3);
  phone.flyTo('Pacific/Pago_Pago');
  phone.tick(id);
  expect([phone.state.today, standing().streak, phone.xp]).toEqual(['2027-01-05', 2, 30]);
  phone.goTo('2027-01-06');
  expect([standing().streak, phone.xp]).toEqual([3, 30]);
});

test('counting by month agrees with walking every day, also after last month is edited', () => {
  const weekdays = fc.subarray([...WEEKDAYS], { minLength: 1 });
  const changes = fc.array(fc.record({ after: fc.nat(120), weekdays, paused: fc.boolean() }), {
    maxLength: 4,
  });
  const ticks = fc.array(fc.boolean(), { minLength: 100, maxLength: 130 });
  fc.assert(
    fc.property(fc.nat(800), weekdays, changes, ticks, (offset, first, later, marks) => {
      const days = daysFrom(addDays('2027-01-01', offset), marks.length);
      const today = days.at(-1);
      const habit = later.reduce(
        (current, { after, ...schedule }) =>
          withSchedule(current, { from: addDays(days[0], after), ...schedule }),
        { id: 'read', schedules: [{ from: days[0], weekdays: first, paused: false }] },
      );
      for (const done of [marks, marks.with(40, !marks[40])]) {
        const logs = days.reduce((all, day, index) => withTick(all, 'read', day, done[index]), NO_MONTHS);
        const walked = { streak: 0, best: 0, strength: 0 };
        days.forEach((day, index) => {
          if (!isScheduledOn(habit, day) || (day === today && !done[index])) return;
          walked.streak = done[index] ? walked.streak + 1 : 0;
          walked.best = Math.max(walked.best, walked.streak);
          walked.strength = walked.strength * 0.9 + 0.1 * Number(done[index]);
        });
        expect(standingOn(habit, logs, today)).toEqual(walked);
      }
    }),
  );
});
