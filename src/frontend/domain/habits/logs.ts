import { type Day, dayOfMonth } from '../calendar/day';
import { type Month, monthOf } from '../calendar/month';
import { type ByMonth, withShard } from '../common/byMonth';

/** A month's days as bits: the lowest is the 1st. */
export type DayBits = number;

/** For each month, the days on which each habit was ticked, by habit id. */
export type HabitLogs = ByMonth<Readonly<Record<string, DayBits>>>;

export const bitOf = (day: Day): DayBits => 1 << (dayOfMonth(day) - 1);

export const ticksIn = (logs: HabitLogs, habitId: string, month: Month): DayBits =>
  logs.byMonth[month]?.[habitId] ?? 0;

export const isTicked = (logs: HabitLogs, habitId: string, day: Day): boolean =>
  (ticksIn(logs, habitId, monthOf(day)) & bitOf(day)) !== 0;

function withTicksIn(logs: HabitLogs, habitId: string, month: Month, ticks: DayBits): HabitLogs {
  const { [habitId]: before = 0, ...others } = logs.byMonth[month] ?? {};
  if (before === ticks) return logs;
  const shard = ticks === 0 ? others : { ...others, [habitId]: ticks };
  return withShard(logs, month, Object.keys(shard).length > 0 ? shard : undefined);
}

export function withTick(logs: HabitLogs, habitId: string, day: Day, done: boolean): HabitLogs {
  const ticks = ticksIn(logs, habitId, monthOf(day));
  return withTicksIn(logs, habitId, monthOf(day), done ? ticks | bitOf(day) : ticks & ~bitOf(day));
}

export const withoutHabit = (logs: HabitLogs, habitId: string): HabitLogs =>
  (Object.keys(logs.byMonth) as Month[]).reduce((left, month) => withTicksIn(left, habitId, month, 0), logs);
