import type { Refusal } from '../../domain/common/refusal';
import { DAILY_GOAL_RANGE, type Profile, withGoalFrom } from '../../domain/profile/profile';
import { checkRange } from '../../domain/text/typedNumber';
import { levelOf } from '../selectors/rewards';
import type { Stamp, State } from '../state';

const withProfile = (state: State, changes: Partial<Profile>): State => ({
  ...state,
  profile: { ...state.profile, ...changes },
});

const setDailyGoal = (
  state: State,
  { xp }: { xp: number },
  { today }: Stamp,
): State | Refusal<'outOfRange'> =>
  checkRange(xp, DAILY_GOAL_RANGE, 'dailyGoal') ??
  withProfile(state, { dailyGoals: withGoalFrom(state.profile.dailyGoals, today, xp) });

type FirstChoices = Pick<Profile, 'focusAreas' | 'currency' | 'units'> & { dailyGoal: number };

function finishOnboarding(
  state: State,
  { focusAreas, currency, units, dailyGoal }: FirstChoices,
  stamp: Stamp,
): State | Refusal<'outOfRange'> {
  const created = withProfile(state, { id: stamp.id, createdAt: stamp.now, focusAreas, currency, units });
  return setDailyGoal(created, { xp: dailyGoal }, stamp);
}

const setPreferences = (
  state: State,
  { changes }: { changes: Partial<Pick<Profile, 'focusAreas' | 'units' | 'reminders'>> },
): State => withProfile(state, changes);

/** A level can be lost and won again, but it is celebrated only when this mark rises. */
export function markHighestLevel(state: State): State {
  const { level } = levelOf(state);
  return level > state.profile.highestLevel ? withProfile(state, { highestLevel: level }) : state;
}

export const profileHandlers = {
  'profile/onboard': finishOnboarding,
  'profile/setDailyGoal': setDailyGoal,
  'profile/setPreferences': setPreferences,
};
