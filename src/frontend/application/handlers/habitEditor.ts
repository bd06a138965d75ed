import { WEEKDAYS, type Weekday } from '../../domain/calendar/day';
import { putById } from '../../domain/common/lists';
import { sameItems } from '../../domain/common/memo';
import { type Refusal, refuse } from '../../domain/common/refusal';
import { HABIT_LIMITS, type Habit, latestSchedule, withSchedule } from '../../domain/habits/habit';
import { withoutHabit } from '../../domain/habits/logs';
import { checkRequired } from '../../domain/text/typedText';
import type { Stamp, State } from '../state';

type HabitForm = Pick<Habit, 'name' | 'icon'> & { id?: string; weekdays: readonly Weekday[] };

function saveHabit(
  state: State,
  form: HabitForm,
  stamp: Stamp,
): State | Refusal<'required' | 'tooLong' | 'noWeekday' | 'gone'> {
  const weekdays = WEEKDAYS.filter((weekday) => form.weekdays.includes(weekday));
  const refusal = checkRequired(form.name, HABIT_LIMITS.name, 'name');
  if (refusal) return refusal;
  if (weekdays.length === 0) return refuse('noWeekday', 'weekdays');

  const details = { name: form.name.trim(), icon: form.icon };
  if (form.id === undefined) {
    const schedules = [{ from: stamp.today, weekdays, paused: false }] as const;
    const habit = {
      id: stamp.id,
      ...details,
      schedules,
      reminderTime: null,
      message: '',
      createdAt: stamp.now,
    };
    return { ...state, habits: [...state.habits, habit] };
  }

  const habit = state.habits.find(({ id }) => id === form.id);
  if (!habit) return refuse('gone');
  const current = latestSchedule(habit);
  const planned = sameItems(current.weekdays, weekdays)
    ? habit
    : withSchedule(habit, { ...current, from: stamp.today, weekdays });
  return { ...state, habits: putById(state.habits, { ...planned, ...details }) };
}

/** The habit's XP stays in the ledger. */
const deleteHabit = (state: State, { id }: { id: string }): State => ({
  ...state,
  habits: state.habits.filter((habit) => habit.id !== id),
  habitLogs: withoutHabit(state.habitLogs, id),
});

export const habitEditorHandlers = {
  'habit/save': saveHabit,
  'habit/delete': deleteHabit,
};
