export interface UnlockedAchievement {
  code: string;
  unlockedAt: number;
}

export interface ProgressRecords {
  achievements: readonly UnlockedAchievement[];
  /** The highest lifetime total from reactions that the server has reported, by community account. */
  reactionRespect: Readonly<Record<string, number>>;
}

export const NO_PROGRESS_RECORDS: ProgressRecords = { achievements: [], reactionRespect: {} };
