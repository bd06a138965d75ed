import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrange, extent, gradient, lift, motion, radius, space } from '../../theme';
import { Icon, Touchable } from '../common';

interface AboveBarProps extends PropsWithChildren {
  side: 'start' | 'end';
  /** For content that is wider than the centred column. */
  maxWidth?: number;
}

/** Floats its children just above the tab bar, at one side of the content. */
export function AboveBar({ side, maxWidth = extent.column, children }: AboveBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        arrange.column,
        styles.dock,
        { maxWidth, bottom: bottom + extent.tabBar + space.lg, alignItems: `flex-${side}` },
      ]}
    >
      {children}
    </View>
  );
}

interface PlusButtonProps extends Omit<AboveBarProps, 'side'> {
  label: string;
  onPress: () => void;
  /** Set when it opens a menu, which is then its child. */
  expanded?: boolean;
}

export function PlusButton({ label, onPress, expanded, maxWidth, children }: PlusButtonProps): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : motion.normal;
  return (
    <AboveBar side="end" maxWidth={maxWidth}>
      <Touchable
        label={label}
        aria-expanded={expanded}
        onPress={onPress}
        style={[styles.round, lift.glowing]}
      >
        <LinearGradient
          colors={gradient.xp}
          start={[1, 1]}
          end={[0, 0]}
          style={[arrange.centre, styles.round]}
        >
          <Animated.View
            style={{
              transform: [{ rotate: expanded ? '45deg' : '0deg' }],
              transitionProperty: 'transform',
              transitionDuration,
            }}
          >
            <Icon name="add" size={30} color="onAccent" />
          </Animated.View>
        </LinearGradient>
      </Touchable>
      {children}
    </AboveBar>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a menu shows above its button and still follows it in reading order.
  dock: {
    position: 'absolute',
    flexDirection: 'column-reverse',
    gap: space.md,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  round: { width: extent.plus, height: extent.plus, borderRadius: radius.round },
});
