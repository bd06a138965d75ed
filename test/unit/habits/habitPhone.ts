import { habitById, historyOf } from '../../../src/frontend/application/selectors/habits';
import { daysFrom } from '../../../src/frontend/domain/calendar/day';
import { isScheduledOn } from '../../../src/frontend/domain/habits/habit';
import { statusOn } from '../../../src/frontend/domain/habits/history';
import { standingOn } from '../../../src/frontend/domain/habits/standing';
import { startPhone } from '../../support/phone';

export const MON_WED_FRI = [1, 3, 5];

/** A phone with one habit, made at `at`. */
export async function startHabit({ at = '2027-01-04', zone = undefined, ...details } = {}) {
  const phone = await startPhone({ at, zone });
  const id = phone.addHabit('Read', details);
  const history = () => historyOf(phone.state, habitById(phone.state, id));
  return {
    phone,
    id,
    history,
    revise: (changes) => phone.addHabit('Read', { id, ...changes }),
    statuses: (first, count) => daysFrom(first, count).map((day) => statusOn(history(), day)),
    standing() {
      const { habit, logs, today } = history();
      const { streak, best, strength } = standingOn(habit, logs, today);
      return { streak, best, percent: Math.round(strength * 100) };
    },
    /** Lives through the days, ticking each scheduled one. */
    keep(first, count) {
      for (const day of daysFrom(first, count)) {
        phone.goTo(day);
        if (isScheduledOn(history().habit, day)) phone.tick(id);
      }
    },
  };
}
