import { goalOn } from '../../domain/profile/profile';
import { type Achievement, rulesOf } from '../../domain/progress/catalogue';
import { challengeOn, challengesWon, countInWeek } from '../../domain/progress/challenge';
import type { Challenge } from '../../domain/progress/records';
import { totalXp, xpOn } from '../../domain/xp/ledger';
import { type LevelProgress, levelAt } from '../../domain/xp/level';
import type { Records, State } from '../state';

export const levelOf = (records: Records): LevelProgress => levelAt(totalXp(records.xpEvents));

export const todaysXp = (state: State): number => xpOn(state.xpEvents, state.today);

export const todaysGoal = (state: State): number => goalOn(state.profile.dailyGoals, state.today);

export type LiveChallenge = Challenge & { count: number };

/** There is none before onboarding. */
export function thisWeeksChallenge(state: State): LiveChallenge | null {
  const challenge = challengeOn(state.challenges, state.today);
  return challenge ? { ...challenge, count: countInWeek(state, challenge) } : null;
}

/** What one action earned. The preview and the celebration both read this. */
export interface Rewards {
  xp: number;
  levelReached: number | null;
  /** The level has never been held before. */
  isHighestLevel: boolean;
  meetsGoal: boolean;
  /** This week's challenge, when it moved closer to a target that it had not reached. */
  challengeStep: LiveChallenge | null;
  /** A week was settled as won, and paid. */
  winsChallenge: boolean;
  unlocked: readonly Achievement[];
}

function challengeStepBetween(before: Records, after: State): LiveChallenge | null {
  const challenge = thisWeeksChallenge(after);
  if (!challenge) return null;
  return countInWeek(before, challenge) < Math.min(challenge.count, challenge.target) ? challenge : null;
}

export function rewardsBetween(before: Records, after: State): Rewards {
  const { level } = levelOf(after);
  const goal = todaysGoal(after);
  return {
    xp: totalXp(after.xpEvents) - totalXp(before.xpEvents),
    levelReached: level > levelOf(before).level ? level : null,
    isHighestLevel: level > before.profile.highestLevel,
    meetsGoal: xpOn(before.xpEvents, after.today) < goal && todaysXp(after) >= goal,
    challengeStep: challengeStepBetween(before, after),
    winsChallenge: challengesWon(after.challenges).length > challengesWon(before.challenges).length,
    unlocked: rulesOf(after.achievements.slice(before.achievements.length)),
  };
}
