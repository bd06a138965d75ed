import { type Day, addDays, daysBetween, weekOf, weekdayOf } from '../calendar/day';
import {
  type ClockTime,
  type WallClock,
  addMinutes,
  clockTime,
  hourOf,
  minutesBetween,
} from '../calendar/wallClock';
import type { Deadline, ReminderLead, Task } from './task';

export const QUICK_DAYS = ['today', 'tomorrow', 'weekend', 'nextWeek'] as const;
type QuickDay = (typeof QUICK_DAYS)[number];

export const quickDays = (today: Day): Record<QuickDay, Day> => ({
  today,
  tomorrow: addDays(today, 1),
  weekend: weekdayOf(today) >= 6 ? today : addDays(weekOf(today), 5),
  nextWeek: addDays(weekOf(today), 7),
});

/** A new day keeps the time and the reminder. */
export const dueOn = (day: Day, current: Deadline | null = null): Deadline => ({
  time: null,
  reminder: null,
  ...current,
  day,
});

/** The next full hour, or the day's last minute when none is left. */
export const suggestedTime = (now: ClockTime): ClockTime =>
  hourOf(now) < 23 ? clockTime(hourOf(now) + 1, 0) : clockTime(23, 59);

/** Without a time the whole day counts. */
const hasPassed = ({ day, time }: Deadline, now: WallClock): boolean =>
  day === now.day ? time !== null && time <= now.time : day < now.day;

export const isOverdue = ({ deadline, column }: Pick<Task, 'deadline' | 'column'>, now: WallClock): boolean =>
  column !== 'done' && deadline !== null && hasPassed(deadline, now);

interface DeadlineDistance {
  passed: boolean;
  unit: 'minute' | 'hour' | 'day';
  count: number;
}

/** Hours and minutes within a day of a timed deadline, calendar days otherwise. */
export function distanceTo(deadline: Deadline, now: WallClock): DeadlineDistance {
  const passed = hasPassed(deadline, now);
  const { day, time } = deadline;
  const minutes = time === null ? Infinity : Math.abs(minutesBetween(now, { day, time }));
  if (minutes < 60) return { passed, unit: 'minute', count: minutes };
  if (minutes < 24 * 60) return { passed, unit: 'hour', count: Math.round(minutes / 60) };
  return { passed, unit: 'day', count: Math.abs(daysBetween(now.day, day)) };
}

const LEAD_MINUTES: Record<ReminderLead, number> = { atTime: 0, hourBefore: 60, dayBefore: 24 * 60 };

/** A deadline with no time counts back from 09:00. */
export const reminderTime = ({ day, time }: Deadline, lead: ReminderLead): WallClock =>
  addMinutes({ day, time: time ?? '09:00' }, -LEAD_MINUTES[lead]);

/** Sorts as text, with an untimed deadline after the timed ones of its day. */
export const deadlineOrder = ({ day, time }: Deadline): string => `${day} ${time ?? '24:00'}`;
