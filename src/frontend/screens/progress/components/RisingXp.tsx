import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Text } from '../../../components/common';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { lift, radius, space, tone } from '../../../theme';
import type { XpGain } from '../rewardFeed';

const SHOWN_MS = 1000;
const WIDTH = 84;

export function RisingXp({ gain, onDone }: { gain: XpGain; onDone: () => void }): ReactNode {
  const formats = useFormats();
  const isStill = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const { x, y } = gain.at ?? { x: width / 2, y: height / 3 };

  useEffect(() => {
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [onDone]);

  const place = { left: Math.max(space.sm, Math.min(x - WIDTH / 2, width - WIDTH - space.lg)), top: y - 52 };
  return (
    <Animated.View
      style={[styles.pill, lift.floating, gain.xp < 0 && styles.lost, place, !isStill && animations.rise]}
    >
      <Text kind="button" centred color={gain.xp < 0 ? 'text' : 'onAccent'}>
        {t('common.xp', { xp: formats.signed(gain.xp) })}
      </Text>
    </Animated.View>
  );
}

const animations = css.create({
  rise: {
    animationName: css.keyframes({
      from: { opacity: 0, transform: [{ translateY: 16 }, { scale: 0.7 }] },
      '18%': { opacity: 1, transform: [{ translateY: 0 }, { scale: 1.05 }] },
      '70%': { opacity: 1, transform: [{ translateY: -22 }, { scale: 1 }] },
      to: { opacity: 0, transform: [{ translateY: -44 }, { scale: 1 }] },
    }),
    animationDuration: SHOWN_MS,
    animationTimingFunction: 'linear',
    animationFillMode: 'forwards',
  },
});

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    minWidth: WIDTH,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: tone.gold,
  },
  lost: { backgroundColor: tone.control },
});
