import type { ReactNode } from 'react';
import { type Day, addDays, daysBetween } from '../../domain/calendar/day';
import { monthOf } from '../../domain/calendar/month';
import { useFormats } from '../../i18n/useFormats';
import { ChartCard, type ChartProps } from './ChartCard';

interface LineChartProps extends ChartProps {
  /** Oldest first, one a day at most. */
  points: readonly { day: Day; value: number }[];
  today: Day;
}

const DAYS_BEFORE_MONTH_TICKS = 200;

/** Values on a true time axis. The value axis hugs the data unless `range` widens it. */
export function LineChart({ points, today, ...chart }: LineChartProps): ReactNode {
  const formats = useFormats();
  const plotted = points.map(({ day, value }) => ({ x: daysBetween(today, day), y: value }));
  const first = plotted[0]?.x ?? 0;
  const last = plotted.at(-1)?.x ?? 0;

  function tickText(x: number): string {
    const day = addDays(today, x);
    return last - first < DAYS_BEFORE_MONTH_TICKS ? formats.date(day) : formats.month(monthOf(day), 'short');
  }

  return (
    <ChartCard
      {...chart}
      values={plotted.map(({ y }) => y)}
      readings={plotted.map(({ x, y }) => ({
        x,
        text: () => `${formats.date(addDays(today, x), today)} · ${chart.formatValue(y)}`,
      }))}
      xDomain={first === last ? [first - 1, last + 1] : [first, last]}
      xTicksFor={() =>
        [...new Set([first, Math.round((first + last) / 2), last])].map((at) => ({ at, text: tickText(at) }))
      }
      roomAtRight={26}
      draw={({ LinePlot }, frame, chosenIndex) => (
        <LinePlot frame={frame} points={plotted} chosen={plotted[chosenIndex]} />
      )}
    />
  );
}
