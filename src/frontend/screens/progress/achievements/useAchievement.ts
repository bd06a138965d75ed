import { achievementStanding } from '../../../application/selectors/achievements';
import type { Achievement } from '../../../domain/progress/catalogue';
import { useServices } from '../../../hooks/useRuntime';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

export type OpenAchievement = (achievement: Achievement) => void;

interface AchievementView {
  name: string;
  about: string;
  count: number;
  share: number;
  isUnlocked: boolean;
  /** "8 Jan", or "12 of 30" while locked. */
  brief: string;
  /** "Unlocked 8 January", or "Locked, 12 of 30". */
  status: string;
}

export function useAchievement(achievement: Achievement): AchievementView {
  const { clock } = useServices();
  const formats = useFormats();
  const today = useToday();
  const { code, target } = achievement;
  const { count, unlockedAt } = useSelect((state) => achievementStanding(state, achievement));
  const day = unlockedAt === null ? null : clock.wallClockAt(unlockedAt).day;
  const progress = t('common.partOf', { part: count, whole: target });
  return {
    name: t(`achievements.${code}.name`),
    about: t(`achievements.${code}.about`),
    count,
    share: count / target,
    isUnlocked: day !== null,
    brief: day ? formats.date(day, today) : progress,
    status: day
      ? t('progress.achievements.unlockedOn', { day: formats.longDate(day, today) })
      : t('progress.achievements.locked', { progress }),
  };
}
