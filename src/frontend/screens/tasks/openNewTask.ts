import type { TaskOrigin } from '../../application/handlers/taskCard';
import type { Store } from '../../application/store';
import { dismissSnack } from '../../components/feedback/snack';
import type { Navigate } from '../../navigation/area';

export function openNewTask(navigation: Navigate, send: Store['send'], origin: TaskOrigin): void {
  // A pending Undo of a deleted draft would replace this one.
  dismissSnack();
  const outcome = send({ type: 'task/begin', ...origin });
  const draft = outcome.refused ? null : outcome.state.taskDraft;
  if (draft) navigation.navigate('TaskCard', { id: draft.id, isNew: true });
}
