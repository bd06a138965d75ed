import { findRow } from '../../domain/common/byMonth';
import type { Task } from '../../domain/tasks/task';
import type { State } from '../state';

export const taskById = (state: State, id: string | null): Task | undefined => {
  if (id === null) return undefined;
  return state.taskDraft?.id === id ? state.taskDraft : findRow(state.tasks, id);
};
