export interface LevelProgress {
  level: number;
  /** XP earned since this level began. */
  into: number;
  /** XP from this level's start to the next. */
  needed: number;
}

/** Each level costs 100 XP more than the last, so level 3 starts at 100 + 200. */
const levelStart = (level: number): number => 50 * level * (level - 1);

export function levelAt(totalXp: number): LevelProgress {
  const xp = Math.max(0, totalXp);
  const level = Math.floor((5 + Math.sqrt(25 + 2 * xp)) / 10);
  return { level, into: xp - levelStart(level), needed: 100 * level };
}
