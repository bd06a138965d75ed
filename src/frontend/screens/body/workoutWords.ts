import type { TemplateItem } from '../../domain/body/records';
import { t } from '../../i18n';

export const inSeconds = (seconds: number): string => t('common.seconds', { seconds });

/** What an exercise is counted in. */
export const countName = (timed: boolean): string => t(timed ? 'body.set.seconds' : 'body.set.reps');

/** "8 reps" or "30 s". */
export const repsInWords = (count: number, timed: boolean): string =>
  timed ? inSeconds(count) : t('body.set.repCount', { count });

/** "60 kg × 8" or "3 × 30 s". */
export const timesReps = (what: string, reps: number, timed: boolean): string =>
  t('body.set.times', { what, reps: timed ? inSeconds(reps) : reps });

/** "3 × 10 · 90 s rest". */
export function planInWords({ sets, reps, restSec, timed }: TemplateItem): string {
  const rest =
    restSec > 0 ? t('body.template.restOf', { time: inSeconds(restSec) }) : t('body.template.noRest');
  return `${timesReps(String(sets), reps, timed)} · ${rest}`;
}
