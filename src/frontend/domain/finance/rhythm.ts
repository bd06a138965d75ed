import { type Day, addDays, dayOfMonth } from '../calendar/day';
import { addMonths, dayIn, monthOf } from '../calendar/month';
import type { Rhythm } from './records';

const DAYS_APART = { weekly: 7, fortnightly: 14 };

export const dayAfter = (day: Day, rhythm: Rhythm): Day =>
  rhythm.frequency === 'monthly'
    ? dayIn(addMonths(monthOf(day), 1), rhythm.dayOfMonth)
    : addDays(day, DAYS_APART[rhythm.frequency]);

export function daysInRhythm(first: Day, last: Day, rhythm: Rhythm): Day[] {
  const days: Day[] = [];
  for (let day = first; day <= last; day = dayAfter(day, rhythm)) days.push(day);
  return days;
}

/** Saving a form that shows 28 February keeps a monthly rhythm on the 31st. */
export function rhythmFrom<Frequency>(
  day: Day,
  frequency: Frequency,
  old?: Rhythm | null,
): Rhythm<Frequency> {
  const stillFits = old?.frequency === 'monthly' && dayIn(monthOf(day), old.dayOfMonth) === day;
  return { frequency, dayOfMonth: stillFits ? old.dayOfMonth : dayOfMonth(day) };
}
