import { allRows, groupByMonth, putRow } from '../common/byMonth';
import { insertAt, removeById } from '../common/lists';
import { cardsPast, columnPage } from './columns';
import type { Task, Tasks } from './task';

// Far above the precision of a double, even in a column of a million cards.
const SMALLEST_GAP = 1e-6;

function renumbered(tasks: Tasks, column: readonly Task[]): Tasks {
  const positions = new Map(column.map(({ id }, index) => [id, index]));
  const rows = allRows(tasks).map((task) => ({ ...task, position: positions.get(task.id) ?? task.position }));
  return groupByMonth(rows, ({ createdOn }) => createdOn);
}

/** Stores the task right after `afterId` in its column, or at the top. */
export function placeTask(tasks: Tasks, task: Task, afterId: string | null): Tasks {
  const others = removeById(cardsPast(tasks, task.column, afterId), task.id);
  const index = others.findIndex(({ id }) => id === afterId) + 1;
  const above = others[index - 1]?.position ?? (others[index]?.position ?? 1) - 2;
  const below = others[index]?.position ?? above + 2;
  const placed = putRow(tasks, task.createdOn, { ...task, position: (above + below) / 2 });
  if (below - above >= SMALLEST_GAP) return placed;
  return renumbered(placed, insertAt(removeById(columnPage(tasks, task.column).cards, task.id), index, task));
}
