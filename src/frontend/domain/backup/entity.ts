import type { z } from 'zod';
import type { Day } from '../calendar/day';
import { type MonthlyRows, allRows, groupByMonth } from '../common/byMonth';
import { BackupFault, placeOf } from './fault';

/** One collection of records as it stands in a backup file. */
export interface Entity<Value> {
  name: string;
  toFile(value: Value): unknown;
  /** Throws a `BackupFault` at the first thing wrong. */
  fromFile(raw: unknown): Value;
}

export function checked<Value>(schema: z.ZodType<Value>, raw: unknown, ...path: PropertyKey[]): Value {
  const outcome = schema.safeParse(raw);
  if (outcome.success) return outcome.data;
  throw new BackupFault('backupBadValue', {
    place: placeOf([...path, ...(outcome.error.issues[0]?.path ?? [])]),
  });
}

export const single = <Value>(name: string, schema: z.ZodType<Value>): Entity<Value> => ({
  name,
  toFile: (value) => value,
  fromFile: (raw) => checked(schema, raw, name),
});

export const idOf = ({ id }: { id: string }): string => id;

/** A list in which no two rows have the same key. */
export const listed = <Row>(
  name: string,
  schema: z.ZodType<Row>,
  keyOf?: (row: Row) => string,
): Entity<readonly Row[]> => ({
  name,
  toFile: (rows) => rows,
  fromFile(raw) {
    if (!Array.isArray(raw)) throw new BackupFault('backupBadValue', { place: name });
    const keys = new Set<string>();
    return raw.map((rawRow, index) => {
      const row = checked(schema, rawRow, name, index);
      if (keyOf && keys.add(keyOf(row)).size <= index)
        throw new BackupFault('backupRepeats', { place: placeOf([name, index]) });
      return row;
    });
  },
});

/** One flat list in the file, and split by month in the app. */
export const monthly = <Row>(
  rows: Entity<readonly Row[]>,
  dayOf: (row: Row) => Day,
): Entity<MonthlyRows<Row>> => ({
  name: rows.name,
  toFile: allRows,
  fromFile: (raw) => groupByMonth(rows.fromFile(raw), dayOf),
});

export const dateOf = ({ date }: { date: Day }): Day => date;
