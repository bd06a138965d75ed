import { MS_IN_MINUTE, wallClockFromMs, wallMs } from '../../domain/calendar/wallClock';
import { memoByValue, memoLatest } from '../../domain/common/memo';
import type { Clock, Lifecycle } from '../types/system';

// Every zone changes its offset on a quarter of an hour.
const QUARTER_HOUR = 15 * MS_IN_MINUTE;
const FULL_DAY = 96 * QUARTER_HOUR;

const offsetsIn = memoLatest((timeZone: string | undefined) => {
  const digits = {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  } as const;
  const format = new Intl.DateTimeFormat('en-US', { ...digits, hour12: false, timeZone });

  const measure = memoByValue((instant: number): number => {
    const [month = 1, day, year = 0, hour = 0, minute] = (format.format(instant).match(/\d+/g) ?? []).map(
      Number,
    );
    // Some engines write midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  });

  return (instant: number): number => measure(instant - (instant % QUARTER_HOUR));
});

/** The system is slow to name its zone, so an answer stands until the minute ends or the app is left or opened. */
export function askedEachMinute<Zone>(
  readZone: () => Zone,
  now: () => number,
  lifecycle: Lifecycle,
): () => Zone {
  const zoneAt = memoLatest<[minute: number, visit: number], Zone>(() => readZone());
  let visit = 0;
  lifecycle.onChange(() => (visit += 1));
  return () => zoneAt(Math.floor(now() / MS_IN_MINUTE), visit);
}

/** Asks for the zone on each reading, because `Date` on Hermes keeps the zone that the app started in. */
export const createZonedClock = (now: () => number, currentZone: () => string | undefined): Clock => ({
  now,
  wallClockAt: (instant) => wallClockFromMs(instant + offsetsIn(currentZone())(instant)),
  instantOf(when) {
    const offsetAt = offsetsIn(currentZone());
    const wall = wallMs(when);
    const byEarlierOffset = wall - offsetAt(wall - FULL_DAY);
    const byLaterOffset = wall - offsetAt(wall + FULL_DAY);
    // A time that occurs twice is its first; one that a clock change skips comes an hour later.
    return (
      [byEarlierOffset, byLaterOffset].find((instant) => instant + offsetAt(instant) === wall) ??
      byEarlierOffset
    );
  },
});
