import { METRICS, type Measurement } from '../../../domain/body/records';
import { t } from '../../../i18n';
import type { BodyWords } from '../useBodyWords';

/** "Waist 88 cm · Arm 36 cm", which breaks only between values. */
export const valuesInWords = (entry: Measurement, words: BodyWords): string =>
  METRICS.flatMap((metric) => {
    const value = entry[metric];
    return value === null ? [] : `${t(`body.metrics.${metric}`)}\u00a0${words.amount(value, metric)}`;
  }).join(' · ');
