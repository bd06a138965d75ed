/** Leaves out what is closed, unless it is among the ids that a record being edited already names. */
export const stillOpen = <Row extends { id: string; closed: boolean }>(
  rows: readonly Row[],
  ...keptIds: (string | undefined)[]
): Row[] => rows.filter(({ id, closed }) => !closed || keptIds.includes(id));

export const tidyName = (name: string): string => name.trim().replace(/\s+/g, ' ');

/** "Eating  out" and "eating out" are one category. */
export const nameKey = (name: string): string => tidyName(name).normalize().toLowerCase();

export const withName = <Row extends { name: string }>(rows: readonly Row[], name: string): Row | undefined =>
  rows.find((row) => nameKey(row.name) === nameKey(name));
