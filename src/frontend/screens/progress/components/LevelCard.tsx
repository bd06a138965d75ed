import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelOf } from '../../../application/selectors/rewards';
import { HeroCard, Icon, Text, Touchable } from '../../../components/common';
import { respectOf } from '../../../domain/progress/respect';
import { useSelectSoon, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, extent } from '../../../theme';
import { useIsNarrow } from '../../../theme/useRoom';
import { LevelBar } from './LevelBar';
import { TapArea } from './TapArea';

export function LevelCard(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const level = useSelectSoon((state) => levelOf(state).level);
  const respect = useSelectSoon(respectOf);
  const isCramped = useIsNarrow() && level >= 10;
  const openHistory = (): void => navigation.navigate('XpHistory');
  return (
    <TapArea onPress={openHistory}>
      <HeroCard>
        <View style={arrange.spread}>
          <View style={arrange.fill}>
            <Text kind="caption" color="onHero">
              {formats.longDay(today, today)}
            </Text>
            <Touchable
              still
              label={t('progress.history.open', { level })}
              onPress={openHistory}
              style={styles.level}
            >
              <Text kind={isCramped ? 'title' : 'figure'} maxFontSizeMultiplier={1.2}>
                {t('progress.level', { level })}
              </Text>
            </Touchable>
          </View>
          <View accessible style={styles.respect}>
            <View style={arrange.tightRow}>
              <Icon name="shield-checkmark" color="accent" />
              <Text kind="heading">{formats.number(respect)}</Text>
            </View>
            <Text kind="caption" color="onHero">
              {t('progress.respect')}
            </Text>
          </View>
        </View>
        <LevelBar />
      </HeroCard>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  level: { minHeight: extent.touch, justifyContent: 'center' },
  respect: { alignItems: 'flex-end' },
});
