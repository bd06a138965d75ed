import { goalOn } from '../../domain/profile/profile';
import { totalXp, xpOn } from '../../domain/xp/ledger';
import { type LevelProgress, levelAt } from '../../domain/xp/level';
import type { State } from '../state';

export const levelOf = (state: State): LevelProgress => levelAt(totalXp(state.xpEvents));

export const todaysXp = (state: State): number => xpOn(state.xpEvents, state.today);

export const todaysGoal = (state: State): number => goalOn(state.profile.dailyGoals, state.today);

/** What one action earned. The preview and the celebration both read this. */
export interface Rewards {
  xp: number;
  levelReached: number | null;
  meetsGoal: boolean;
}

export function rewardsBetween(before: State, after: State): Rewards {
  const { level } = levelOf(after);
  const goal = todaysGoal(after);
  return {
    xp: totalXp(after.xpEvents) - totalXp(before.xpEvents),
    levelReached: level > levelOf(before).level ? level : null,
    meetsGoal: xpOn(before.xpEvents, after.today) < goal && todaysXp(after) >= goal,
  };
}
