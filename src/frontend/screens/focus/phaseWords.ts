import type { ActivePhase } from '../../domain/focus/timer';
import { t } from '../../i18n';

/** "Work", "Short break" or "Work · paused". A timer that is waiting shows the work to come. */
export function phaseWords(active: ActivePhase | null): string {
  const phase = t(`focus.phase.${active?.phase ?? 'work'}`);
  return active?.countdown.status === 'paused' ? t('focus.paused', { phase }) : phase;
}
