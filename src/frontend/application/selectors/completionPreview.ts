import { isRefusal } from '../../domain/common/refusal';
import { applyAction } from '../reducer';
import type { State } from '../state';
import { type Rewards, rewardsBetween } from './rewards';

/** Runs the real completion and throws the result away, so the preview cannot disagree with it. */
export function previewCompletion(state: State, id: string): Rewards {
  // An untitled card cannot be completed, but its preview shows what it will earn once it can.
  const titled =
    state.taskDraft?.id === id ? { ...state, taskDraft: { ...state.taskDraft, title: id } } : state;
  const stamp = { now: 0, today: state.today, time: state.time, id };
  const after = applyAction(titled, { type: 'task/move', id, column: 'done' }, stamp);
  return rewardsBetween(state, isRefusal(after) ? state : after);
}
