import type { ReactNode } from 'react';
import { View } from 'react-native';
import { todaysGoal, todaysXp } from '../../../application/selectors/rewards';
import { Card, ProgressBar, Text } from '../../../components/common';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';

export function GoalTiles(): ReactNode {
  const formats = useFormats();
  const xp = useSelect(todaysXp);
  const goal = useSelect(todaysGoal);
  return (
    <View style={arrange.tiles}>
      <Card style={arrange.fill}>
        <View>
          <Text kind="caption" color="muted">
            {t('progress.dailyGoal')}
          </Text>
          <Text kind="heading">
            {formats.number(xp)}
            <Text kind="caption" color="muted">
              {t('progress.ofGoal', { goal: formats.number(goal) })}
            </Text>
          </Text>
        </View>
        <ProgressBar label={t('progress.dailyGoal')} value={xp} max={goal} />
      </Card>
    </View>
  );
}
