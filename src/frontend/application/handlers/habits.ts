import { type Day, daysBetween, daysFrom } from '../../domain/calendar/day';
import { MS_IN_MINUTE, addMinutes } from '../../domain/calendar/wallClock';
import { removeRows } from '../../domain/common/byMonth';
import { putById } from '../../domain/common/lists';
import { type Refusal, refuse } from '../../domain/common/refusal';
import {
  EDITABLE_DAYS,
  type Habit,
  begunBy,
  isPaused,
  pausedFrom,
  startOf,
  startingOn,
} from '../../domain/habits/habit';
import { type HabitLogs, isTicked, withTick } from '../../domain/habits/logs';
import { XP_FOR, recordXp } from '../../domain/xp/ledger';
import { habitById } from '../selectors/habits';
import type { Stamp, State } from '../state';

export const withHabit = (state: State, habit: Habit): State =>
  state.habits.includes(habit) ? state : { ...state, habits: putById(state.habits, habit) };

function addTick(state: State, habit: Habit, day: Day, { now }: Stamp): State {
  const event = {
    sourceType: 'habit',
    sourceId: habit.id,
    xp: XP_FOR.habit,
    date: day,
    createdAt: now,
  } as const;
  return {
    ...withHabit(state, begunBy(habit, day)),
    habitLogs: withTick(state.habitLogs, habit.id, day, true),
    xpEvents: recordXp(state.xpEvents, event),
  };
}

/** The day the habit was made, or its first tick if that is earlier. */
function trueStart(habit: Habit, logs: HabitLogs, { now, today, time }: Stamp): Day {
  const age = Math.floor(now / MS_IN_MINUTE) - Math.floor(habit.createdAt / MS_IN_MINUTE);
  const madeOn = addMinutes({ day: today, time }, -Math.max(0, age)).day;
  const start = startOf(habit);
  if (madeOn <= start) return start;
  return daysFrom(start, daysBetween(start, madeOn)).find((day) => isTicked(logs, habit.id, day)) ?? madeOn;
}

/** Days that counted only because of the tick go with it, so that none of them turns into a miss. */
function removeTick(state: State, habit: Habit, day: Day, stamp: Stamp): State {
  const habitLogs = withTick(state.habitLogs, habit.id, day, false);
  const begun = day === startOf(habit) ? startingOn(habit, trueStart(habit, habitLogs, stamp)) : habit;
  return {
    ...withHabit(state, day === stamp.today && isPaused(begun) ? pausedFrom(begun, day) : begun),
    habitLogs,
    xpEvents: removeRows(state.xpEvents, day, ({ sourceId, date }) => sourceId === habit.id && date === day),
  };
}

function tickHabit(
  state: State,
  { id, day, done }: { id: string; day: Day; done: boolean },
  stamp: Stamp,
): State | Refusal<'gone' | 'dayLocked' | 'dayAhead'> {
  const habit = habitById(state, id);
  if (!habit) return refuse('gone');
  if (day > stamp.today) return refuse('dayAhead');
  if (daysBetween(day, stamp.today) >= EDITABLE_DAYS)
    return refuse('dayLocked', undefined, { days: EDITABLE_DAYS });
  if (isTicked(state.habitLogs, id, day) === done) return state;
  return (done ? addTick : removeTick)(state, habit, day, stamp);
}

export const habitHandlers = {
  'habit/tick': tickHabit,
};
