import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelOf } from '../../../application/selectors/rewards';
import { HeroCard, Icon, ProgressBar, Text } from '../../../components/common';
import { respectOf } from '../../../domain/progress/respect';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';

export function LevelCard(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const { level, into, needed } = useSelect(levelOf);
  const respect = useSelect(respectOf);
  return (
    <HeroCard>
      <View style={arrange.spread}>
        <View style={arrange.fill}>
          <Text kind="caption" color="onHero">
            {formats.longDay(today, today)}
          </Text>
          <Text kind="figure" maxFontSizeMultiplier={1.2}>
            {t('progress.level', { level })}
          </Text>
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
      <ProgressBar thick label={t('progress.levelBar')} value={into} max={needed} />
      <View style={arrange.spread}>
        <Text kind="caption" color="onHero">
          {t('progress.intoLevel', { into: formats.number(into), needed: formats.number(needed) })}
        </Text>
        <Text kind="caption" color="onHero" style={arrange.shrink}>
          {t('progress.toNextLevel', { xp: formats.number(needed - into), level: level + 1 })}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ respect: { alignItems: 'flex-end' } });
