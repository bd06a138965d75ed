import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import { type MonthlyRows, appendRow, rowsIn, sumOverMonths } from '../common/byMonth';
import { sumOf } from '../common/lists';
import { memoByIdentity } from '../common/memo';

export const XP_SOURCES = ['task', 'habit', 'focus', 'challenge', 'achievement'] as const;
export type XpSource = (typeof XP_SOURCES)[number];

/** Events outlive what earned them. Nothing refers to one, so they carry no id. */
export interface XpEvent {
  sourceType: XpSource;
  sourceId: string;
  xp: number;
  /** The day the XP counts towards, which a back-fill or a take-back sets in the past. */
  date: Day;
  createdAt: number;
}

export type Ledger = MonthlyRows<XpEvent>;

export const XP_FOR = {
  habit: 10,
  task: { low: 10, medium: 20, high: 40 },
  focus: 5,
  challenge: 100,
  achievement: 50,
} as const;

export const recordXp = (ledger: Ledger, event: XpEvent): Ledger => appendRow(ledger, event.date, event);

const monthTotal = memoByIdentity((events: readonly XpEvent[]) => sumOf(events, ({ xp }) => xp));

const dayTotals = memoByIdentity((events: readonly XpEvent[]) => {
  const totals = new Map<Day, number>();
  for (const { date, xp } of events) totals.set(date, (totals.get(date) ?? 0) + xp);
  return totals;
});

export const totalXp = memoByIdentity((ledger: Ledger): number => sumOverMonths(ledger, monthTotal));

export const xpOn = (ledger: Ledger, day: Day): number =>
  dayTotals(rowsIn(ledger, monthOf(day))).get(day) ?? 0;
