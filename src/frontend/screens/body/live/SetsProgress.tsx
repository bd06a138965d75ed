import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar, Text } from '../../../components/common';
import { liftedKg, setsDone } from '../../../domain/body/history';
import { setsPlanned } from '../../../domain/body/liveWorkout';
import type { LiveWorkout } from '../../../domain/body/records';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { useBodyWords } from '../useBodyWords';

export function SetsProgress({ live }: { live: LiveWorkout }): ReactNode {
  const words = useBodyWords();
  const done = setsDone(live);
  const count = setsPlanned(live);
  const lifted = liftedKg(live);
  return (
    <View style={arrange.tightStack}>
      <ProgressBar thick label={t('body.live.progress')} value={done} max={count} />
      <View style={arrange.spread}>
        <Text kind="caption" color="onHero">
          {t('body.live.done', { done, count })}
        </Text>
        {lifted > 0 && (
          <Text kind="caption" color="onHero" style={arrange.shrink}>
            {t('body.live.lifted', { weight: words.lifted(lifted) })}
          </Text>
        )}
      </View>
    </View>
  );
}
