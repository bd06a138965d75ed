import { memoLatest } from '../common/memo';
import { type Day, addDays, daysFrom, weekOf } from './day';

/** Oldest first, ending with `last`. */
export const daysUpTo = (last: Day, count: number): Day[] => daysFrom(addDays(last, 1 - count), count);

/** Oldest first, ending with the Monday of the week that `last` is in. */
export const mondaysUpTo = (last: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(weekOf(last), 7 * (index + 1 - count)));

export const daysOfWeek = memoLatest((monday: Day): readonly Day[] => daysFrom(monday, 7));

export const sundayOf = (monday: Day): Day => addDays(monday, 6);
