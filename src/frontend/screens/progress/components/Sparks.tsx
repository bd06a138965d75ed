import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { arrange, motion, radius, tone } from '../../../theme';

const ANGLES = [0, 30, 60, 90, 120, 150];

/** Flies out once from behind its parent's content. Each spoke carries a spark at either end. */
export function Sparks(): ReactNode {
  if (useReducedMotion()) return null;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, arrange.centre, animations.burst]}>
      {ANGLES.map((angle, index) => (
        <View
          key={angle}
          style={[styles.spoke, index % 2 === 1 && styles.short, { transform: [{ rotate: `${angle}deg` }] }]}
        >
          <View style={styles.spark} />
          <View style={styles.spark} />
        </View>
      ))}
    </Animated.View>
  );
}

const animations = css.create({
  burst: {
    pointerEvents: 'none',
    animationName: css.keyframes({
      from: { opacity: 0, transform: [{ scale: 0.7 }] },
      '25%': { opacity: 1, transform: [{ scale: 1.2 }] },
      '60%': { opacity: 1, transform: [{ scale: 1.45 }] },
      to: { opacity: 0, transform: [{ scale: 1.55 }] },
    }),
    animationDelay: motion.quick,
    animationDuration: 2 * motion.slow,
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
  },
});

const styles = StyleSheet.create({
  spoke: { position: 'absolute', height: '100%', justifyContent: 'space-between' },
  short: { height: '86%' },
  spark: { width: 1.5, height: '9%', borderRadius: radius.round, backgroundColor: tone.gold },
});
