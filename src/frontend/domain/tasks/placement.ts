import { allRows, groupByMonth, putRow } from '../common/byMonth';
import { insertAt } from '../common/lists';
import { NO_FILTER, columnPage } from './columns';
import type { Task, Tasks } from './task';

// Far above the precision of a double, even in a column of a million cards.
const SMALLEST_GAP = 1e-6;
const FIRST_LOOK = 64;

/** The task's column without it, from the top to at least one card past `afterId`. */
function cardsThrough(tasks: Tasks, task: Task, afterId: string | null, limit: number): Task[] {
  const { cards, total } = columnPage(tasks, task.column, NO_FILTER, limit);
  const others = cards.filter(({ id }) => id !== task.id);
  const reached = afterId === null || others.slice(0, -1).some(({ id }) => id === afterId);
  return reached || limit >= total ? others : cardsThrough(tasks, task, afterId, Infinity);
}

function renumbered(tasks: Tasks, column: readonly Task[]): Tasks {
  const positions = new Map(column.map(({ id }, index) => [id, index]));
  const rows = allRows(tasks).map((task) => ({ ...task, position: positions.get(task.id) ?? task.position }));
  return groupByMonth(rows, ({ createdOn }) => createdOn);
}

/** Stores the task right after `afterId` in its column, or at the top. */
export function placeTask(tasks: Tasks, task: Task, afterId: string | null): Tasks {
  const others = cardsThrough(tasks, task, afterId, FIRST_LOOK);
  const index = others.findIndex(({ id }) => id === afterId) + 1;
  const above = others[index - 1]?.position ?? (others[index]?.position ?? 1) - 2;
  const below = others[index]?.position ?? above + 2;
  const placed = putRow(tasks, task.createdOn, { ...task, position: (above + below) / 2 });
  if (below - above >= SMALLEST_GAP) return placed;
  return renumbered(placed, insertAt(cardsThrough(tasks, task, null, Infinity), index, task));
}
