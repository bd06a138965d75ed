import { type ReactNode, useState } from 'react';
import { BarChart } from '../../../components/charts';
import { Segments } from '../../../components/common';
import { weekdayOf } from '../../../domain/calendar/day';
import { daysUpTo, mondaysUpTo } from '../../../domain/calendar/spans';
import { focusInWeek, focusOnDay } from '../../../domain/focus/statistics';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

const DAYS_SHOWN = { week: 7, month: 30 };
const WEEKS_SHOWN = 8;

export function MinutesByDay(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const all = useSelect(({ focusSessions }) => focusSessions);
  const [dayCount, setDayCount] = useState(DAYS_SHOWN.week);
  const days = daysUpTo(today, dayCount).map((day) => ({
    tick: dayCount === DAYS_SHOWN.week ? formats.weekday(weekdayOf(day), 'short') : formats.date(day),
    name: formats.nearDay(day, today),
    values: [Math.round(focusOnDay(all, day).seconds / 60)],
  }));
  return (
    <>
      <Segments
        equalWidths
        label={t('focus.stats.span')}
        segments={Object.values(DAYS_SHOWN).map((value) => ({
          value,
          label: t('focus.stats.lastDays', { days: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <BarChart
        title={t('focus.stats.byDay')}
        groups={days}
        range={[0, 30]}
        formatValue={(minutes) => t('common.minutes', { minutes: formats.number(minutes) })}
        formatTick={formats.number}
      />
    </>
  );
}

export function SessionsByWeek(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const all = useSelect(({ focusSessions }) => focusSessions);
  const weeks = mondaysUpTo(today, WEEKS_SHOWN).map((monday) => ({
    tick: formats.date(monday),
    name: t('common.weekOf', { date: formats.date(monday) }),
    values: [focusInWeek(all, monday).completedCount],
  }));
  return (
    <BarChart
      title={t('focus.stats.byWeek')}
      groups={weeks}
      range={[0, 4]}
      formatValue={(count) => t('focus.stats.sessions', { count })}
      formatTick={formats.number}
    />
  );
}
