import { ACHIEVEMENTS, type Achievement } from '../../domain/progress/catalogue';
import type { State } from '../state';

export interface AchievementStanding {
  unlockedAt: number | null;
  /** An unlocked one stays at its target, whatever has been undone since. */
  count: number;
}

const unlockTime = ({ achievements }: State, { code }: Achievement): number | null =>
  achievements.find((unlocked) => unlocked.code === code)?.unlockedAt ?? null;

export function achievementStanding(state: State, achievement: Achievement): AchievementStanding {
  const unlockedAt = unlockTime(state, achievement);
  return { unlockedAt, count: unlockedAt === null ? achievement.measure(state) : achievement.target };
}

export const unlockedCount = (state: State, among: readonly Achievement[] = ACHIEVEMENTS): number =>
  among.filter((achievement) => unlockTime(state, achievement) !== null).length;

const NEAREST_SHOWN = 3;

/** The locked achievements that have been begun and are furthest along. */
export const nearestAchievements = (state: State): Achievement[] =>
  ACHIEVEMENTS.map((achievement) => ({
    achievement,
    share: achievementStanding(state, achievement).count / achievement.target,
  }))
    .filter(({ share }) => share > 0 && share < 1)
    .sort((a, b) => b.share - a.share)
    .slice(0, NEAREST_SHOWN)
    .map(({ achievement }) => achievement);
