import type { WallClock } from '../../../domain/calendar/wallClock';
import type { PlannedAlert } from '../../../services/types/alerts';

/** An alert set by the wall clock, so that it follows the person into another time zone. */
export type Reminder = Pick<PlannedAlert, 'id' | 'title' | 'body' | 'target'> & { when: WallClock };

/** iOS keeps 64 pending notifications. The rest of that room is the timer's. */
export const MAX_REMINDERS = 60;
