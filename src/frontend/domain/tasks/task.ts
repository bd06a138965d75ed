import type { Day } from '../calendar/day';
import type { ClockTime } from '../calendar/wallClock';
import type { MonthlyRows } from '../common/byMonth';

export const PRIORITIES = ['low', 'medium', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const COLUMNS = ['todo', 'doing', 'done'] as const;
export type Column = (typeof COLUMNS)[number];

export const REMINDER_LEADS = ['atTime', 'hourBefore', 'dayBefore'] as const;
export type ReminderLead = (typeof REMINDER_LEADS)[number];

export const TASK_LIMITS = { title: 120, notes: 10_000, itemText: 500, items: 200 } as const;

export interface Deadline {
  day: Day;
  time: ClockTime | null;
  reminder: ReminderLead | null;
}

export interface ChecklistItem {
  id: string;
  text: string;
  done: boolean;
}

/** What finishing paid, kept so that reopening takes back exactly that. */
export interface Award {
  xp: number;
  date: Day;
  completedAt: number;
}

export interface Task {
  id: string;
  title: string;
  notes: string;
  priority: Priority;
  deadline: Deadline | null;
  column: Column;
  position: number;
  checklist: readonly ChecklistItem[];
  /** Set exactly while the task is in Done. */
  award: Award | null;
  createdOn: Day;
  /** Typed text that is not accepted yet, under `title`, `notes`, `line` (the add line) or an item's id. */
  unaccepted?: Readonly<Record<string, string>>;
}

/** Split by the month a task was created in, which never changes. */
export type Tasks = MonthlyRows<Task>;

export const blankTask = (id: string, createdOn: Day): Task => ({
  id,
  title: '',
  notes: '',
  priority: 'medium',
  deadline: null,
  column: 'todo',
  position: 0,
  checklist: [],
  award: null,
  createdOn,
});

export const hasTypedContent = (task: Task): boolean =>
  task.title !== '' || task.notes.trim() !== '' || task.checklist.length > 0 || task.unaccepted !== undefined;

/** Blank text clears the entry. */
export function withUnaccepted({ unaccepted = {}, ...task }: Task, key: string, text: string): Task {
  const { [key]: replaced, ...others } = unaccepted;
  const kept = text.trim() === '' ? others : { ...others, [key]: text };
  return Object.keys(kept).length > 0 ? { ...task, unaccepted: kept } : task;
}
