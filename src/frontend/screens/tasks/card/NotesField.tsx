import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Chip, Chips, FieldNote, Input } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import { TASK_LIMITS } from '../../../domain/tasks/task';
import { checkLength } from '../../../domain/text/typedText';
import { webLinksIn } from '../../../domain/text/webLinks';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { bareField } from './bareField';
import { useTaskPart } from './useTaskPart';

function LinkChips({ text }: { text: string }): ReactNode {
  const { openLink } = useServices();
  const links = webLinksIn(text);
  if (links.length === 0) return null;
  return (
    <Chips>
      {links.map(({ address, shown }) => (
        <Chip
          key={address}
          icon="link"
          iconColor="accent"
          label={t('tasks.card.openLink', { address: shown })}
          text={shown}
          onPress={() => openLink(address).catch(() => announce(t('tasks.card.linkFailed')))}
        />
      ))}
    </Chips>
  );
}

export function NotesField({ id }: { id: string }): ReactNode {
  const send = useSend();
  const stored = useTaskPart(id, ({ notes, unaccepted }) => unaccepted?.notes ?? notes);
  const [text, setText] = useState(stored);
  const scanned = useDeferredValue(text);

  function type(typed: string): void {
    setText(typed);
    send({ type: 'task/typeNotes', id, text: typed });
  }

  return (
    <>
      <View>
        <Input
          multiline
          color="onHero"
          label={t('tasks.card.notes')}
          placeholder={t('tasks.card.notesHint')}
          value={text}
          onChangeText={type}
          style={bareField.notes}
        />
        <FieldNote
          collapses
          error={explain(checkLength(text, TASK_LIMITS.notes, 'notes'))}
          limit={TASK_LIMITS.notes}
          value={text}
        />
      </View>
      <LinkChips text={scanned} />
    </>
  );
}
