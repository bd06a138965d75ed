import type { Challenge } from '../../domain/progress/records';
import { t } from '../../i18n';
import type { Formats } from '../../i18n/formats';

/** "8 of 12". */
export const partOf = (part: number, whole: number, formats: Formats): string =>
  t('common.partOf', { part: formats.number(part), whole: formats.number(whole) });

/** The aim is "Complete 12 tasks", and what a count is out of is " / 12 tasks". */
export const challengeWords = (
  wording: 'aim' | 'outOf',
  { type, target }: Challenge,
  formats: Formats,
): string => t(`progress.challenge.${wording}.${type}`, { count: target, target: formats.number(target) });
