import type { Day } from './day';

export type DayLine<Row> = { key: string } & (
  { kind: 'day'; day: Day } | { kind: 'row'; row: Row; first: boolean; last: boolean }
);

/** Puts a line for each day above its rows. Keys count from a day's oldest row, so a new one moves none. */
export function underDays<Row extends { date: Day }>(newestFirst: readonly Row[]): DayLine<Row>[] {
  const days: Record<Day, Row[]> = {};
  for (const row of newestFirst) (days[row.date] ??= []).push(row);
  return (Object.entries(days) as [Day, Row[]][]).flatMap(([day, rows]): DayLine<Row>[] => [
    { key: day, kind: 'day', day },
    ...rows.map((row, index) => {
      const place = { first: index === 0, last: index === rows.length - 1 };
      return { key: `${day}/${rows.length - index}`, kind: 'row', row, ...place } as const;
    }),
  ]);
}
