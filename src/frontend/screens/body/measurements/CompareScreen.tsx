import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Body, Screen } from '../../../components/layout';
import { pairOf, suggestedPair } from '../../../domain/body/measurements';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { ComparedEntry } from './ComparedEntry';
import { Differences } from './Differences';

export function CompareScreen(): ReactNode {
  const measurements = useSelect((state) => state.measurements);
  const [chosenIds, setChosenIds] = useState<readonly string[]>([]);
  const pair = pairOf(measurements, chosenIds) ?? suggestedPair(measurements);
  return (
    <Screen title={t('body.compare.title')}>
      {pair && (
        <Body>
          <View style={arrange.tiles}>
            <ComparedEntry pair={pair} side="earlier" onChoose={setChosenIds} />
            <ComparedEntry pair={pair} side="later" onChoose={setChosenIds} />
          </View>
          <Differences {...pair} />
        </Body>
      )}
    </Screen>
  );
}
