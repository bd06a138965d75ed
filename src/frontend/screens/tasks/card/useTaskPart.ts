import { taskById } from '../../../application/selectors/tasks';
import { type Task, blankTask } from '../../../domain/tasks/task';
import { useSelect } from '../../../hooks/useSelect';

/** Lets a field follow its own text, so that a keystroke redraws nothing else on the card. */
export const useTaskPart = <Part>(id: string, pick: (task: Task) => Part): Part =>
  useSelect((state) => pick(taskById(state, id) ?? blankTask(id, state.today)));
