import type { Day } from '../calendar/day';
import { type Month, monthOf } from '../calendar/month';
import { putById } from './lists';
import { memoByIdentity } from './memo';
import { mayHold } from './unreadRows';

/**
 * Whatever grows over the years is split by month. A change copies one month, storage writes that
 * month alone, and a figure cached with `memoByIdentity` for any other month stays valid.
 */
export interface ByMonth<Shard> {
  readonly byMonth: Readonly<Record<Month, Shard>>;
}

export type MonthlyRows<Row> = ByMonth<readonly Row[]>;

export const NO_MONTHS: ByMonth<never> = { byMonth: {} };
const NO_ROWS: readonly never[] = [];

/** Oldest first. */
export const monthsOf = memoByIdentity(
  (table: ByMonth<unknown>): readonly Month[] => Object.keys(table.byMonth).sort() as Month[],
);

/** Oldest first. */
export const shardsOf = <Shard>(table: ByMonth<Shard>): Shard[] =>
  monthsOf(table).map((month) => table.byMonth[month] as Shard);

export const rowsIn = <Row>(table: MonthlyRows<Row>, month: Month): readonly Row[] =>
  table.byMonth[month] ?? NO_ROWS;

export const allRows = <Row>(table: MonthlyRows<Row>): Row[] => shardsOf(table).flat();

/** Newest first. Only the months that hold them are read. */
export function latestRows<Row>(table: MonthlyRows<Row>, count: number): Row[] {
  const found: Row[] = [];
  for (const rows of shardsOf(table).reverse()) {
    if (found.length >= count) break;
    found.push(...rows.slice(found.length - count).reverse());
  }
  return found;
}

export const sumOverMonths = <Shard>(table: ByMonth<Shard>, figure: (shard: Shard) => number): number =>
  Object.values<Shard>(table.byMonth).reduce((sum, shard) => sum + figure(shard), 0);

export const countRows = (table: MonthlyRows<unknown>): number => sumOverMonths(table, (rows) => rows.length);

/** `undefined` removes the month. */
export function withShard<Shard>(table: ByMonth<Shard>, month: Month, shard?: Shard): ByMonth<Shard> {
  if (shard !== undefined) return { byMonth: { ...table.byMonth, [month]: shard } };
  const { [month]: removed, ...byMonth } = table.byMonth;
  return { byMonth };
}

function withRows<Row>(table: MonthlyRows<Row>, day: Day, rows: readonly Row[]): MonthlyRows<Row> {
  return withShard(table, monthOf(day), rows.length > 0 ? rows : undefined);
}

export const appendRow = <Row>(table: MonthlyRows<Row>, day: Day, row: Row): MonthlyRows<Row> =>
  withRows(table, day, [...rowsIn(table, monthOf(day)), row]);

/** Replaces the row with the same id in that day's month, or adds it. */
export const putRow = <Row extends { id: string }>(
  table: MonthlyRows<Row>,
  day: Day,
  row: Row,
): MonthlyRows<Row> => withRows(table, day, putById(rowsIn(table, monthOf(day)), row));

export function removeRows<Row>(
  table: MonthlyRows<Row>,
  day: Day,
  matches: (row: Row) => boolean,
): MonthlyRows<Row> {
  const kept = rowsIn(table, monthOf(day)).filter((row) => !matches(row));
  return withRows(table, day, kept);
}

const indexById = memoByIdentity(
  (rows: readonly { id: string }[]) => new Map(rows.map((row) => [row.id, row])),
);

export function findRow<Row extends { id: string }>(table: MonthlyRows<Row>, id: string): Row | undefined {
  const month = shardsOf(table).findLast((rows) => mayHold(rows, id) && indexById(rows).has(id));
  return month && (indexById(month).get(id) as Row);
}

export function groupByMonth<Row>(rows: Iterable<Row>, dayOf: (row: Row) => Day): MonthlyRows<Row> {
  const byMonth: Record<Month, Row[]> = {};
  for (const row of rows) (byMonth[monthOf(dayOf(row))] ??= []).push(row);
  return { byMonth };
}
