import { useState } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import { splitLines } from '../../../domain/tasks/checklist';

/**
 * Props for one line of stored text that wraps as it grows. While it has focus it shows exactly what
 * was typed; `onType` also gets the text as it was when editing began.
 */
export function useLineEdit(
  accepted: string,
  unaccepted: string | undefined,
  onType: (text: string, original: string) => void,
): TextInputProps & { value: string } {
  const [edit, setEdit] = useState<{ text: string; original: string }>();
  const value = edit?.text ?? unaccepted ?? accepted;

  function onChangeText(typed: string): void {
    const lines = splitLines(typed);
    // Some keyboards send Enter as a line break.
    if (lines.join('') === value) return Keyboard.dismiss();
    const next = { text: lines.join(' '), original: edit?.original ?? accepted };
    setEdit(next);
    onType(next.text, next.original);
  }

  return {
    value,
    onChangeText,
    onBlur: () => setEdit(undefined),
    multiline: true,
    submitBehavior: 'blurAndSubmit',
    enterKeyHint: 'done',
  };
}
