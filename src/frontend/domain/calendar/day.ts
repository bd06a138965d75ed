/** A date on the person's wall calendar, `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = `${number}-${number}-${number}`;

/** Monday is 1 and Sunday is 7. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;
export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

const MS_IN_UTC_DAY = 86_400_000;

/** Days are worked on in UTC, where no clock change can shorten or skip one. */
export const dayAtUtc = (ms: number): Day => new Date(ms).toISOString().slice(0, 10) as Day;

export const addDays = (day: Day, count: number): Day => dayAtUtc(Date.parse(day) + count * MS_IN_UTC_DAY);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / MS_IN_UTC_DAY;

export const weekdayOf = (day: Day): Weekday => (new Date(day).getUTCDay() || 7) as Weekday;

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

/** A week is named by its Monday. */
export const weekOf = (day: Day): Day => addDays(day, 1 - weekdayOf(day));

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const weekdaysFrom = (first: Weekday): Weekday[] => [
  ...WEEKDAYS.slice(first - 1),
  ...WEEKDAYS.slice(0, first - 1),
];
