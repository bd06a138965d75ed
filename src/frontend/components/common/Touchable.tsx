import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme';
import { useAimedPress } from './useAimedPress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label' | 'onPress'> {
  /** The name a screen reader speaks. */
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Wide rows dim without shrinking. */
  still?: boolean;
  /** For a button that people tap through quickly while its name changes. */
  repeats?: boolean;
}

/** Everything that can be tapped is one of these, so each has a role, a name and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  still,
  repeats,
  disabled,
  ...rest
}: TouchableProps): ReactNode {
  const shrinks = !useReducedMotion() && !still;
  const press = useAimedPress(repeats ? '' : label, onPress);
  return (
    <Pressable
      {...rest}
      {...press}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && shrinks && styles.shrunk,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.72 },
  shrunk: { transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: 0.4 },
});
