import type { Rewards } from '../../application/selectors/rewards';
import type { IconName } from '../../components/common';
import { ACHIEVEMENT_REWARD } from '../../domain/progress/respect';
import { XP_FOR } from '../../domain/xp/ledger';
import { t } from '../../i18n';

export interface Cheer {
  icon: IconName;
  title: string;
  body: string;
}

const cheer = (icon: IconName, words: 'level' | 'goal' | 'reached' | 'won' | 'away', figure = 0): Cheer => ({
  icon,
  title: t(`progress.cheer.${words}`, { figure }),
  body: t(`progress.cheer.${words}Body`, { figure }),
});

/** The biggest news comes first. */
export function cheersFor(rewards: Rewards): Cheer[] {
  const { levelReached, isHighestLevel, unlocked, winsChallenge, challengeStep, meetsGoal } = rewards;
  return [
    isHighestLevel && levelReached !== null && cheer('arrow-up', 'level', levelReached),
    ...unlocked.map(({ code, icon }) => ({
      icon,
      title: t('progress.cheer.unlocked', { name: t(`achievements.${code}.name`) }),
      body: t('progress.achievements.reward', ACHIEVEMENT_REWARD),
    })),
    winsChallenge && cheer('trophy', 'won', XP_FOR.challenge),
    challengeStep !== null &&
      challengeStep.count >= challengeStep.target &&
      cheer('trophy', 'reached', XP_FOR.challenge),
    meetsGoal && cheer('flash', 'goal'),
  ].filter((earned) => earned !== false);
}

/** No tap explains XP that arrives with the launch, so it always gets words. */
export function cheersAtLaunch(rewards: Rewards): Cheer[] {
  const cheers = cheersFor(rewards);
  return cheers.length === 0 && rewards.xp > 0 ? [cheer('flash', 'away', rewards.xp)] : cheers;
}
