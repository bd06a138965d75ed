import type { Day } from '../calendar/day';
import { findRow, shardsOf } from '../common/byMonth';
import { memoByIdentity } from '../common/memo';
import { matcherFor, searchable } from '../text/typedText';
import { deadlineOrder } from './deadline';
import type { Column, Priority, Task, Tasks } from './task';

export interface BoardFilter {
  priority: Priority | null;
  query: string;
}

export const NO_FILTER: BoardFilter = { priority: null, query: '' };

const byPosition = (a: Task, b: Task): number => a.position - b.position || (a.id < b.id ? -1 : 1);

const splitByColumn = memoByIdentity((rows: readonly Task[]) => {
  const columns: Record<Column, Task[]> = { todo: [], doing: [], done: [] };
  for (const task of rows) columns[task.column].push(task);
  return columns;
});

const inOrder = memoByIdentity((rows: readonly Task[]): readonly Task[] => [...rows].sort(byPosition));

const searchText = memoByIdentity(({ title, notes, checklist }: Task) =>
  searchable([title, notes, ...checklist.map(({ text }) => text)].join(' ')),
);

interface ColumnPage {
  cards: readonly Task[];
  /** How many cards pass the filter, shown or not. */
  total: number;
}

/** The first cards of a column. A month that starts below the last of them is never merged in. */
export function columnPage(tasks: Tasks, column: Column, filter = NO_FILTER, limit = Infinity): ColumnPage {
  const { priority, query } = filter;
  const matches = matcherFor(query);
  let cards: Task[] = [];
  let total = 0;
  for (const rows of shardsOf(tasks).reverse()) {
    let month = inOrder(splitByColumn(rows)[column]);
    if (priority) month = month.filter((task) => task.priority === priority);
    if (query.trim()) month = month.filter((task) => matches(searchText(task)));
    total += month.length;
    const [first] = month;
    const last = cards[limit - 1];
    if (!first || (last && byPosition(first, last) > 0)) continue;
    cards.push(...month);
    if (cards.length >= limit) cards = cards.sort(byPosition).slice(0, limit);
  }
  return { cards: cards.sort(byPosition), total };
}

const openIn = memoByIdentity((rows: readonly Task[]) => rows.filter(({ column }) => column !== 'done'));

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
