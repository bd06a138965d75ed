export const findById = <Row extends { id: string }>(
  rows: readonly Row[],
  id: string | null | undefined,
): Row | undefined => rows.find((row) => row.id === id);

export const removeById = <Row extends { id: string }>(rows: readonly Row[], id: string): Row[] =>
  rows.filter((row) => row.id !== id);

/** Replaces the row with the same id, or adds it at the end. */
export const putById = <Row extends { id: string }>(rows: readonly Row[], row: Row): Row[] =>
  rows.some(({ id }) => id === row.id)
    ? rows.map((each) => (each.id === row.id ? row : each))
    : [...rows, row];

export const insertAt = <Row>(rows: readonly Row[], index: number, ...added: Row[]): Row[] => [
  ...rows.slice(0, index),
  ...added,
  ...rows.slice(index),
];

export function moveWithin<Row>(rows: readonly Row[], from: number, to: number): Row[] {
  const others = rows.filter((_, index) => index !== from);
  return insertAt(others, Math.max(0, to), ...rows.slice(from, from + 1));
}

export const sumOf = <Row>(rows: readonly Row[], figure: (row: Row) => number): number =>
  rows.reduce((sum, row) => sum + figure(row), 0);

export const toggled = <Value>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];
