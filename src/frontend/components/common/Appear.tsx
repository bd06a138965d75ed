import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme';

const entrances = css.create({
  fade: { animationName: css.keyframes({ from: { opacity: 0 } }), animationDuration: motion.quick },
  rise: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 24 }] } }),
    animationDuration: motion.normal,
  },
  drop: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: -24 }, { scale: 0.92 }] } }),
    animationDuration: motion.slow,
  },
  spring: {
    animationName: css.keyframes({
      from: { transform: [{ scale: 0.5 }] },
      '55%': { transform: [{ scale: 1.22 }] },
      to: { transform: [{ scale: 1 }] },
    }),
    animationDuration: motion.slow,
  },
});

/** Plays one entrance as it mounts, unless the person asked for less motion. */
export function Appear({
  by,
  style,
  ...rest
}: ViewProps & { by: keyof typeof entrances | 'none' }): ReactNode {
  if (useReducedMotion() || by === 'none') return <View {...rest} style={style} />;
  return <Animated.View {...rest} style={[style, entrances[by], { animationTimingFunction: 'ease-out' }]} />;
}
