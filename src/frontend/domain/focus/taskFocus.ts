import { type MonthlyRows, shardsOf } from '../common/byMonth';
import { sumOf } from '../common/lists';
import { memoLatest } from '../common/memo';
import type { FocusSession } from './timer';

export interface TaskFocus {
  seconds: number;
  completedCount: number;
  /** Newest first. */
  sessions: readonly FocusSession[];
}

export const focusOnTask = memoLatest((all: MonthlyRows<FocusSession>, taskId: string): TaskFocus => {
  const sessions = shardsOf(all)
    .flatMap((rows) => rows.filter((session) => session.taskId === taskId))
    .reverse();
  return {
    seconds: sumOf(sessions, ({ actualSec }) => actualSec),
    completedCount: sessions.filter(({ completed }) => completed).length,
    sessions,
  };
});
