import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, Row, Text } from '../../../components/common';
import { sundayOf } from '../../../domain/calendar/spans';
import { isWon } from '../../../domain/progress/challenge';
import type { Challenge, ChallengeType } from '../../../domain/progress/records';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { Medal } from '../components/Medal';
import { challengeWords } from '../challengeWords';

const ICONS: Record<ChallengeType, IconName> = {
  habitDays: 'flame',
  tasksDone: 'checkbox',
  focusMinutes: 'timer',
};

export function PastWeekRow({ challenge }: { challenge: Challenge }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const { type, target, weekStart } = challenge;
  const result = challenge.result ?? 0;
  const won = isWon(challenge);
  return (
    <Row
      leading={<Medal icon={ICONS[type]} size={38} share={result / target} />}
      title={challengeWords('aim', challenge)}
      detail={t('progress.challenge.week', {
        first: formats.date(weekStart),
        last: formats.date(sundayOf(weekStart), today),
      })}
      value={
        <View accessible style={styles.outcome}>
          <Text kind="label" color={won ? 'good' : 'muted'}>
            {t(won ? 'progress.challenge.won' : 'progress.challenge.missed')}
          </Text>
          <Text kind="caption" color="muted">
            {t('common.partOf', { part: result, whole: target })}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'flex-end' } });
