import { type ReactNode, useDeferredValue } from 'react';
import { BarChart, LineChart } from '../../../components/charts';
import { BelowFold } from '../../../components/common';
import type { Day } from '../../../domain/calendar/day';
import { type Month, daysInMonth, lastDayOf, monthOf } from '../../../domain/calendar/month';
import { daysUpTo } from '../../../domain/calendar/spans';
import { type HabitHistory, strengthOver, weeksUpTo } from '../../../domain/habits/history';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

const WEEKS_SHOWN = 6;
const PERCENT_RANGE = [0, 100] as const;

function WeeksChart({ history, last }: { history: HabitHistory; last: Day }): ReactNode {
  const formats = useFormats();
  const groups = weeksUpTo(history, last, WEEKS_SHOWN).map(({ monday, due, done }) => {
    const week = t('common.weekOf', { date: formats.date(monday) });
    return {
      tick: formats.date(monday),
      name: due > 0 ? `${week} · ${t('common.partOf', { part: done, whole: due })}` : week,
      values: due > 0 ? [(100 * done) / due] : [],
    };
  });
  return (
    <BarChart
      title={t('habits.detail.byWeek')}
      groups={groups}
      range={PERCENT_RANGE}
      formatValue={(value) => formats.percent(value / 100)}
      gapText={t('habits.detail.nothingDue')}
      emptyText={t('habits.detail.noWeeks')}
    />
  );
}

/** Both charts end where the calendar's month does, or today. They are drawn after a tap has been answered. */
export function HabitCharts(props: { history: HabitHistory; month: Month }): ReactNode {
  const formats = useFormats();
  const history = useDeferredValue(props.history);
  const month = useDeferredValue(props.month);
  const { today } = history;
  const last = month < monthOf(today) ? lastDayOf(month) : today;

  const points = strengthOver(history, daysUpTo(last, daysInMonth(month))).map(({ day, strength }) => ({
    day,
    value: strength * 100,
  }));

  return (
    <>
      <LineChart
        title={t('habits.detail.strength')}
        points={points}
        today={today}
        range={PERCENT_RANGE}
        formatValue={(value) => formats.percent(value / 100)}
      />
      <BelowFold>
        <WeeksChart history={history} last={last} />
      </BelowFold>
    </>
  );
}
