import { acceptAddLine } from '../../domain/tasks/checklist';
import { dueOn } from '../../domain/tasks/deadline';
import {
  type Column,
  type Priority,
  TASK_LIMITS,
  type Task,
  blankTask,
  hasTypedContent,
  withUnaccepted,
} from '../../domain/tasks/task';
import { checkLength } from '../../domain/text/typedText';
import type { Stamp, State } from '../state';
import { type TaskChange, changeTask } from './changeTask';

/** Where a new card was asked for, so that it shows up there. */
export interface TaskOrigin {
  column?: Column;
  priority?: Priority | null;
  dueToday?: boolean;
}

function beginCard(state: State, { column, priority, dueToday }: TaskOrigin, { id, today }: Stamp): State {
  const kept = state.taskDraft;
  const draft = kept && hasTypedContent(kept) ? kept : blankTask(id, today);
  const taskDraft: Task = {
    ...draft,
    column: column === 'doing' ? 'doing' : 'todo',
    priority: priority ?? draft.priority,
    deadline: draft.deadline ?? (dueToday ? dueOn(today) : null),
  };
  return { ...state, taskDraft };
}

interface TypedTitle {
  id: string;
  text: string;
  /** The title when editing began, which stands while the field is empty. */
  original: string;
}

const typeTitle = (state: State, { id, text, original }: TypedTitle): TaskChange =>
  changeTask(state, id, (task) => {
    if (checkLength(text, TASK_LIMITS.title, 'title')) return withUnaccepted(task, 'title', text);
    const canBecomeDraft = task.award === null && (state.taskDraft ?? task).id === id;
    const title = text.trim() || original || (canBecomeDraft ? '' : task.title);
    return withUnaccepted({ ...task, title }, 'title', '');
  });

const typeNotes = (state: State, { id, text }: { id: string; text: string }): TaskChange =>
  changeTask(state, id, (task) =>
    checkLength(text, TASK_LIMITS.notes, 'notes')
      ? withUnaccepted(task, 'notes', text)
      : withUnaccepted({ ...task, notes: text.trim() }, 'notes', ''),
  );

const chooseDetails = (
  state: State,
  { id, details }: { id: string; details: Partial<Pick<Task, 'priority' | 'deadline'>> },
): TaskChange => changeTask(state, id, (task) => ({ ...task, ...details }));

function leaveCard(state: State, { id }: { id: string }, stamp: Stamp): TaskChange {
  const { taskDraft } = state;
  if (taskDraft?.id === id && !hasTypedContent(taskDraft)) return { ...state, taskDraft: null };
  return changeTask(state, id, (task) => acceptAddLine(task, stamp.id));
}

export const taskCardHandlers = {
  'task/begin': beginCard,
  'task/typeTitle': typeTitle,
  'task/typeNotes': typeNotes,
  'task/choose': chooseDetails,
  'task/leave': leaveCard,
};
