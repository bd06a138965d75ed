import { sameItems } from '../domain/common/memo';
import { isRefusal } from '../domain/common/refusal';
import { type Action, type ActionRefusal, handlers } from './actions';
import { runContributions } from './handlers/finance/contributions';
import { settleTimer } from './handlers/focus';
import { markHighestLevel } from './handlers/profile';
import { REWARD_INPUTS, openChallenge, settleChallenges, unlockAchievements } from './handlers/progress';
import type { Stamp, State } from './state';

/** Returns the same state when it has nothing to do, and finds that out cheaply: steps run on every action. */
type Step = (state: State, stamp: Stamp) => State;

const followClock: Step = (state, { today, time }) =>
  state.today === today && state.time === time ? state : { ...state, today, time };

/** What the passing of time brings about. */
const TIME_STEPS: readonly Step[] = [followClock, settleTimer, runContributions];

/** What any change may have earned. */
const REWARD_STEPS: readonly Step[] = [settleChallenges, openChallenge, unlockAchievements, markHighestLevel];

const runSteps = (steps: readonly Step[], state: State, stamp: Stamp): State =>
  steps.reduce((current, step) => step(current, stamp), state);

let inputsThatEarnNothing: readonly unknown[] = [];

/** Most actions, and every keystroke, leave the inputs as they were, so the steps need not run. */
const payRewards: Step = (state, stamp) => {
  const inputs = REWARD_INPUTS.map((key) => state[key]);
  if (sameItems(inputs, inputsThatEarnNothing)) return state;
  const paid = runSteps(REWARD_STEPS, state, stamp);
  if (paid === state) inputsThatEarnNothing = inputs;
  return paid;
};

/** Running it twice changes nothing. */
export const catchUp: Step = (state, stamp) => payRewards(runSteps(TIME_STEPS, state, stamp), stamp);

/** The action and its rewards, on a state that is already caught up. */
export function applyAction(state: State, action: Action, stamp: Stamp): State | ActionRefusal {
  const handler = handlers[action.type] as (
    state: State,
    action: Action,
    stamp: Stamp,
  ) => State | ActionRefusal;
  const next = handler(state, action, stamp);
  return isRefusal(next) || next === state ? next : payRewards(next, stamp);
}

export const reduce = (state: State, action: Action, stamp: Stamp): State | ActionRefusal =>
  applyAction(catchUp(state, stamp), action, stamp);
