import { type Refusal, isRefusal } from '../common/refusal';
import type { Units } from '../profile/profile';
import { type NumberMarks, checkRange, parseScaled } from '../text/typedNumber';
import { BODY_RANGES, type LoggedSet } from './records';
import { type AmountRefusal, readQuantity, unitOf } from './units';

/** A field that was not touched is left out. */
export interface TypedSet {
  typed: Partial<Record<keyof LoggedSet, string>>;
  marks: NumberMarks;
}

export type SetRefusal = AmountRefusal | Refusal<'outOfRange'>;

/** Lays what was typed over the set that was shown. A blank weight is body weight alone. */
export function readSet(shown: LoggedSet, { typed, marks }: TypedSet, units: Units): LoggedSet | SetRefusal {
  const load = { field: 'weightKg', unit: unitOf('weightKg', units), range: BODY_RANGES.loadKg };
  const weightKg =
    typed.weightKg === undefined ? shown.weightKg : readQuantity(typed.weightKg.trim() || '0', load, marks);
  if (isRefusal(weightKg)) return weightKg;
  const reps = typed.reps === undefined ? shown.reps : parseScaled(typed.reps, 0, marks);
  if (isRefusal(reps)) return { ...reps, field: 'reps' };
  return checkRange(reps, BODY_RANGES.reps, 'reps') ?? { reps, weightKg };
}
