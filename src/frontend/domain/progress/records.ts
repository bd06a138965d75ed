import type { Day } from '../calendar/day';

export const CHALLENGE_TYPES = ['habitDays', 'tasksDone', 'focusMinutes'] as const;
export type ChallengeType = (typeof CHALLENGE_TYPES)[number];

export interface Challenge {
  /** The week's Monday, which also serves as its id. */
  weekStart: Day;
  type: ChallengeType;
  /** A whole number above 0. */
  target: number;
  /** The whole number that the week closed on, or `null` while it runs. At the target or over, it is won. */
  result: number | null;
}

export interface UnlockedAchievement {
  code: string;
  unlockedAt: number;
}

export interface ProgressRecords {
  /** Oldest first, at most one a week. */
  challenges: readonly Challenge[];
  /** In the order they were unlocked, each code once. */
  achievements: readonly UnlockedAchievement[];
  /** The highest lifetime total from reactions that the server has reported, by community account. */
  reactionRespect: Readonly<Record<string, number>>;
}

export const NO_PROGRESS_RECORDS: ProgressRecords = { challenges: [], achievements: [], reactionRespect: {} };
