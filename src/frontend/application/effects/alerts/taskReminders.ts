import { wallMs } from '../../../domain/calendar/wallClock';
import { openTasks } from '../../../domain/tasks/columns';
import { reminderTime } from '../../../domain/tasks/deadline';
import { t } from '../../../i18n';
import { type State, wallClockOf } from '../../state';
import type { Reminder } from './reminder';

export function taskReminders(state: State): Reminder[] {
  if (!state.profile.reminders.tasks) return [];
  const now = wallMs(wallClockOf(state));
  return openTasks(state.tasks).flatMap(({ id, title, deadline }): Reminder[] => {
    if (!deadline?.reminder) return [];
    const when = reminderTime(deadline, deadline.reminder);
    if (wallMs(when) <= now) return [];
    const due = deadline.time === null && deadline.reminder !== 'dayBefore' ? 'today' : deadline.reminder;
    return [{ id: `task:${id}`, when, title, body: t(`tasks.alert.${due}`), target: { kind: 'task', id } }];
  });
}
