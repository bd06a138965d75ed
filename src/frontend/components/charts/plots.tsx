import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { VictoryArea, VictoryAxis, VictoryBar, VictoryLine, VictoryScatter } from 'victory-native';
import { type Tone, tone } from '../../theme';
import type { AxisTick, PlotFrame } from './axis';
import { SHAPES } from './shapes';

export interface PlotPoint {
  x: number;
  y: number;
}

const UNSEEN = { stroke: tone.clear };
const TICK_LABELS = { fill: tone.muted, fontFamily: 'Inter_500Medium', fontSize: 11, padding: 7 };

/** Every layer gets the same scales, so they line up without `VictoryChart` working them out again. */
const layerIn = ({
  width,
  height,
  padding,
  domain,
}: PlotFrame): Omit<PlotFrame, 'xTicks' | 'yTicks'> & { standalone: false } => ({
  standalone: false,
  width,
  height,
  padding,
  domain,
});

function Axis({
  frame,
  ticks,
  isValueAxis,
}: {
  frame: PlotFrame;
  ticks: readonly AxisTick[];
  isValueAxis?: boolean;
}): ReactNode {
  const grid = isValueAxis ? { stroke: tone.hairline } : UNSEEN;
  return (
    <VictoryAxis
      {...layerIn(frame)}
      dependentAxis={isValueAxis}
      orientation={isValueAxis ? 'left' : 'bottom'}
      crossAxis={false}
      offsetX={isValueAxis ? frame.padding.left : undefined}
      offsetY={isValueAxis ? undefined : frame.padding.bottom}
      axisComponent={SHAPES.rule}
      gridComponent={SHAPES.rule}
      tickComponent={SHAPES.rule}
      tickLabelComponent={SHAPES.label}
      tickValues={ticks.map(({ at }) => at)}
      tickFormat={(at: number) => ticks.find((tick) => tick.at === at)?.text ?? ''}
      style={{ axis: UNSEEN, grid, tickLabels: TICK_LABELS }}
    />
  );
}

function Plot({
  frame,
  children,
}: {
  frame: PlotFrame;
  children: (ReactElement | false | undefined)[];
}): ReactNode {
  return (
    <Svg width={frame.width} height={frame.height}>
      <Axis frame={frame} ticks={frame.yTicks} isValueAxis />
      <Axis frame={frame} ticks={frame.xTicks} />
      {children}
    </Svg>
  );
}

const MOST_DOTS = 14;

export function LinePlot({
  frame,
  points,
  chosen,
}: {
  frame: PlotFrame;
  points: PlotPoint[];
  chosen?: PlotPoint;
}): ReactNode {
  const layer = layerIn(frame);
  const area = { fill: tone.accent, fillOpacity: 0.13, stroke: tone.accent, strokeWidth: 2.5 };
  return (
    <Plot frame={frame}>
      {points.length > 1 && (
        <VictoryArea
          {...layer}
          dataComponent={SHAPES.area}
          groupComponent={SHAPES.unclipped}
          data={points}
          y0={() => frame.domain.y[0]}
          style={{ data: area }}
        />
      )}
      {points.length <= MOST_DOTS && (
        <VictoryScatter
          {...layer}
          dataComponent={SHAPES.dot}
          data={points}
          size={3}
          style={{ data: { fill: tone.accent } }}
        />
      )}
      {chosen && (
        <VictoryScatter
          {...layer}
          dataComponent={SHAPES.dot}
          data={[chosen]}
          size={5}
          style={{ data: { fill: tone.text, stroke: tone.accent, strokeWidth: 2.5 } }}
        />
      )}
    </Plot>
  );
}

export interface PlotBar extends PlotPoint {
  color: Tone;
  isDimmed: boolean;
}

interface BarPlotProps {
  frame: PlotFrame;
  bars: PlotBar[];
  barWidth: number;
  goalLine: PlotPoint[];
}

export function BarPlot({ frame, bars, barWidth, goalLine }: BarPlotProps): ReactNode {
  const layer = layerIn(frame);
  return (
    <Plot frame={frame}>
      {bars.length > 0 && (
        <VictoryBar
          {...layer}
          data={bars}
          dataComponent={SHAPES.bar}
          barWidth={barWidth}
          cornerRadius={{ top: Math.min(6, barWidth / 3) }}
          style={{
            data: {
              fill: ({ datum }) => tone[(datum as PlotBar).color],
              opacity: ({ datum }) => ((datum as PlotBar).isDimmed ? 0.78 : 1),
            },
          }}
        />
      )}
      {goalLine.length > 1 && (
        <VictoryLine
          {...layer}
          dataComponent={SHAPES.curve}
          groupComponent={SHAPES.unclipped}
          data={goalLine}
          style={{ data: { stroke: tone.text, strokeWidth: 1, strokeDasharray: '4,4' } }}
        />
      )}
    </Plot>
  );
}
