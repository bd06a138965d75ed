import { type FocusTimer, afterWork, phaseEnd } from '../../../domain/focus/timer';
import { XP_FOR } from '../../../domain/xp/ledger';
import { t } from '../../../i18n';
import type { PlannedAlert } from '../../../services/types/alerts';
import type { State } from '../../state';

function phaseAlert(timer: FocusTimer): PlannedAlert[] {
  const at = phaseEnd(timer);
  if (at === undefined) return [];
  const ended = timer.active?.phase === 'work' ? 'work' : 'break';
  const title = t(`focus.alert.${ended}.title`);
  const body = t(`focus.alert.${ended}.body`, { xp: XP_FOR.focus });
  return [{ id: `focus:${ended}`, at, title, body, channel: 'timer', target: { kind: 'focus' } }];
}

/** The break's end is planned along with the work's, since the app may sleep through both. */
export function timerAlerts({ focusTimer, focusSettings }: State): PlannedAlert[] {
  const end = phaseEnd(focusTimer);
  const isWorking = end !== undefined && focusTimer.active?.phase === 'work';
  const phases = isWorking ? [focusTimer, afterWork(focusTimer, focusSettings, end, true)] : [focusTimer];
  return phases.flatMap(phaseAlert);
}
