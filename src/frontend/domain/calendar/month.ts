import { type Day, dayAtUtc, daysBetween } from './day';

/** `YYYY-MM`. */
export type Month = `${number}-${number}`;

export const monthOf = (day: Day): Month => day.slice(0, 7) as Month;

export const firstDayOf = (month: Month): Day => `${month}-01` as Day;

export const daysInMonth = (month: Month): number =>
  daysBetween(firstDayOf(month), firstDayOf(addMonths(month, 1)));

/** A date past the month's end becomes its last day: the 31st of February is the 28th. */
export const dayIn = (month: Month, date: number): Day =>
  `${month}-${String(Math.min(date, daysInMonth(month))).padStart(2, '0')}` as Day;

export const lastDayOf = (month: Month): Day => dayIn(month, 31);

export const addMonths = (month: Month, count: number): Month =>
  monthOf(dayAtUtc(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + count)));
