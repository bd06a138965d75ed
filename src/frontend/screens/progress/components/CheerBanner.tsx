import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear, HeroCard, Text } from '../../../components/common';
import { arrange, lift, space, tone } from '../../../theme';
import type { Cheer } from '../cheers';
import { Medal } from './Medal';
import { Sparks } from './Sparks';

const SHOWN_MS = { alone: 2400, inQueue: 1700 };

interface CheerBannerProps {
  cheer: Cheer;
  othersWait: boolean;
  onDone: () => void;
}

export function CheerBanner({ cheer, othersWait, onDone }: CheerBannerProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [shownMs] = useState(othersWait ? SHOWN_MS.inQueue : SHOWN_MS.alone);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${cheer.title}. ${cheer.body}`);
    const timer = setTimeout(onDone, shownMs);
    return () => clearTimeout(timer);
  }, [cheer, onDone, shownMs]);

  return (
    <Animated.View
      role="status"
      style={[
        arrange.column,
        styles.dock,
        { marginTop: top },
        !isStill && [animations.visit, { animationDuration: shownMs }],
      ]}
    >
      <HeroCard style={[arrange.row, styles.card, lift.floating]}>
        <View>
          <Sparks />
          <Appear by="spring">
            <Medal icon={cheer.icon} size={48} />
          </Appear>
        </View>
        <View style={arrange.fill}>
          <Text kind="heading">{cheer.title}</Text>
          <Text kind="caption" color="onHero">
            {cheer.body}
          </Text>
        </View>
      </HeroCard>
    </Animated.View>
  );
}

const AWAY = { opacity: 0, transform: [{ translateY: -28 }] };
const IN_PLACE = { opacity: 1, transform: [{ translateY: 0 }] };

const animations = css.create({
  visit: {
    animationName: css.keyframes({ from: AWAY, '9%': IN_PLACE, '93%': IN_PLACE, to: AWAY }),
    animationTimingFunction: 'ease-out',
    animationFillMode: 'forwards',
  },
});

const styles = StyleSheet.create({
  dock: { paddingHorizontal: space.md, paddingTop: space.xs },
  card: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: 6, borderColor: tone.accent },
});
