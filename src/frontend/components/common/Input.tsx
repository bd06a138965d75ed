import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { type Lettering, type Tone, largestScaleOf, lettering, tone } from '../../theme';

export interface InputProps extends TextInputProps {
  label: string;
  kind?: Lettering;
  color?: Tone;
  ref?: Ref<TextInput>;
}

// Android paints the selection at full strength, and the text on it has to stay readable.
const SELECTION: TextInputProps =
  Platform.OS === 'android'
    ? { selectionColor: tone.accentSoft, cursorColor: tone.accent, selectionHandleColor: tone.accent }
    : { selectionColor: tone.accent };

/** A text input with no box. It takes no `maxLength` in this app, since that cuts a paste silently. */
export function Input({ label, kind = 'body', color = 'text', style, ...rest }: InputProps): ReactNode {
  const { lineHeight, ...singleLine } = StyleSheet.flatten(lettering[kind]);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={tone.muted}
      {...SELECTION}
      maxFontSizeMultiplier={largestScaleOf(kind)}
      keyboardAppearance="dark"
      scrollEnabled={rest.multiline ? false : undefined}
      {...rest}
      // A line height pushes single-line text off centre on iOS.
      style={[rest.multiline ? lettering[kind] : singleLine, styles.input, { color: tone[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 } });
