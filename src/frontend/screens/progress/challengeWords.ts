import type { Challenge } from '../../domain/progress/records';
import { t } from '../../i18n';

/** The aim is "Complete 12 tasks", and what a count is out of is " / 12 tasks". */
export const challengeWords = (wording: 'aim' | 'outOf', { type, target }: Challenge): string =>
  t(`progress.challenge.${wording}.${type}`, { count: target });
