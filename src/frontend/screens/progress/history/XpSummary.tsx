import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BarChart } from '../../../components/charts';
import { Figures, HeroCard, Segments, Text } from '../../../components/common';
import { weekdayOf } from '../../../domain/calendar/day';
import { recentXp } from '../../../domain/xp/history';
import { totalXp } from '../../../domain/xp/ledger';
import { levelAt } from '../../../domain/xp/level';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';
import { LevelBar } from '../components/LevelBar';
import { XpSources } from './XpSources';

const PERIODS = [7, 14, 30] as const;
const LONGEST_AT_FIGURE_SIZE = 9;

function TotalCard({ total }: { total: number }): ReactNode {
  const figure = t('common.xp', { xp: useFormats().number(total) });
  return (
    <HeroCard>
      <View accessible>
        <Text kind="caption" color="onHero">
          {t('progress.history.total', { level: levelAt(total).level })}
        </Text>
        <Text kind={figure.length > LONGEST_AT_FIGURE_SIZE ? 'title' : 'figure'} maxFontSizeMultiplier={1.2}>
          {figure}
        </Text>
      </View>
      <LevelBar />
    </HeroCard>
  );
}

export function XpSummary(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const ledger = useSelect(({ xpEvents }) => xpEvents);
  const goals = useSelect(({ profile }) => profile.dailyGoals);
  const [period, setPeriod] = useState<number>(PERIODS[1]);
  const { days, total, best, goalDays, sources } = recentXp(ledger, goals, today, period);
  return (
    <View style={arrange.stack}>
      <TotalCard total={totalXp(ledger)} />
      <Segments
        equalWidths
        label={t('progress.history.period')}
        segments={PERIODS.map((count) => ({ value: count, label: t('progress.history.days', { count }) }))}
        value={period}
        onChange={setPeriod}
      />
      <Figures
        figures={[
          { label: t('progress.history.earned'), value: formats.number(total), color: 'gold' },
          { label: t('progress.history.goalDays'), value: formats.number(goalDays) },
          { label: t('progress.history.bestDay'), value: formats.number(best) },
        ]}
      />
      <BarChart
        key={period}
        title={t('progress.history.chart')}
        goalName={t('progress.dailyGoal')}
        groups={days.map(({ day, xp, goal }) => ({
          tick: period === PERIODS[0] ? formats.weekday(weekdayOf(day), 'short') : formats.date(day),
          name: formats.nearDay(day, today),
          values: [xp],
          goal,
        }))}
        formatValue={(xp) => t('common.xp', { xp: formats.number(xp) })}
        formatTick={formats.number}
      />
      {total > 0 && <XpSources sources={sources} total={total} />}
    </View>
  );
}
