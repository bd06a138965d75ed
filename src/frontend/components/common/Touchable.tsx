import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label' | 'onPress'> {
  /** The name a screen reader speaks. */
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Wide rows dim without shrinking. */
  still?: boolean;
}

/** Everything that can be tapped is one of these, so each has a role, a name and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  still,
  disabled,
  ...rest
}: TouchableProps): ReactNode {
  const shrinks = !useReducedMotion() && !still;
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress?.()}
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
