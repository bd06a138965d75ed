import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { previewCompletion } from '../../../application/selectors/completionPreview';
import { levelOf, todaysXp } from '../../../application/selectors/rewards';
import { Divider, HeroCard, Icon, type IconName, ProgressBar, Text } from '../../../components/common';
import type { Achievement } from '../../../domain/progress/catalogue';
import { ACHIEVEMENT_REWARD } from '../../../domain/progress/respect';
import type { Award } from '../../../domain/tasks/task';
import { useServices } from '../../../hooks/useRuntime';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space } from '../../../theme';
import { Medal } from './Medal';

interface XpCardProps extends PropsWithChildren {
  xp: number;
  isEarned?: boolean;
  badge?: { icon: IconName; text: string };
  caption: string;
}

function XpCard({ xp, isEarned, badge, caption, children }: XpCardProps): ReactNode {
  const formats = useFormats();
  const { level, into, needed } = useSelect(levelOf);
  return (
    <HeroCard style={styles.card}>
      <View style={[arrange.spread, styles.top]}>
        <Text kind="title" color="gold">
          {t('common.xp', { xp: formats.signed(xp) })}
        </Text>
        <View style={arrange.tightRow}>
          {badge && <Icon name={badge.icon} size={18} color={isEarned ? 'good' : 'gold'} />}
          <Text kind="label" color={badge ? 'text' : 'onHero'}>
            {badge?.text ?? t('progress.level', { level })}
          </Text>
        </View>
      </View>
      <ProgressBar
        key={level}
        thick
        label={t('progress.preview.bar')}
        value={into}
        ghostTo={isEarned ? undefined : into + xp}
        max={needed}
      />
      <Text kind="caption" color="onHero">
        {caption}
      </Text>
      {children}
    </HeroCard>
  );
}

function UnlockLine({ achievement: { code, icon } }: { achievement: Achievement }): ReactNode {
  return (
    <View accessible style={arrange.row}>
      <Medal icon={icon} size={36} />
      <View style={arrange.fill}>
        <Text kind="label">{t('progress.preview.unlocks', { name: t(`achievements.${code}.name`) })}</Text>
        <Text kind="caption" color="onHero">
          {t('progress.preview.unlockShare', ACHIEVEMENT_REWARD)}
        </Text>
      </View>
    </View>
  );
}

/** Exactly what completing the task would do. */
export function XpPreview({ taskId }: { taskId: string }): ReactNode {
  const formats = useFormats();
  const { xp, levelReached, meetsGoal, challengeStep, unlocked } = useSelect((state) =>
    previewCompletion(state, taskId),
  );
  const earnedToday = useSelect(todaysXp);
  const goalWords = meetsGoal
    ? t('progress.preview.meetsGoal')
    : t('progress.preview.towardsGoal', { xp: formats.number(earnedToday + xp) });
  const caption = challengeStep
    ? t('progress.preview.challenge', {
        goal: goalWords,
        step: t('common.partOf', { part: challengeStep.count, whole: challengeStep.target }),
      })
    : goalWords;
  const badge =
    levelReached === null
      ? undefined
      : ({
          icon: 'arrow-up-circle',
          text: t('progress.preview.reachesLevel', { level: levelReached }),
        } as const);
  return (
    <XpCard xp={xp} badge={badge} caption={caption}>
      {unlocked.length > 0 && <Divider />}
      {unlocked.map((achievement) => (
        <UnlockLine key={achievement.code} achievement={achievement} />
      ))}
    </XpCard>
  );
}

export function XpEarned({ award }: { award: Award }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const { time } = useServices().clock.wallClockAt(award.completedAt);
  const caption = t('progress.preview.earnedWhen', {
    day: formats.longDay(award.date, today),
    time: formats.time(time),
  });
  return (
    <XpCard
      xp={award.xp}
      isEarned
      badge={{ icon: 'checkmark-circle', text: t('progress.preview.earned') }}
      caption={caption}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.lg },
  top: { flexWrap: 'wrap', rowGap: 0 },
});
