import { type MonthlyRows, shardsOf } from '../common/byMonth';
import { memoLatest } from '../common/memo';
import { type FocusTotal, focusDigest, totalOf } from './statistics';
import type { FocusSession } from './timer';

interface TaskFocus extends FocusTotal {
  /** Newest first. */
  sessions: readonly FocusSession[];
}

export const focusOnTask = memoLatest((all: MonthlyRows<FocusSession>, taskId: string): TaskFocus => {
  const sessions = shardsOf(all)
    .filter((rows) => focusDigest(rows).taskIds.includes(taskId))
    .flatMap((rows) => rows.filter((session) => session.taskId === taskId))
    .reverse();
  return { ...totalOf(sessions), sessions };
});
