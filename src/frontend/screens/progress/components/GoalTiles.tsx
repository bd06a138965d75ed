import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { thisWeeksChallenge, todaysGoal, todaysXp } from '../../../application/selectors/rewards';
import { Icon, ProgressBar, Text, Touchable, cardLook } from '../../../components/common';
import { useSelectSoon } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space } from '../../../theme';
import { useIsNarrow } from '../../../theme/useRoom';
import { challengeWords } from '../challengeWords';
import { TapArea } from './TapArea';

interface GoalTileProps {
  name: string;
  /** Shown in place of `name`. */
  caption?: string;
  value: number;
  max: number;
  outOf: string;
  opens: 'XpHistory' | 'Achievements';
}

function GoalTile({ name, caption = name, value, max, outOf, opens }: GoalTileProps): ReactNode {
  const navigation = useNavigation();
  const figure = useFormats().number(value);
  const open = (): void => navigation.navigate(opens);
  return (
    <TapArea onPress={open} style={[cardLook.surface, arrange.fill, styles.tile]}>
      <Touchable still label={`${name}, ${figure}${outOf}`} onPress={open} style={styles.words}>
        <View style={arrange.tightRow}>
          <Text kind="caption" color="muted" style={arrange.fill}>
            {caption}
          </Text>
          {value >= max && <Icon name="checkmark-circle" size={16} color="good" />}
        </View>
        <Text kind="heading">
          {figure}
          <Text kind="caption" color="muted">
            {outOf}
          </Text>
        </Text>
      </Touchable>
      <ProgressBar label={name} value={value} max={max} />
    </TapArea>
  );
}

function DailyGoalTile(): ReactNode {
  const formats = useFormats();
  const xp = useSelectSoon(todaysXp);
  const goal = useSelectSoon(todaysGoal);
  const outOf = t('progress.ofGoal', { goal: formats.number(goal) });
  return <GoalTile name={t('progress.dailyGoal')} value={xp} max={goal} outOf={outOf} opens="XpHistory" />;
}

function ChallengeTile(): ReactNode {
  const isNarrow = useIsNarrow();
  const challenge = useSelectSoon(thisWeeksChallenge);
  if (!challenge) return null;
  return (
    <GoalTile
      name={t('progress.challenge.title')}
      caption={isNarrow ? t('progress.challenge.short') : undefined}
      value={challenge.count}
      max={challenge.target}
      outOf={challengeWords('outOf', challenge)}
      opens="Achievements"
    />
  );
}

export function GoalTiles(): ReactNode {
  return (
    <View style={arrange.tiles}>
      <DailyGoalTile />
      <ChallengeTile />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', gap: space.xs, paddingHorizontal: space.lg, paddingVertical: 14 },
  words: { gap: space.xs },
});
