import { WEEKDAYS, type Weekday, addDays } from '../../domain/calendar/day';
import { removeById } from '../../domain/common/lists';
import { type Refusal, refuse } from '../../domain/common/refusal';
import { HABIT_LIMITS, type Habit, isPaused, pausedFrom, withWeekdays } from '../../domain/habits/habit';
import { isTicked, withoutHabit } from '../../domain/habits/logs';
import { checkLength, checkRequired } from '../../domain/text/typedText';
import { habitById } from '../selectors/habits';
import type { Stamp, State } from '../state';
import { withHabit } from './habits';

interface HabitForm extends Pick<Habit, 'name' | 'icon' | 'reminderTime' | 'message'> {
  id?: string;
  weekdays: readonly Weekday[];
}

function saveHabit(
  state: State,
  { id, name, icon, reminderTime, message, ...form }: HabitForm,
  stamp: Stamp,
): State | Refusal<'required' | 'tooLong' | 'noWeekday' | 'gone'> {
  const weekdays = WEEKDAYS.filter((weekday) => form.weekdays.includes(weekday));
  const refusal =
    checkRequired(name, HABIT_LIMITS.name, 'name') ?? checkLength(message, HABIT_LIMITS.message, 'message');
  if (refusal) return refusal;
  if (weekdays.length === 0) return refuse('noWeekday', 'weekdays');

  const details = { name: name.trim(), icon, reminderTime, message: message.trim() };
  if (id === undefined) {
    const schedules = [{ from: stamp.today, weekdays, paused: false }] as const;
    return withHabit(state, { id: stamp.id, ...details, schedules, createdAt: stamp.now });
  }

  const habit = habitById(state, id);
  if (!habit) return refuse('gone');
  return withHabit(state, { ...withWeekdays(habit, stamp.today, weekdays), ...details });
}

/** After today's tick the pause begins tomorrow, so that the tick stays in the streak. */
function pauseHabit(state: State, { id }: { id: string }, { today }: Stamp): State | Refusal<'gone'> {
  const habit = habitById(state, id);
  if (!habit) return refuse('gone');
  if (isPaused(habit)) return state;
  return withHabit(
    state,
    pausedFrom(habit, isTicked(state.habitLogs, id, today) ? addDays(today, 1) : today),
  );
}

function resumeHabit(state: State, { id }: { id: string }, { today }: Stamp): State | Refusal<'gone'> {
  const habit = habitById(state, id);
  if (!habit) return refuse('gone');
  return isPaused(habit) ? withHabit(state, pausedFrom(habit, today, false)) : state;
}

/** The habit's XP stays in the ledger. */
const deleteHabit = (state: State, { id }: { id: string }): State => ({
  ...state,
  habits: removeById(state.habits, id),
  habitLogs: withoutHabit(state.habitLogs, id),
});

export const habitEditorHandlers = {
  'habit/save': saveHabit,
  'habit/pause': pauseHabit,
  'habit/resume': resumeHabit,
  'habit/delete': deleteHabit,
};
