import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { type Tone, arrange, extent, gradient, motion, radius, tone } from '../../theme';

const THICK = 10;
// The first few points show as a dot, not as a sliver.
const SMALLEST_SHARE = 0.035;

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

/** It slides in from the left, and its gradient is squeezed into the part that shows, so no frame needs a layout. */
function Fill({ share, color }: { share: number; color?: Tone }): ReactNode {
  const glide: CSSTransitionProperties = {
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : motion.slow,
    transitionTimingFunction: 'ease-out',
  };
  const shown = share > 0 ? Math.max(share, SMALLEST_SHARE) : 0;
  const slide = { transform: [{ translateX: `${100 * (shown - 1)}%` as const }] };
  return (
    <Animated.View style={[styles.fill, color && { backgroundColor: tone[color] }, slide, glide]}>
      {!color && (
        <Animated.View style={[styles.squeezed, { transform: [{ scaleX: shown || SMALLEST_SHARE }] }, glide]}>
          <LinearGradient colors={gradient.xp} start={[0, 0]} end={[1, 0]} style={arrange.fill} />
        </Animated.View>
      )}
    </Animated.View>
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
  const capped = (amount: number): number => Math.max(0, Math.min(amount, max));
  const shareOf = (amount: number): number => (max > 0 ? capped(amount) / max : 0);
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
      {ghostTo !== undefined && <Ghost width={`${100 * shareOf(ghostTo)}%`} />}
      <Fill share={shareOf(value)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: tone.track, overflow: 'hidden' },
  thick: { height: THICK },
  fill: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  squeezed: { flex: 1, transformOrigin: 'right' },
  ghost: { backgroundColor: tone.accentSoft },
});
