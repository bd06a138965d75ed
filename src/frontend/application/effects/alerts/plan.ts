import { type WallClock, wallMs } from '../../../domain/calendar/wallClock';
import type { PlannedAlert } from '../../../services/types/alerts';
import type { State } from '../../state';
import { MAX_REMINDERS } from './reminder';
import { taskReminders } from './taskReminders';
import { timerAlerts } from './timerAlerts';

/** Every notification that should be pending in this state. */
export function planAlerts(state: State, instantOf: (when: WallClock) => number): PlannedAlert[] {
  const reminders = taskReminders(state)
    .sort((a, b) => wallMs(a.when) - wallMs(b.when))
    .slice(0, MAX_REMINDERS)
    .map(({ when, ...alert }): PlannedAlert => ({ ...alert, at: instantOf(when), channel: 'reminders' }));
  return [...timerAlerts(state), ...reminders];
}
