import { ACHIEVEMENTS, ACHIEVEMENT_GROUPS, type Achievement, rulesOf } from '../../domain/progress/catalogue';
import type { State } from '../state';

interface AchievementStanding {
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

/** Newest first. */
export const latestAchievements = ({ achievements }: State): Achievement[] => rulesOf(achievements).reverse();

const NEAREST_SHOWN = 3;

/** The locked achievements that are furthest along, no two from one group. */
export function nearestAchievements(state: State): Achievement[] {
  const shareOf = (achievement: Achievement): number =>
    achievementStanding(state, achievement).count / achievement.target;
  const furthest = (among: readonly Achievement[], count: number): Achievement[] =>
    among
      .filter((achievement) => shareOf(achievement) > 0 && shareOf(achievement) < 1)
      .sort((a, b) => shareOf(b) - shareOf(a))
      .slice(0, count);
  return furthest(
    ACHIEVEMENT_GROUPS.flatMap(({ rules }) => furthest(rules, 1)),
    NEAREST_SHOWN,
  );
}
