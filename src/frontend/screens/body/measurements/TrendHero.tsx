import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, Text } from '../../../components/common';
import type { Reading, Span } from '../../../domain/body/measurements';
import type { Metric, MuscleGroup } from '../../../domain/body/records';
import { AMOUNT_DECIMALS } from '../../../domain/body/units';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space } from '../../../theme';
import { HeroFacts } from '../components/HeroFacts';
import { MuscleMap } from '../components/MuscleMap';
import { useBodyWords } from '../useBodyWords';

const MEASURED_AT: Record<Metric, MuscleGroup> = {
  weightKg: 'fullBody',
  waistCm: 'core',
  chestCm: 'chest',
  hipsCm: 'glutes',
  armCm: 'biceps',
  thighCm: 'quads',
};

interface TrendHeroProps {
  metric: Metric;
  span: Span;
  latest: Reading | undefined;
  within: readonly Reading[];
}

export function TrendHero({ metric, span, latest, within }: TrendHeroProps): ReactNode {
  const formats = useFormats();
  const words = useBodyWords();
  const today = useToday();
  const name = t(`body.metrics.${metric}`);
  const values = within.map(({ value }) => value);
  const [first] = within;
  return (
    <HeroCard>
      <View style={arrange.spread}>
        <View accessible style={arrange.fill}>
          <Text kind="caption" color="onHero">
            {latest ? `${name} · ${formats.nearDay(latest.day, today)}` : name}
          </Text>
          {latest ? (
            <View style={styles.figure}>
              <Text kind="figure" maxFontSizeMultiplier={1.1}>
                {formats.number(words.converted(latest.value, metric), AMOUNT_DECIMALS)}
              </Text>
              <Text kind="heading" color="onHero">
                {words.unit(metric)}
              </Text>
            </View>
          ) : (
            <Text kind="heading">{t('body.trend.never')}</Text>
          )}
        </View>
        <MuscleMap group={MEASURED_AT[metric]} height={76} />
      </View>
      {latest && first && first !== latest && (
        <HeroFacts
          facts={[
            { label: t(`body.trend.over.${span}`), value: words.change(first.value, latest.value, metric) },
            { label: t('body.trend.lowest'), value: words.amount(Math.min(...values), metric) },
            { label: t('body.trend.highest'), value: words.amount(Math.max(...values), metric) },
          ]}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
