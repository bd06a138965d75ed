import { type Day, addDays, dayOfMonth } from '../../../domain/calendar/day';
import type { ClockTime } from '../../../domain/calendar/wallClock';
import { type Habit, isPaused, isScheduledOn } from '../../../domain/habits/habit';
import { isTicked } from '../../../domain/habits/logs';
import { t } from '../../../i18n';
import type { State } from '../../state';
import { MAX_REMINDERS, type Reminder } from './reminder';

// Far enough for a lone weekly habit to fill the room.
const DAYS_AHEAD = 7 * (MAX_REMINDERS + 2);

/**
 * Whole days of reminders, until there are more than fit. Each has its own date, because a repeating
 * one could not keep quiet on a day that is already ticked.
 */
export function habitReminders({ habits, habitLogs, profile, today, time: now }: State): Reminder[] {
  const ringing = habits.flatMap((habit) =>
    habit.reminderTime && !isPaused(habit) ? { habit, time: habit.reminderTime } : [],
  );
  if (!profile.reminders.habits || ringing.length === 0) return [];
  const nudges = t('habits.nudges', { returnObjects: true });

  const reminderOn = ({ id, name, message, createdAt }: Habit, day: Day, time: ClockTime): Reminder => ({
    id: `habit:${id}:${day}`,
    when: { day, time },
    title: name,
    body: message || (nudges[(createdAt + dayOfMonth(day)) % nudges.length] ?? nudges[0]),
    target: { kind: 'habit', id },
  });

  const reminders: Reminder[] = [];
  for (let ahead = 0; ahead < DAYS_AHEAD && reminders.length <= MAX_REMINDERS; ahead += 1) {
    const day = addDays(today, ahead);
    for (const { habit, time } of ringing) {
      const isOwed = isScheduledOn(habit, day) && !isTicked(habitLogs, habit.id, day);
      if (isOwed && (ahead > 0 || time > now)) reminders.push(reminderOn(habit, day, time));
    }
  }
  return reminders;
}
