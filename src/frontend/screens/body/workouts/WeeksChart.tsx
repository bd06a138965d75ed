import type { ReactNode } from 'react';
import { BarChart } from '../../../components/charts';
import { workoutsInWeek } from '../../../domain/body/history';
import { mondaysUpTo } from '../../../domain/calendar/spans';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

const WEEKS_CHARTED = 12;

export function WeeksChart(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const history = useSelect(({ workoutSessions }) => workoutSessions);
  const groups = mondaysUpTo(today, WEEKS_CHARTED).map((monday) => ({
    tick: formats.date(monday),
    name: t('common.weekOf', { date: formats.date(monday) }),
    values: [workoutsInWeek(history, monday).length],
  }));
  return (
    <BarChart
      title={t('body.week.chart')}
      groups={groups}
      range={[0, 3]}
      formatValue={(count) => t('body.week.workouts', { count })}
      formatTick={(count) => formats.number(count)}
    />
  );
}
