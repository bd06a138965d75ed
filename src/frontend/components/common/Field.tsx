import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { textLength } from '../../../contract/textLength';
import { useFormats } from '../../i18n/useFormats';
import { arrange, extent, radius, space, tone } from '../../theme';
import { Input, type InputProps } from './Input';
import { useSpoken } from './spoken';
import { Text } from './Text';

interface FieldNoteProps {
  error?: string;
  hint?: string;
  /** Shows a counter once `value` nears this many characters. */
  limit?: number;
  /** The share of the limit from which the counter shows. */
  countFrom?: number;
  value?: string;
  /** Takes no room while it has nothing to say. */
  collapses?: boolean;
}

/** The line under a field. It keeps its room when empty, so an error moves nothing. */
export function FieldNote({
  error,
  hint,
  limit = Infinity,
  countFrom = 0.8,
  value = '',
  collapses,
}: FieldNoteProps): ReactNode {
  const formats = useFormats();
  useSpoken(error);
  const length = value.length >= limit * countFrom ? textLength(value) : -1;
  const showsCounter = length >= limit * countFrom;
  if (collapses && !error && !showsCounter) return null;
  return (
    <View style={[styles.note, collapses && styles.looseNote]}>
      <Text
        role={error ? 'alert' : undefined}
        kind="caption"
        color={error ? 'bad' : 'muted'}
        style={arrange.fill}
      >
        {error ?? hint}
      </Text>
      {showsCounter && (
        <Text kind="caption" tabular color={length > limit ? 'bad' : 'muted'}>
          {`${formats.number(length)}/${formats.number(limit)}`}
        </Text>
      )}
    </View>
  );
}

export interface FieldProps extends InputProps, Omit<FieldNoteProps, 'collapses'> {
  /** A unit, or a small control, inside the box at the right. */
  suffix?: ReactNode;
}

export function Field({
  error,
  hint,
  limit,
  countFrom,
  suffix,
  ref,
  onFocus,
  onBlur,
  style,
  ...input
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const ownRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ownRef.current as TextInput, []);

  // Focus scrolls a refused field into view, so that Save never seems to do nothing.
  const isRefused = error !== undefined;
  useEffect(() => {
    if (isRefused) ownRef.current?.focus();
  }, [isRefused]);

  return (
    <View style={styles.field}>
      <Text aria-hidden kind="chip" color="muted">
        {input.label}
      </Text>
      <View style={[arrange.row, styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          {...input}
          ref={ownRef}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[arrange.fill, styles.input, input.multiline && styles.tall, style]}
        />
        {typeof suffix === 'string' ? <Text color="muted">{suffix}</Text> : suffix}
      </View>
      <FieldNote error={error} hint={hint} limit={limit} countFrom={countFrom} value={input.value} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    marginTop: 2,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: tone.track,
    backgroundColor: tone.card,
  },
  focused: { borderColor: tone.accent },
  invalid: { borderColor: tone.bad },
  input: { minHeight: extent.control - 2 },
  tall: { minHeight: 94, paddingTop: 14, paddingBottom: 14, verticalAlign: 'top' },
  note: { flexDirection: 'row', gap: space.sm, minHeight: 18 },
  looseNote: { marginVertical: space.xs },
});
