import { type Day, dayOfMonth } from '../calendar/day';
import { addMonths, dayIn, monthOf } from '../calendar/month';
import { type MonthlyRows, shardsOf } from '../common/byMonth';
import { memoByIdentity } from '../common/memo';
import { METRICS, type Measurement, type Metric } from './records';

type Measurements = MonthlyRows<Measurement>;

export interface Reading {
  day: Day;
  value: number;
}

const byDate = memoByIdentity((month: readonly Measurement[]) =>
  [...month].sort((a, b) => dayOfMonth(a.date) - dayOfMonth(b.date)),
);

/** Of two entries on one day, the one saved last is the newer. */
export const newestEntries = memoByIdentity((table: Measurements) =>
  shardsOf(table).flatMap(byDate).reverse(),
);

function readingsIn(month: readonly Measurement[], metric: Metric): Reading[] {
  const lastOfDay = new Map<Day, number>();
  for (const { date, [metric]: value } of byDate(month)) if (value !== null) lastOfDay.set(date, value);
  return Array.from(lastOfDay, ([day, value]) => ({ day, value }));
}

const trendsIn = memoByIdentity(
  (month: readonly Measurement[]) => new Map(METRICS.map((metric) => [metric, readingsIn(month, metric)])),
);

/** Oldest first and one a day. With `count`, it reads only as many months as the latest few need. */
export function trendOf(table: Measurements, metric: Metric, count = Infinity): Reading[] {
  const readings: Reading[] = [];
  for (const month of shardsOf(table).reverse()) {
    if (readings.length >= count) break;
    readings.unshift(...(trendsIn(month).get(metric) ?? []));
  }
  return readings.slice(-count);
}

export const SPANS = ['month', 'quarter', 'year', 'all'] as const;
export type Span = (typeof SPANS)[number];

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

/** On 8 January, a month goes back to 8 December. */
export function readingsWithin(readings: readonly Reading[], span: Span, today: Day): readonly Reading[] {
  if (span === 'all') return readings;
  const first = dayIn(addMonths(monthOf(today), -MONTHS_IN[span]), dayOfMonth(today));
  return readings.filter(({ day }) => day >= first);
}

export interface EntryPair {
  earlier: Measurement;
  later: Measurement;
}

function widestPair(table: Measurements, counts: (entry: Measurement) => boolean): EntryPair | undefined {
  const later = newestEntries(table).find(counts);
  const earlier = newestEntries(table).findLast(counts);
  return earlier && later && earlier !== later ? { earlier, later } : undefined;
}

/** The two entries in order of time, whichever was chosen first. */
export const pairOf = (table: Measurements, ids: readonly string[]): EntryPair | undefined =>
  widestPair(table, ({ id }) => ids.includes(id));

/** The first and the latest photo, or else weight, or else entry. */
export const suggestedPair = (table: Measurements): EntryPair | undefined =>
  widestPair(table, ({ photoName }) => photoName !== null) ??
  widestPair(table, ({ weightKg }) => weightKg !== null) ??
  widestPair(table, () => true);
