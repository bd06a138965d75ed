import { type Refusal, isRefusal, refuse } from '../common/refusal';
import type { Units } from '../profile/profile';
import { type NumberMarks, type NumberRange, type NumberRefusal, parseScaled } from '../text/typedNumber';
import type { Metric } from './records';

/** What one of each unit is in kilograms or centimetres. */
const STORED_PER = { kg: 1, lb: 0.45359237, cm: 1, in: 2.54 } as const;
export type Unit = keyof typeof STORED_PER;

const UNITS_OF = { metric: { mass: 'kg', length: 'cm' }, imperial: { mass: 'lb', length: 'in' } } as const;

export const AMOUNT_DECIMALS = 2;

/** A pair of the smallest common plates, in kilograms or pounds. */
export const PLATE_STEPS: Record<Units, number> = { metric: 2.5, imperial: 5 };

export const unitOf = (metric: Metric, units: Units): Unit =>
  UNITS_OF[units][metric === 'weightKg' ? 'mass' : 'length'];

/** A value typed in this unit comes back as typed. One converted from the other unit gets one decimal. */
export function inUnit(stored: number, unit: Unit): number {
  const exact = stored / STORED_PER[unit];
  const asTyped = Number(exact.toFixed(AMOUNT_DECIMALS));
  return Math.abs(exact - asTyped) < 1e-9 ? asTyped : Number(exact.toFixed(1));
}

/** Taken between the values as shown, so that the three numbers on a screen agree. */
export const changeInUnit = (earlier: number, later: number, unit: Unit): number =>
  Number((inUnit(later, unit) - inUnit(earlier, unit)).toFixed(AMOUNT_DECIMALS));

/** Ungrouped, so that it reads back as the same number in any locale. */
export const fieldText = (amount: number, marks: NumberMarks): string =>
  String(amount).replace('.', marks.decimal);

export type AmountRefusal = NumberRefusal | Refusal<'unlikelyAmount'>;

interface AmountField {
  field: string;
  unit: Unit;
  /** In stored units. */
  range: NumberRange;
}

/** Reads a weight or a length into kilograms or centimetres. Only the field's own unit may follow it. */
export function readQuantity(
  text: string,
  { field, unit, range }: AmountField,
  marks: NumberMarks,
): number | AmountRefusal {
  const scaled = parseScaled(text.trim().replace(new RegExp(`${unit}s?$`, 'i'), ''), AMOUNT_DECIMALS, marks);
  if (isRefusal(scaled)) return { ...scaled, field };
  const amount = scaled / 10 ** AMOUNT_DECIMALS;
  const min = Math.ceil(range.min / STORED_PER[unit]);
  const max = Math.floor(range.max / STORED_PER[unit]);
  return amount >= min && amount <= max
    ? amount * STORED_PER[unit]
    : refuse('unlikelyAmount', field, { min, max, unit });
}

/** A field's text after a tap on plus or minus. Text that is no number counts as `min`. */
export function steppedText(text: string, step: number, min: number, marks: NumberMarks): string {
  const scale = 10 ** AMOUNT_DECIMALS;
  const scaled = parseScaled(text, AMOUNT_DECIMALS, marks);
  return fieldText(isRefusal(scaled) ? min : Math.max(min, (scaled + step * scale) / scale), marks);
}
