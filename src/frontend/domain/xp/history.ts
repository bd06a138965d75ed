import type { Day } from '../calendar/day';
import { type DayLine, underDays } from '../calendar/dayLines';
import { monthOf } from '../calendar/month';
import { daysUpTo } from '../calendar/spans';
import { rowsIn, shardsOf } from '../common/byMonth';
import { sumOf } from '../common/lists';
import { memoByIdentity } from '../common/memo';
import { type DailyGoal, goalOn } from '../profile/profile';
import { type Ledger, XP_SOURCES, type XpEvent, type XpSource, xpOn } from './ledger';

const eventsByDay = memoByIdentity((events: readonly XpEvent[]) => {
  const days: Record<Day, XpEvent[]> = {};
  for (const event of [...events].reverse().sort((a, b) => b.createdAt - a.createdAt))
    (days[event.date] ??= []).push(event);
  return days;
});

/** The latest days that have events, each followed by them, newest first. Older months are not read. */
export function historyLines(ledger: Ledger, dayCount: number): DayLine<XpEvent>[] {
  const days: [Day, XpEvent[]][] = [];
  for (const month of shardsOf(ledger).reverse()) {
    if (days.length >= dayCount) break;
    days.push(...(Object.entries(eventsByDay(month)) as typeof days).sort(([a], [b]) => (a < b ? 1 : -1)));
  }
  return underDays(days.slice(0, dayCount).flatMap(([, events]) => events));
}

export interface RecentXp {
  /** Oldest first, ending today. */
  days: readonly { day: Day; xp: number; goal: number }[];
  total: number;
  best: number;
  goalDays: number;
  /** Those that paid anything, largest first. */
  sources: readonly { source: XpSource; xp: number }[];
}

export function recentXp(
  ledger: Ledger,
  goals: readonly DailyGoal[],
  today: Day,
  dayCount: number,
): RecentXp {
  const span = daysUpTo(today, dayCount);
  const days = span.map((day) => ({ day, xp: xpOn(ledger, day), goal: goalOn(goals, day) }));
  const events = span.flatMap((day) => eventsByDay(rowsIn(ledger, monthOf(day)))[day] ?? []);
  const sources = XP_SOURCES.map((source) => ({
    source,
    xp: sumOf(events, ({ sourceType, xp }) => (sourceType === source ? xp : 0)),
  }));
  return {
    days,
    total: sumOf(days, ({ xp }) => xp),
    best: Math.max(...days.map(({ xp }) => xp)),
    goalDays: days.filter(({ xp, goal }) => xp >= goal).length,
    sources: sources.filter(({ xp }) => xp > 0).sort((a, b) => b.xp - a.xp),
  };
}
