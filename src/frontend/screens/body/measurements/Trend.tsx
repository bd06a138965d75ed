import { type ReactNode, useState } from 'react';
import { LineChart } from '../../../components/charts';
import { Segments } from '../../../components/common';
import { ChipChoice } from '../../../components/form/ChipChoice';
import { SPANS, type Span, newestEntries, readingsWithin, trendOf } from '../../../domain/body/measurements';
import { METRICS } from '../../../domain/body/records';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { useBodyWords } from '../useBodyWords';
import { TrendHero } from './TrendHero';

export function Trend(): ReactNode {
  const formats = useFormats();
  const words = useBodyWords();
  const today = useToday();
  const measurements = useSelect((state) => state.measurements);
  const [metric, setMetric] = useState(
    () =>
      METRICS.find((each) => newestEntries(measurements).some((entry) => entry[each] !== null)) ?? 'weightKg',
  );
  const [span, setSpan] = useState<Span>('quarter');
  const readings = trendOf(measurements, metric);
  const within = readingsWithin(readings, span, today);
  return (
    <>
      <ChipChoice
        scrolls
        label={t('body.trend.metric')}
        values={METRICS}
        value={metric}
        faceOf={(each) => ({ label: t(`body.metrics.${each}`) })}
        onChange={setMetric}
      />
      <TrendHero metric={metric} span={span} latest={readings.at(-1)} within={within} />
      <Segments
        label={t('body.trend.span')}
        segments={SPANS.map((value) => ({ value, label: t(`body.trend.spans.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      <LineChart
        title={t('body.inUnit', { name: t(`body.metrics.${metric}`), unit: words.unit(metric) })}
        points={within.map(({ day, value }) => ({ day, value: words.converted(value, metric) }))}
        today={today}
        smallestStep={0.5}
        formatValue={(value) => words.withUnit(value, metric)}
        formatTick={(value) => formats.number(value, 1)}
        emptyText={t('body.trend.noneInSpan')}
      />
    </>
  );
}
