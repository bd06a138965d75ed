import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldNote, Icon, Input } from '../../../components/common';
import { checkLine, splitLines } from '../../../domain/tasks/checklist';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { space } from '../../../theme';
import { bareField } from './bareField';
import { useTaskPart } from './useTaskPart';

interface AddLineProps {
  id: string;
  itemCount: number;
  onFocus: () => void;
}

export function AddLine({ id, itemCount, onFocus }: AddLineProps): ReactNode {
  const send = useSend();
  const line = useTaskPart(id, ({ unaccepted }) => unaccepted?.line ?? '');
  const [firstLine] = splitLines(line);

  function type(text: string): void {
    // A new line break is Enter, or a pasted list.
    const isEntered = splitLines(text).length > splitLines(line).length;
    send({ type: isEntered ? 'checklist/enterLine' : 'checklist/typeLine', id, text });
  }

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Icon name="add" size={22} color="accent" />
        <Input
          multiline
          submitBehavior="submit"
          enterKeyHint="next"
          label={t('tasks.checklist.add')}
          placeholder={t('tasks.checklist.add')}
          value={line}
          onChangeText={type}
          onSubmitEditing={({ nativeEvent }) =>
            send({ type: 'checklist/enterLine', id, text: nativeEvent.text })
          }
          onFocus={onFocus}
          style={bareField.row}
        />
      </View>
      <FieldNote collapses error={firstLine ? explain(checkLine(itemCount, firstLine)) : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
