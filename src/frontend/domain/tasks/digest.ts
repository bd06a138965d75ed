import { memoByIdentity } from '../common/memo';
import type { Column, Priority, Task } from './task';

interface ColumnDigest extends Record<Priority | 'all', number> {
  /** The position of the highest card. */
  top: number;
}

/** How many of a month's cards each column holds. One that holds none is left out. */
export const taskDigest = memoByIdentity((rows: readonly Task[]): Partial<Record<Column, ColumnDigest>> => {
  const columns: Partial<Record<Column, ColumnDigest>> = {};
  for (const { column, priority, position } of rows) {
    const digest = (columns[column] ??= { all: 0, low: 0, medium: 0, high: 0, top: position });
    digest.all += 1;
    digest[priority] += 1;
    digest.top = Math.min(digest.top, position);
  }
  return columns;
});
