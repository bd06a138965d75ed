import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { type Tone, arrange, extent, gradient, motion, radius, tone } from '../../theme';

const THICK = 10;

function Ghost({ width }: { width: DimensionValue }): ReactNode {
  return (
    <View style={[styles.fill, styles.ghost, { width }]}>
      <Svg width="100%" height={THICK}>
        <Line
          x2={extent.column}
          y1={THICK / 2}
          y2={THICK / 2}
          stroke={tone.gold}
          strokeOpacity={0.62}
          strokeWidth={THICK}
          strokeDasharray="4 4"
          transform="skewX(-35)"
        />
      </Svg>
    </View>
  );
}

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  /** Where the bar would reach, drawn as a ghost beyond the fill. */
  ghostTo?: number;
  thick?: boolean;
  /** In place of the XP gradient. */
  color?: Tone;
}

export function ProgressBar({ label, value, max, ghostTo, thick, color }: ProgressBarProps): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : motion.slow;
  const capped = (amount: number): number => Math.max(0, Math.min(amount, max));
  const widthOf = (amount: number): DimensionValue => `${max > 0 ? (100 * capped(amount)) / max : 0}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={capped(value)}
      style={[styles.track, thick && styles.thick]}
    >
      {ghostTo !== undefined && <Ghost width={widthOf(ghostTo)} />}
      <Animated.View
        style={[
          styles.fill,
          {
            width: widthOf(value),
            // The first few points show as a dot, not as a sliver.
            minWidth: value > 0 ? THICK : 0,
            transitionProperty: 'width',
            transitionDuration,
            transitionTimingFunction: 'ease-out',
          },
        ]}
      >
        <LinearGradient
          colors={color ? [tone[color], tone[color]] : gradient.xp}
          start={[0, 0]}
          end={[1, 0]}
          style={arrange.fill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: tone.track, overflow: 'hidden' },
  thick: { height: THICK },
  fill: { position: 'absolute', height: '100%', borderRadius: radius.round, overflow: 'hidden' },
  ghost: { backgroundColor: tone.accentSoft },
});
