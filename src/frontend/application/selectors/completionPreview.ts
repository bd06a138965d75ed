import { sameItems } from '../../domain/common/memo';
import { isRefusal } from '../../domain/common/refusal';
import { REWARD_INPUTS } from '../handlers/progress';
import { applyAction } from '../reducer';
import type { State } from '../state';
import { type Rewards, rewardsBetween } from './rewards';
import { taskById } from './tasks';

/** Runs the real completion and throws the result away, so the preview cannot disagree with it. */
function rehearseCompletion(state: State, id: string): Rewards {
  // An untitled card cannot be completed, but its preview shows what it will earn once it can.
  const titled =
    state.taskDraft?.id === id ? { ...state, taskDraft: { ...state.taskDraft, title: id } } : state;
  const stamp = { now: 0, today: state.today, time: state.time, id };
  const after = applyAction(titled, { type: 'task/move', id, column: 'done' }, stamp);
  return rewardsBetween(state, isRefusal(after) ? state : after);
}

let latest: { inputs: readonly unknown[]; rewards: Rewards } | undefined;

/** Typing on the card changes none of the inputs, so it gets the very same object back. */
export function previewCompletion(state: State, id: string): Rewards {
  const task = taskById(state, id);
  const inputs = [task?.priority, task?.award, ...REWARD_INPUTS.map((key) => state[key])];
  if (!latest || !sameItems(latest.inputs, inputs))
    latest = { inputs, rewards: rehearseCompletion(state, id) };
  return latest.rewards;
}
