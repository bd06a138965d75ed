import { MS_IN_MINUTE } from '../../../domain/calendar/wallClock';
import type { PlannedAlert } from '../../../services/types/alerts';
import type { Clock } from '../../../services/types/system';
import type { State } from '../../state';
import { planAlerts } from './plan';

// Without exact alarms Android may deliver this late.
const LONGEST_DELAY_MS = 60 * MS_IN_MINUTE;

const sameAlert = (a: PlannedAlert, b: PlannedAlert): boolean =>
  a.id === b.id && a.at === b.at && a.title === b.title && a.body === b.body;

/**
 * What turns the pending notifications into the planned ones. One that is due and not yet delivered
 * is left to ring, unless its habit or task has been dealt with in the meantime.
 */
export function alertChanges(
  state: State,
  pending: readonly PlannedAlert[],
  clock: Clock,
): { stale: PlannedAlert[]; missing: PlannedAlert[] } {
  const now = clock.now();
  const delayed = pending.filter(({ at }) => at <= now && now - at <= LONGEST_DELAY_MS);
  const { day, time } = clock.wallClockAt(Math.min(now, ...delayed.map(({ at }) => at - 1)));
  const plan = planAlerts({ ...state, today: day, time }, clock.instantOf);
  const kept = [...plan, ...delayed.filter(({ channel }) => channel === 'timer')];
  return {
    stale: pending.filter((alert) => !kept.some((each) => sameAlert(each, alert))),
    missing: plan.filter((alert) => alert.at > now && !pending.some((each) => sameAlert(each, alert))),
  };
}
