import { type Day, dayAtUtc } from './day';

/** A time of day, `HH:mm`. */
export type ClockTime = `${number}:${number}`;

/** What the person's calendar and clock show, with no time zone. */
export interface WallClock {
  day: Day;
  time: ClockTime;
}

export const MS_IN_MINUTE = 60_000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const clockTime = (hour: number, minute: number): ClockTime =>
  `${twoDigits(hour)}:${twoDigits(minute)}` as ClockTime;

export const hourOf = (time: ClockTime): number => Number(time.slice(0, 2));
export const minuteOf = (time: ClockTime): number => Number(time.slice(3));

/** The reading as milliseconds, as if the clock hung in UTC. Good for ordering and stepping. */
export const wallMs = ({ day, time }: WallClock): number => Date.parse(`${day}T${time}:00Z`);

export function wallClockFromMs(ms: number): WallClock {
  const date = new Date(ms);
  return { day: dayAtUtc(ms), time: clockTime(date.getUTCHours(), date.getUTCMinutes()) };
}

export const addMinutes = (from: WallClock, minutes: number): WallClock =>
  wallClockFromMs(wallMs(from) + minutes * MS_IN_MINUTE);

export const minutesBetween = (from: WallClock, to: WallClock): number =>
  (wallMs(to) - wallMs(from)) / MS_IN_MINUTE;
