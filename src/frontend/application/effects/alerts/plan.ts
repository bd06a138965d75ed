import { type WallClock, wallMs } from '../../../domain/calendar/wallClock';
import { t } from '../../../i18n';
import type { PlannedAlert } from '../../../services/types/alerts';
import type { State } from '../../state';
import { habitReminders } from './habitReminders';
import { MAX_REMINDERS, type Reminder } from './reminder';
import { taskReminders } from './taskReminders';
import { timerAlerts } from './timerAlerts';

/** Later ones are planned only when the app next runs, so the last that fits asks for that. */
function soonestThatFit(reminders: readonly Reminder[]): Reminder[] {
  const overflows = reminders.length > MAX_REMINDERS;
  return reminders
    .map((reminder) => ({ reminder, order: wallMs(reminder.when) }))
    .sort((a, b) => a.order - b.order)
    .slice(0, MAX_REMINDERS)
    .map(({ reminder }, index) =>
      overflows && index === MAX_REMINDERS - 1
        ? { ...reminder, body: `${reminder.body}\n${t('habits.lastReminder')}` }
        : reminder,
    );
}

/** Every notification that should be pending in this state. */
export function planAlerts(state: State, instantOf: (when: WallClock) => number): PlannedAlert[] {
  const reminders = soonestThatFit([...taskReminders(state), ...habitReminders(state)]).map(
    ({ when, ...alert }): PlannedAlert => ({ ...alert, at: instantOf(when), channel: 'reminders' }),
  );
  return [...timerAlerts(state), ...reminders];
}
