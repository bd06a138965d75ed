import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { arrange, space } from '../../theme';
import { Card, IconButton, LiveText, Text } from '../common';
import { loadOnDemand } from '../common/loadOnDemand';
import { type AxisTick, type PlotFrame, roundTicks, widestOf } from './axis';
import type * as Plots from './plots';

const { useModule: usePlots } = loadOnDemand(() => import('./plots'));

const PLOT_HEIGHT = 140;

/** Mounted once the card has its width, so the chart library loads after the screen has shown. */
function Plot({ draw }: { draw: (plots: typeof Plots) => ReactNode }): ReactNode {
  const plots = usePlots();
  return plots && draw(plots);
}

export interface ChartProps {
  title: string;
  /** A value with its unit, for the readout. */
  formatValue: (value: number) => string;
  /** A shorter form for the axis. */
  formatTick?: (value: number) => string;
  /** The value axis spans at least this. */
  range?: readonly [number, number];
  /** The finest step between the axis's values. */
  smallestStep?: number;
  emptyText?: string;
}

interface ChartCardProps extends ChartProps {
  /** What can be read by touch, from left to right. */
  readings: readonly { x: number; text: () => string }[];
  values: readonly number[];
  xDomain: [number, number];
  xTicksFor: (plotWidth: number) => AxisTick[];
  roomAtRight: number;
  draw: (plots: typeof Plots, frame: PlotFrame, chosenIndex: number) => ReactNode;
  legend?: ReactNode;
}

export function ChartCard(props: ChartCardProps): ReactNode {
  const {
    title,
    formatValue,
    formatTick = formatValue,
    range = [],
    smallestStep = 1,
    readings,
    values,
    xDomain,
  } = props;
  const [width, setWidth] = useState(0);
  const [chosenX, setChosenX] = useState<number>();
  const found = readings.findIndex(({ x }) => x === chosenX);
  const chosenIndex = found < 0 ? readings.length - 1 : found;

  if (values.length === 0) {
    return (
      <Card>
        <Text kind="label">{title}</Text>
        <Text color="muted" centred style={styles.empty}>
          {props.emptyText ?? t('common.chartEmpty')}
        </Text>
      </Card>
    );
  }

  const levels = roundTicks(Math.min(...values, ...range), Math.max(...values, ...range), smallestStep);
  const yTicks = levels.map((at) => ({ at, text: formatTick(at) }));
  const padding = {
    top: space.sm,
    right: props.roomAtRight,
    bottom: space.xl,
    left: widestOf(yTicks.map(({ text }) => text)) + 14,
  };
  const plotWidth = width - padding.left - padding.right;
  const domain: PlotFrame['domain'] = { x: xDomain, y: [Math.min(...levels), Math.max(...levels)] };

  function readAt({ nativeEvent }: GestureResponderEvent): void {
    const touched =
      xDomain[0] + ((nativeEvent.locationX - padding.left) / plotWidth) * (xDomain[1] - xDomain[0]);
    setChosenX(
      readings.reduce(
        (nearest, { x }) => (Math.abs(x - touched) < Math.abs(nearest - touched) ? x : nearest),
        Infinity,
      ),
    );
  }

  function drawPlot(plots: typeof Plots): ReactNode {
    const frame = { width, height: PLOT_HEIGHT, padding, domain, yTicks, xTicks: props.xTicksFor(plotWidth) };
    return props.draw(plots, frame, chosenIndex);
  }

  const stepButton = (step: -1 | 1): ReactNode => (
    <IconButton
      icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
      size={18}
      color="muted"
      label={t(step < 0 ? 'common.chartPrevious' : 'common.chartNext', { title })}
      disabled={!readings[chosenIndex + step]}
      onPress={() => setChosenX(readings[chosenIndex + step]?.x)}
    />
  );

  return (
    <Card>
      <View>
        <View style={styles.top}>
          <Text kind="label" style={[arrange.fill, styles.title]}>
            {title}
          </Text>
          {stepButton(-1)}
          {stepButton(1)}
        </View>
        <LiveText kind="caption" color="muted">
          {readings[chosenIndex]?.text()}
        </LiveText>
      </View>
      <View
        aria-hidden
        testID="plot"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={readAt}
        onResponderMove={readAt}
        style={styles.plot}
      >
        {plotWidth > 0 && <Plot draw={drawPlot} />}
      </View>
      {props.legend}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons take only the title's height, so the readout under them has the card's whole width.
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.md,
    marginRight: -space.md,
    zIndex: 1,
  },
  title: { paddingTop: space.md, paddingBottom: 14 },
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  empty: { paddingVertical: space.xl },
});
