import type { ReactNode, Ref } from 'react';
import { type TextInput, View } from 'react-native';
import { FieldNote, Input } from '../../../components/common';
import { TASK_LIMITS } from '../../../domain/tasks/task';
import { checkLength } from '../../../domain/text/typedText';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { bareField } from './bareField';
import { useLineEdit } from './useLineEdit';
import { useTaskPart } from './useTaskPart';

interface TitleFieldProps {
  ref: Ref<TextInput>;
  id: string;
  autoFocus: boolean;
  wasMissed: boolean;
}

export function TitleField({ ref, id, autoFocus, wasMissed }: TitleFieldProps): ReactNode {
  const send = useSend();
  const [title, unaccepted] = useTaskPart(id, (task) => [task.title, task.unaccepted?.title] as const);
  const edit = useLineEdit(title, unaccepted, (text, original) =>
    send({ type: 'task/typeTitle', id, text, original }),
  );
  const missing = wasMissed && title === '' ? t('refusals.titleFirst') : undefined;
  const error = explain(checkLength(edit.value, TASK_LIMITS.title, 'title')) ?? missing;
  return (
    <View>
      <Input
        {...edit}
        ref={ref}
        kind="title"
        label={t('tasks.card.title')}
        placeholder={t('tasks.card.titleHint')}
        autoFocus={autoFocus}
        style={bareField.title}
      />
      <FieldNote collapses error={error} limit={TASK_LIMITS.title} value={edit.value} />
    </View>
  );
}
