import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { type Lettering, type Tone, largestScaleOf, lettering, tone } from '../../theme';

export interface TextProps extends NativeTextProps {
  kind?: Lettering;
  color?: Tone;
  centred?: boolean;
  /** Digits of equal width, for timers and money. */
  tabular?: boolean;
}

export function Text({
  kind = 'body',
  color = 'text',
  centred,
  tabular,
  style,
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={largestScaleOf(kind)}
      {...rest}
      style={[lettering[kind], inks[color], centred && styles.centred, tabular && styles.tabular, style]}
    />
  );
}

const inks = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(tone).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
