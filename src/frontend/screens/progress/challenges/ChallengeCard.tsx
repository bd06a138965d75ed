import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { thisWeeksChallenge } from '../../../application/selectors/rewards';
import { HeroCard, ProgressBar, Text } from '../../../components/common';
import { daysLeftInWeek } from '../../../domain/progress/challenge';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';
import { Medal } from '../components/Medal';
import { challengeWords } from '../challengeWords';
import { WeekDays } from './WeekDays';

export function ChallengeCard(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const challenge = useSelect(thisWeeksChallenge);
  if (!challenge) return null;
  const { count, target, type, weekStart } = challenge;
  return (
    <HeroCard>
      <View style={arrange.spread}>
        <View style={arrange.fill}>
          <Text kind="caption" color="onHero">
            {`${t('progress.challenge.title')} · ${t('progress.challenge.daysLeft', { count: daysLeftInWeek(today) })}`}
          </Text>
          <Text role="heading" aria-level={2} kind="heading">
            {challengeWords('aim', challenge)}
          </Text>
        </View>
        {count >= target && <Medal icon="trophy" size={44} />}
      </View>
      <View style={[arrange.spread, styles.figures]}>
        <Text kind="figure">
          {formats.number(count)}
          <Text kind="strong" color="onHero" style={styles.outOf}>
            {challengeWords('outOf', challenge)}
          </Text>
        </Text>
        <Text kind="heading" color="gold">
          {t('common.xp', { xp: formats.signed(XP_FOR.challenge) })}
        </Text>
      </View>
      <ProgressBar thick label={t('progress.challenge.title')} value={count} max={target} />
      <WeekDays type={type} weekStart={weekStart} />
      <Text kind="caption" color="onHero">
        {count >= target
          ? t('progress.challenge.reached', { xp: XP_FOR.challenge })
          : t('progress.challenge.open')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
  outOf: { letterSpacing: 0 },
});
