import type { Day } from '../calendar/day';
import { daysOfWeek, mondaysUpTo } from '../calendar/spans';
import { sumOverMonths } from '../common/byMonth';
import { type Habit, isScheduledOn, startOf } from './habit';
import { type HabitLogs, isTicked } from './logs';
import { standingOn } from './standing';

/** `open` is today while it can still be done. `blank` is before the habit began, or still ahead. */
export type DayStatus = 'done' | 'missed' | 'open' | 'unscheduled' | 'blank';

/** A habit with all that is needed to read its past. */
export interface HabitHistory {
  habit: Habit;
  logs: HabitLogs;
  today: Day;
}

export function statusOn({ habit, logs, today }: HabitHistory, day: Day): DayStatus {
  if (isTicked(logs, habit.id, day)) return 'done';
  if (day > today || day < startOf(habit)) return 'blank';
  if (!isScheduledOn(habit, day)) return 'unscheduled';
  return day === today ? 'open' : 'missed';
}

/** The strength at the end of each of the days on which the habit existed. */
export const strengthOver = (
  { habit, logs, today }: HabitHistory,
  days: readonly Day[],
): { day: Day; strength: number }[] =>
  days
    .filter((day) => day >= startOf(habit))
    .map((day) => ({ day, strength: standingOn(habit, logs, day, today).strength }));

interface WeekTally {
  monday: Day;
  /** Scheduled days so far. Today is one of them once it is ticked. */
  due: number;
  done: number;
}

function tallyOf(history: HabitHistory, monday: Day): WeekTally {
  const statuses = daysOfWeek(monday)
    .filter((day) => day <= history.today && isScheduledOn(history.habit, day))
    .map((day) => statusOn(history, day))
    .filter((status) => status !== 'open');
  return { monday, due: statuses.length, done: statuses.filter((status) => status === 'done').length };
}

/** Oldest first, ending with the week that `last` is in. */
export const weeksUpTo = (history: HabitHistory, last: Day, count: number): WeekTally[] =>
  mondaysUpTo(last, count).map((monday) => tallyOf(history, monday));

export const tickCount = (logs: HabitLogs, habitId: string): number =>
  sumOverMonths(logs, (ticks) => (ticks[habitId] ?? 0).toString(2).replaceAll('0', '').length);
