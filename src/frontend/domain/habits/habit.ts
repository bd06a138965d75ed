import { type Day, type Weekday, weekdayOf } from '../calendar/day';
import { daysUpTo } from '../calendar/spans';
import type { ClockTime } from '../calendar/wallClock';
import { memoLatest, sameItems } from '../common/memo';

export const HABIT_LIMITS = { name: 60, message: 140 } as const;

/** Today and the six days before it. */
export const EDITABLE_DAYS = 7;

export const editableDays = memoLatest((today: Day): readonly Day[] => daysUpTo(today, EDITABLE_DAYS));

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

const scheduleOn = ({ schedules }: Habit, day: Day): Schedule | undefined =>
  schedules.findLast(({ from }) => from <= day);

export function isScheduledOn(habit: Habit, day: Day): boolean {
  const schedule = scheduleOn(habit, day);
  return schedule !== undefined && !schedule.paused && schedule.weekdays.includes(weekdayOf(day));
}

/** True from the moment of pausing, also when the pause itself begins tomorrow. */
export const isPaused = (habit: Habit): boolean => latestSchedule(habit).paused;

/** Replaces whatever was planned from the schedule's day on. One that changes nothing is not kept. */
export function withSchedule(habit: Habit, schedule: Schedule): Habit {
  const [first, ...rest] = habit.schedules.filter(({ from }) => from < schedule.from);
  if (!first) return { ...habit, schedules: [schedule] };
  const { paused, weekdays } = rest.at(-1) ?? first;
  const isSame = paused === schedule.paused && sameItems(weekdays, schedule.weekdays);
  return { ...habit, schedules: isSame ? [first, ...rest] : [first, ...rest, schedule] };
}

export const pausedFrom = (habit: Habit, from: Day, paused = true): Habit =>
  withSchedule(habit, { ...latestSchedule(habit), from, paused });

/** A pause that is still to begin keeps its day. */
export function withWeekdays(habit: Habit, from: Day, weekdays: readonly Weekday[]): Habit {
  const latest = latestSchedule(habit);
  const { paused } = scheduleOn(habit, from) ?? habit.schedules[0];
  const changed = withSchedule(habit, { from, weekdays, paused });
  return paused === latest.paused ? changed : pausedFrom(changed, latest.from, latest.paused);
}

/** Moves the habit's start, either way, along with the schedule that then comes first. */
export function startingOn(habit: Habit, day: Day): Habit {
  if (day === startOf(habit)) return habit;
  const first = scheduleOn(habit, day) ?? habit.schedules[0];
  const later = habit.schedules.filter(({ from }) => from > first.from);
  return { ...habit, schedules: [{ ...first, from: day }, ...later] };
}

/** Filling in a day before the habit began moves its first schedule back to that day. */
export const begunBy = (habit: Habit, day: Day): Habit =>
  day < startOf(habit) ? startingOn(habit, day) : habit;
