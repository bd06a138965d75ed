import type { LoggedSet, Metric } from '../../domain/body/records';
import { AMOUNT_DECIMALS, type Unit, changeInUnit, fieldText, inUnit, unitOf } from '../../domain/body/units';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { useFormats } from '../../i18n/useFormats';
import { repsInWords, timesReps } from './workoutWords';

/** Body data in the person's units and locale. Values are stored ones, and a weight unless `metric` says otherwise. */
export interface BodyWords {
  unit(metric?: Metric): Unit;
  /** The number alone, for a chart. */
  converted(stored: number, metric?: Metric): number;
  /** Puts the unit after a number that is already converted. */
  withUnit(converted: number, metric?: Metric): string;
  amount(stored: number, metric?: Metric): string;
  /** "−2.3 kg". */
  change(earlier: number, later: number, metric?: Metric): string;
  /** What a field starts with. */
  editable(stored: number | null, metric?: Metric): string;
  /** A total, to the whole unit. */
  lifted(kg: number): string;
  /** "60 kg × 8". */
  set(set: LoggedSet, timed: boolean): string;
}

export function useBodyWords(): BodyWords {
  const formats = useFormats();
  const units = useSelect(({ profile }) => profile.units);
  const unit: BodyWords['unit'] = (metric) => unitOf(metric ?? 'weightKg', units);
  const labelled = (amount: string, metric?: Metric): string =>
    t('body.amount', { amount, unit: unit(metric) });
  const converted: BodyWords['converted'] = (stored, metric) => inUnit(stored, unit(metric));
  const withUnit: BodyWords['withUnit'] = (value, metric) =>
    labelled(formats.number(value, AMOUNT_DECIMALS), metric);
  const amount: BodyWords['amount'] = (stored, metric) => withUnit(converted(stored, metric), metric);

  return {
    unit,
    converted,
    withUnit,
    amount,
    change(earlier, later, metric) {
      const change = changeInUnit(earlier, later, unit(metric));
      return change === 0 ? t('body.noChange') : labelled(formats.signed(change, AMOUNT_DECIMALS), metric);
    },
    editable: (stored, metric) =>
      stored === null ? '' : fieldText(converted(stored, metric), formats.region.marks),
    lifted: (kg) => labelled(formats.number(converted(kg))),
    set: ({ weightKg, reps }, timed) =>
      weightKg > 0 ? timesReps(amount(weightKg), reps, timed) : repsInWords(reps, timed),
  };
}
