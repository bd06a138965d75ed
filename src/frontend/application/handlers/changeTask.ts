import { putRow, removeRows } from '../../domain/common/byMonth';
import { type Refusal, refuse } from '../../domain/common/refusal';
import { placeTask } from '../../domain/tasks/placement';
import type { Task } from '../../domain/tasks/task';
import { taskById } from '../selectors/tasks';
import type { State } from '../state';

export type TaskChange = State | Refusal<'gone'>;

export function withoutTask(state: State, task: Task): State {
  if (state.taskDraft?.id === task.id) return { ...state, taskDraft: null };
  const { focusTimer } = state;
  return {
    ...state,
    tasks: removeRows(state.tasks, task.createdOn, ({ id }) => id === task.id),
    focusTimer: focusTimer.taskId === task.id ? { ...focusTimer, taskId: null } : focusTimer,
  };
}

export const withTaskPlaced = (state: State, task: Task, afterId: string | null): State => ({
  ...state,
  taskDraft: state.taskDraft?.id === task.id ? null : state.taskDraft,
  tasks: placeTask(state.tasks, task, afterId),
});

/** A card joins the board with its first title, and is the draft while it has none. */
export function changeTask(state: State, id: string, change: (task: Task) => Task): TaskChange {
  const before = taskById(state, id);
  if (!before) return refuse('gone');
  const task = change(before);
  if (task === before) return state;
  if (task.title === '') return { ...withoutTask(state, task), taskDraft: task };
  if (before === state.taskDraft) return withTaskPlaced(state, task, null);
  return { ...state, tasks: putRow(state.tasks, task.createdOn, task) };
}
