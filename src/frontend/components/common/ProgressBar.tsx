import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { type Tone, arrange, gradient, motion, radius, tone } from '../../theme';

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
      {ghostTo !== undefined && <View style={[styles.fill, styles.ghost, { width: widthOf(ghostTo) }]} />}
      <Animated.View
        style={[
          styles.fill,
          {
            width: widthOf(value),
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
  track: { height: 6, borderRadius: radius.round, backgroundColor: tone.track },
  thick: { height: 10 },
  fill: { position: 'absolute', height: '100%', borderRadius: radius.round, overflow: 'hidden' },
  ghost: { backgroundColor: tone.gold, opacity: 0.38 },
});
