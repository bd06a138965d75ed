import { type Day, daysBetween } from '../../domain/calendar/day';
import { removeRows } from '../../domain/common/byMonth';
import { putById } from '../../domain/common/lists';
import { type Refusal, refuse } from '../../domain/common/refusal';
import { EDITABLE_DAYS, begunBy } from '../../domain/habits/habit';
import { isTicked, withTick } from '../../domain/habits/logs';
import { XP_FOR, recordXp } from '../../domain/xp/ledger';
import type { Stamp, State } from '../state';

function tickHabit(
  state: State,
  { id, day, done }: { id: string; day: Day; done: boolean },
  { now, today }: Stamp,
): State | Refusal<'gone' | 'dayLocked' | 'dayAhead'> {
  const habit = state.habits.find((each) => each.id === id);
  if (!habit) return refuse('gone');
  if (day > today) return refuse('dayAhead');
  if (daysBetween(day, today) >= EDITABLE_DAYS)
    return refuse('dayLocked', undefined, { days: EDITABLE_DAYS });
  if (isTicked(state.habitLogs, id, day) === done) return state;

  const begun = begunBy(habit, day);
  return {
    ...state,
    habits: begun === habit ? state.habits : putById(state.habits, begun),
    habitLogs: withTick(state.habitLogs, id, day, done),
    xpEvents: done
      ? recordXp(state.xpEvents, {
          sourceType: 'habit',
          sourceId: id,
          xp: XP_FOR.habit,
          date: day,
          createdAt: now,
        })
      : removeRows(state.xpEvents, day, (event) => event.sourceId === id && event.date === day),
  };
}

export const habitHandlers = {
  'habit/tick': tickHabit,
};
