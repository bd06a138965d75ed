import type { Day } from '../calendar/day';
import { findRow, shardsOf } from '../common/byMonth';
import { findById } from '../common/lists';
import { memoByIdentity } from '../common/memo';
import { rowSearch } from '../text/rowSearch';
import { deadlineOrder } from './deadline';
import { taskDigest } from './digest';
import type { Column, Priority, Task, Tasks } from './task';

export interface BoardFilter {
  priority: Priority | null;
  query: string;
}

export const NO_FILTER: BoardFilter = { priority: null, query: '' };

const byPosition = (a: Task, b: Task): number => a.position - b.position || (a.id < b.id ? -1 : 1);

const search = rowSearch(({ title, notes, checklist }: Task) => [
  title,
  notes,
  ...checklist.map(({ text }) => text),
]);

/** Each month's matches, newest month first. */
export function* searchTasks(tasks: Tasks, query: string): Generator<readonly Task[]> {
  for (const rows of shardsOf(tasks).reverse()) yield search(rows, query);
}

interface ColumnPage {
  cards: readonly Task[];
  /** How many cards pass the filter, shown or not. */
  total: number;
}

/** The first cards of a column. A month that starts below the last of them is not read. */
export function columnPage(tasks: Tasks, column: Column, filter = NO_FILTER, limit = Infinity): ColumnPage {
  const { priority, query } = filter;
  let cards: Task[] = [];
  let total = 0;
  for (const rows of searchTasks(tasks, query)) {
    const digest = taskDigest(rows)[column];
    const count = digest?.[priority ?? 'all'];
    if (!count) continue;
    total += count;
    if (digest.top > (cards[limit - 1]?.position ?? Infinity)) continue;
    cards.push(...rows.filter((task) => task.column === column && (!priority || task.priority === priority)));
    if (cards.length >= limit) cards = cards.sort(byPosition).slice(0, limit);
  }
  return { cards: cards.sort(byPosition), total };
}

/** A column from its top to at least two cards past this one, or past the top when there is none. */
export function cardsPast(
  tasks: Tasks,
  column: Column,
  id: string | null,
  filter = NO_FILTER,
): readonly Task[] {
  for (let limit = 16; ; limit *= 4) {
    const { cards, total } = columnPage(tasks, column, filter, limit);
    if (id === null || limit >= total || findById(cards.slice(0, -2), id)) return cards;
  }
}

const openIn = memoByIdentity((rows: readonly Task[]) =>
  taskDigest(rows).done?.all === rows.length ? [] : rows.filter(({ column }) => column !== 'done'),
);

export const openTasks = memoByIdentity((tasks: Tasks): readonly Task[] =>
  shardsOf(tasks).flatMap(openIn).sort(byPosition),
);

/** Open tasks that are late or due on the day, earliest deadline first. `keptIds` count even when done that day. */
export function tasksDueBy(tasks: Tasks, day: Day, keptIds: readonly string[] = []): Task[] {
  return [...new Set([...openTasks(tasks), ...keptIds.flatMap((id) => findRow(tasks, id) ?? [])])]
    .flatMap((task) =>
      task.deadline && task.deadline.day <= day && (task.award?.date ?? day) === day
        ? { task, order: [deadlineOrder(task.deadline), task.createdOn, task.title, task.id].join() }
        : [],
    )
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
    .map(({ task }) => task);
}
