import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface TapAreaProps extends PropsWithChildren {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * Stretches the button inside a card over the whole card. Were the card itself the button, a screen
 * reader could not reach its progress bar.
 */
export function TapArea({ onPress, style, children }: TapAreaProps): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8 } });
