import { StackActions, useNavigation } from '@react-navigation/native';
import { type RefObject, useEffect, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { taskById } from '../../../application/selectors/tasks';
import { announce, offerUndo } from '../../../components/feedback/snack';
import { type Column, hasTypedContent } from '../../../domain/tasks/task';
import { useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';

export interface CardActions {
  /** Something that needs a title was tried without one. */
  wasTitleMissed: boolean;
  /** Enters the add line. Without a valid title it asks for one, and returns false. */
  settleTyping(): boolean;
  moveTo(column: Column): void;
  duplicate(): void;
  remove(): void;
}

export function useCardActions(id: string, titleInput: RefObject<TextInput | null>): CardActions {
  const navigation = useNavigation();
  const { send, getState } = useRuntime().store;
  const [wasTitleMissed, setWasTitleMissed] = useState(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        send({ type: 'task/leave', id });
        if (getState().taskDraft?.id === id) announce(t('tasks.card.draftKept'));
      }),
    [getState, id, navigation, send],
  );

  function settleTyping(): boolean {
    const task = taskById(getState(), id);
    if (!task?.title || task.unaccepted?.title) {
      setWasTitleMissed(true);
      titleInput.current?.focus();
      return false;
    }
    Keyboard.dismiss();
    return !send({ type: 'task/leave', id }).refused;
  }

  function moveTo(column: Column): void {
    if (column !== 'done' || settleTyping()) send({ type: 'task/move', id, column });
  }

  function duplicate(): void {
    const copy = settleTyping() && send({ type: 'task/duplicate', id });
    if (!copy || copy.refused) return;
    navigation.dispatch(StackActions.replace('TaskCard', { id: copy.id }));
    announce(t('tasks.card.duplicated'));
  }

  function remove(): void {
    const task = taskById(getState(), id);
    if (!task) return;
    send({ type: 'task/delete', id });
    navigation.goBack();
    if (hasTypedContent(task)) offerUndo(t('tasks.card.deleted'), () => send({ type: 'task/restore', task }));
  }

  return { wasTitleMissed, settleTyping, moveTo, duplicate, remove };
}
