import { putRow } from '../../domain/common/byMonth';
import { type Refusal, refuse } from '../../domain/common/refusal';
import { type Column, type Task, blankTask } from '../../domain/tasks/task';
import { XP_FOR, recordXp } from '../../domain/xp/ledger';
import { taskById } from '../selectors/tasks';
import type { Stamp, State } from '../state';
import { type TaskChange, withTaskPlaced, withoutTask } from './changeTask';

interface TaskMove {
  id: string;
  column: Column;
  /** The card to land under, or `null` for the top. Left out, a card already in the column stays put. */
  afterId?: string | null;
}

/** Dragging, the card's switch and Home's tick all end here, so one award stands at a time. */
export function moveTask(
  state: State,
  { id, column, afterId }: TaskMove,
  { now, today }: Stamp,
): TaskChange | Refusal<'titleFirst'> {
  const task = taskById(state, id);
  if (!task) return refuse('gone');
  if (task.column === column && afterId === undefined) return state;
  if (task.title === '') {
    return column === 'done' ? refuse('titleFirst', 'title') : { ...state, taskDraft: { ...task, column } };
  }

  let { award } = task;
  let { xpEvents } = state;
  const source = { sourceType: 'task', sourceId: id } as const;
  if (column === 'done' && !award) {
    award = { xp: XP_FOR.task[task.priority], date: today, completedAt: now };
    xpEvents = recordXp(xpEvents, { ...source, xp: award.xp, date: today, createdAt: now });
  } else if (column !== 'done' && award) {
    xpEvents = recordXp(xpEvents, { ...source, xp: -award.xp, date: award.date, createdAt: now });
    award = null;
  }
  return withTaskPlaced({ ...state, xpEvents }, { ...task, column, award }, afterId ?? null);
}

function duplicateTask(
  state: State,
  { id }: { id: string },
  stamp: Stamp,
): TaskChange | Refusal<'titleFirst'> {
  const task = taskById(state, id);
  if (!task) return refuse('gone');
  if (task.title === '') return refuse('titleFirst', 'title');
  const { title, notes, priority, deadline } = task;
  const checklist = task.checklist.map(({ text }, index) => ({
    id: `${stamp.id}-${index}`,
    text,
    done: false,
  }));
  const copy = { ...blankTask(stamp.id, stamp.today), title, notes, priority, deadline, checklist };
  return withTaskPlaced(state, copy, task.column === 'todo' ? id : null);
}

function discardTask(state: State, { id }: { id: string }): TaskChange {
  const task = taskById(state, id);
  return task ? withoutTask(state, task) : refuse('gone');
}

/** Deleting kept the XP, so Undo pays nothing. */
const restoreTask = (state: State, { task }: { task: Task }): State =>
  task.title === ''
    ? { ...state, taskDraft: task }
    : { ...state, tasks: putRow(state.tasks, task.createdOn, task) };

export const boardHandlers = {
  'task/move': moveTask,
  'task/duplicate': duplicateTask,
  'task/delete': discardTask,
  'task/restore': restoreTask,
};
