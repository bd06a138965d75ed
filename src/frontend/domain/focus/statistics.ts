import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import { daysOfWeek } from '../calendar/spans';
import { type MonthlyRows, rowsIn, shardsOf } from '../common/byMonth';
import { sumOf } from '../common/lists';
import { memoByIdentity } from '../common/memo';
import type { FocusSession } from './timer';

type Sessions = MonthlyRows<FocusSession>;

/** The time includes work that was stopped early. The count does not. */
export interface FocusTotal {
  seconds: number;
  completedCount: number;
}

const NO_FOCUS: FocusTotal = { seconds: 0, completedCount: 0 };

const plus = (a: FocusTotal, b: FocusTotal): FocusTotal => ({
  seconds: a.seconds + b.seconds,
  completedCount: a.completedCount + b.completedCount,
});

const withSession = (total: FocusTotal, { actualSec, completed }: FocusSession): FocusTotal =>
  plus(total, { seconds: actualSec, completedCount: Number(completed) });

export const totalOf = (rows: readonly FocusSession[]): FocusTotal => rows.reduce(withSession, NO_FOCUS);

interface FocusDigest extends FocusTotal {
  completedSeconds: number;
  taskIds: readonly string[];
}

export const focusDigest = memoByIdentity((rows: readonly FocusSession[]): FocusDigest => ({
  ...totalOf(rows),
  completedSeconds: sumOf(rows, ({ completed, actualSec }) => (completed ? actualSec : 0)),
  taskIds: [...new Set(rows.flatMap(({ taskId }) => taskId ?? []))],
}));

const totalsByDay = memoByIdentity((rows: readonly FocusSession[]) => {
  const totals = new Map<Day, FocusTotal>();
  for (const row of rows) totals.set(row.date, withSession(totals.get(row.date) ?? NO_FOCUS, row));
  return totals;
});

/** Work that runs past midnight belongs to the day it began. */
export const focusOnDay = (all: Sessions, day: Day): FocusTotal =>
  totalsByDay(rowsIn(all, monthOf(day))).get(day) ?? NO_FOCUS;

export const focusInWeek = (all: Sessions, monday: Day): FocusTotal =>
  daysOfWeek(monday).reduce((total, day) => plus(total, focusOnDay(all, day)), NO_FOCUS);

export const focusEver = (all: Sessions): FocusTotal => shardsOf(all).map(focusDigest).reduce(plus, NO_FOCUS);
