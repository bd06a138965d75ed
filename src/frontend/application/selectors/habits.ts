import { findById } from '../../domain/common/lists';
import { type Habit, isPaused, isScheduledOn } from '../../domain/habits/habit';
import type { HabitHistory } from '../../domain/habits/history';
import { isTicked } from '../../domain/habits/logs';
import type { State } from '../state';

export const habitById = ({ habits }: State, id: string | undefined): Habit | undefined =>
  findById(habits, id);

export const historyOf = ({ habitLogs, today }: State, habit: Habit): HabitHistory => ({
  habit,
  logs: habitLogs,
  today,
});

export const HABIT_GROUPS = ['today', 'otherDays', 'paused'] as const;
export type HabitGroup = (typeof HABIT_GROUPS)[number];

/** A tick moves no habit to another group, so a row stays under the finger. */
export const habitsIn = ({ habits, today }: State, group: HabitGroup): Habit[] =>
  habits.filter(
    (habit) => group === (isPaused(habit) ? 'paused' : isScheduledOn(habit, today) ? 'today' : 'otherDays'),
  );

/** Those that are scheduled, and any other that was ticked all the same. */
export const habitsOfToday = ({ habits, habitLogs, today }: State): Habit[] =>
  habits.filter((habit) => isScheduledOn(habit, today) || isTicked(habitLogs, habit.id, today));

export const tickedTodayCount = ({ habits, habitLogs, today }: State): number =>
  habits.filter(({ id }) => isTicked(habitLogs, id, today)).length;
