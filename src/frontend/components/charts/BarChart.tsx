import type { ReactNode } from 'react';
import { type Tone, space } from '../../theme';
import { Legend } from '../common/Legend';
import { type AxisTick, widestOf } from './axis';
import { ChartCard, type ChartProps } from './ChartCard';

interface BarGroup {
  /** Short, for the axis. */
  tick: string;
  /** In full, for the readout. */
  name: string;
  /** One for each series. None leaves a gap. */
  values: readonly number[];
  /** Drawn as a dashed line. */
  goal?: number;
}

interface BarChartProps extends ChartProps {
  groups: readonly BarGroup[];
  /** Names and colours the bars when each group has several. */
  series?: readonly { name: string; color: Tone }[];
  /** What the readout says of a gap. */
  gapText?: string;
  /** Names the dashed line in the legend. */
  goalName?: string;
}

const WIDEST_BAR = 30;
const FILLED_SHARE = 0.68;
// A zero keeps a stub, which tells it from a gap.
const STUB_SHARE = 0.02;

export function BarChart({
  groups,
  series = [],
  gapText = '–',
  goalName,
  range,
  ...chart
}: BarChartProps): ReactNode {
  const perGroup = Math.max(1, series.length);
  const goalLine = groups.flatMap(({ goal }, x) =>
    goal === undefined ? [] : [x - 0.5, x + 0.499].map((at) => ({ x: at, y: goal })),
  );
  const widestTick = widestOf(groups.map(({ tick }) => tick)) + space.xs;
  const keys = [...series, ...(goalName ? [{ name: goalName, color: 'text', mark: 'line' } as const] : [])];

  function reading({ name, values }: BarGroup): string {
    const parts = values.map((value, index) =>
      [series[index]?.name, chart.formatValue(value)].filter(Boolean).join('\u00a0'),
    );
    return [name, ...(parts.length > 0 ? parts : [gapText])].join(' · ');
  }

  /** As many labels as fit, counted back from the latest. */
  function ticksThatFit(plotWidth: number): AxisTick[] {
    const every = Math.ceil((widestTick * groups.length) / plotWidth);
    return groups
      .map(({ tick }, at) => ({ at, text: tick }))
      .filter(({ at }) => (groups.length - 1 - at) % every === 0);
  }

  return (
    <ChartCard
      {...chart}
      range={[0, Math.max(range?.[1] ?? 0, ...goalLine.map(({ y }) => y))]}
      values={groups.flatMap(({ values }) => values)}
      readings={groups.map((group, x) => ({ x, text: () => reading(group) }))}
      xDomain={[-0.5, groups.length - 0.5]}
      xTicksFor={ticksThatFit}
      roomAtRight={groups.length > 8 ? space.md : space.xs}
      legend={keys.length > 0 && <Legend keys={keys} />}
      draw={({ BarPlot }, frame, chosenIndex) => {
        const slot = (frame.width - frame.padding.left - frame.padding.right) / groups.length;
        const barWidth = Math.min(WIDEST_BAR, (slot * FILLED_SHARE) / perGroup);
        const bars = groups.flatMap(({ values }, at) =>
          values.map((y, index) => ({
            x: at + ((index - (perGroup - 1) / 2) * (barWidth + 1)) / slot,
            y: Math.max(y, frame.domain.y[1] * STUB_SHARE),
            color: series[index]?.color ?? 'accent',
            isDimmed: at !== chosenIndex,
          })),
        );
        return <BarPlot frame={frame} bars={bars} barWidth={barWidth} goalLine={goalLine} />;
      }}
    />
  );
}
