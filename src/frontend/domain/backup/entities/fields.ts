import { z } from 'zod';
import { textLength } from '../../../../contract/textLength';
import type { Day } from '../../calendar/day';
import type { Month } from '../../calendar/month';
import type { ClockTime } from '../../calendar/wallClock';
import type { NumberRange } from '../../text/typedNumber';

type Scalar = string | number | boolean | null | undefined;

/** The type with every list read-only and every optional key spelled out, for comparing. */
type Spelled<Value> = Value extends Scalar
  ? Value
  : Value extends readonly (infer Item)[]
    ? readonly Spelled<Item>[]
    : { readonly [Key in keyof Required<Value>]: Spelled<Value[Key]> };

type IsSame<A, B> = [Spelled<A>, Spelled<B>] extends [Spelled<B>, Spelled<A>] ? true : false;

/** Ties a schema to its record both ways: a field or a case that only one of them has is a type error. */
export const schemaOf =
  <Row>() =>
  <Schema extends z.ZodType<Row>>(
    schema: Schema & (IsSame<Row, z.output<Schema>> extends true ? unknown : 'differs from its record'),
  ): z.ZodType<Row> =>
    schema;

// Streaks and contributions walk from a stored day to today, so a day in the year 1 would stall the app.
const YEARS = { first: '1900', afterLast: '3000' };

export const day = z.iso
  .date()
  .refine((text) => text > YEARS.first && text < YEARS.afterLast) as z.ZodType as z.ZodType<Day>;
export const month = z
  .string()
  .refine((text) => day.safeParse(`${text}-01`).success) as z.ZodType as z.ZodType<Month>;
export const time = z.iso.time({ precision: -1 }) as z.ZodType as z.ZodType<ClockTime>;
export const instant = z.number().min(0).max(Date.parse(YEARS.afterLast));

/** Ids also serve as keys of objects. */
export const id = z
  .string()
  .min(1)
  .max(200)
  .refine((text) => !(text in Object.prototype));

export const wholeIn = ({ min, max }: NumberRange): z.ZodInt => z.int().min(min).max(max);
export const wholeFrom = (min: number): z.ZodInt => wholeIn({ min, max: 1e9 });

export const textUpTo = (max: number): z.ZodString =>
  z.string().refine((text) => text.length <= max || textLength(text) <= max);
export const nameUpTo = (max: number): z.ZodString => textUpTo(max).regex(/\S/);

export const areDistinct = (values: readonly unknown[]): boolean => new Set(values).size === values.length;

export const hasUniqueIds = (rows: readonly { id: string }[]): boolean =>
  areDistinct(rows.map((row) => row.id));

export const isOldestFirst = (rows: readonly { from: Day }[]): boolean =>
  rows.every(({ from }, index) => from > (rows[index - 1]?.from ?? ''));
