import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gradient, radius, space, tone } from '../../theme';

/** For a card that is also a control. */
export const cardLook = StyleSheet.create({
  surface: {
    backgroundColor: tone.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: tone.hairline,
  },
  padded: { padding: space.lg, gap: space.sm },
  hero: {
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: tone.heroEdge,
    padding: space.gutter,
    gap: space.sm,
  },
});

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[cardLook.surface, cardLook.padded, style]} />;
}

/** The one warm card that holds a screen's main figure. */
export function HeroCard({ style, ...rest }: ViewProps): ReactNode {
  return (
    <LinearGradient
      {...rest}
      colors={gradient.hero}
      start={[0, 0]}
      end={[1, 1]}
      style={[cardLook.hero, style]}
    />
  );
}
