import { type Day, type Weekday, weekdayOf } from '../calendar/day';
import type { ClockTime } from '../calendar/wallClock';

export const HABIT_LIMITS = { name: 60, message: 140 } as const;

/** Today and the six days before it. */
export const EDITABLE_DAYS = 7;

// prettier-ignore
export const HABIT_ICONS = [
  'flame', 'book', 'walk', 'barbell', 'water', 'snow', 'moon', 'sunny', 'leaf', 'nutrition', 'bicycle', 'heart',
  'pencil', 'language', 'musical-notes', 'code-slash', 'bulb', 'wallet', 'people', 'medkit', 'home', 'cafe', 'ban', 'paw',
] as const;
export type HabitIcon = (typeof HABIT_ICONS)[number];

/** A schedule holds from its day until the next one, so a change never rewrites the past. */
export interface Schedule {
  from: Day;
  weekdays: readonly Weekday[];
  paused: boolean;
}

export interface Habit {
  id: string;
  name: string;
  icon: HabitIcon;
  /** Oldest first. The habit begins with the first. */
  schedules: readonly [Schedule, ...Schedule[]];
  reminderTime: ClockTime | null;
  message: string;
  createdAt: number;
}

export const startOf = (habit: Habit): Day => habit.schedules[0].from;

export const latestSchedule = ({ schedules }: Habit): Schedule => schedules.at(-1) ?? schedules[0];

export const scheduleOn = ({ schedules }: Habit, day: Day): Schedule | undefined =>
  schedules.findLast(({ from }) => from <= day);

export function isScheduledOn(habit: Habit, day: Day): boolean {
  const schedule = scheduleOn(habit, day);
  return schedule !== undefined && !schedule.paused && schedule.weekdays.includes(weekdayOf(day));
}

export function withSchedule(habit: Habit, schedule: Schedule): Habit {
  const [first, ...rest] = habit.schedules.filter(({ from }) => from < schedule.from);
  return { ...habit, schedules: first ? [first, ...rest, schedule] : [schedule] };
}

/** Filling in a day before the habit began moves its first schedule back to that day. */
export function begunBy(habit: Habit, day: Day): Habit {
  const [first, ...rest] = habit.schedules;
  return first.from <= day ? habit : { ...habit, schedules: [{ ...first, from: day }, ...rest] };
}
