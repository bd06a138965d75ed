import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { announce } from '../../../components/feedback/snack';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { type Habit, isPaused } from '../../../domain/habits/habit';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';

export function DeleteHabit({ habit, hasEdits }: { habit: Habit; hasEdits: boolean }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();

  function pauseInstead(): void {
    send({ type: 'habit/pause', id: habit.id });
    announce(t('habits.pause.announced'));
    if (!hasEdits) navigation.dispatch(StackActions.popTo('Tabs'));
  }

  return (
    <DeleteButton
      title={t('habits.delete.title', { name: habit.name })}
      body={t('habits.delete.body')}
      confirm={{ label: t('habits.delete.confirm') }}
      alternative={
        isPaused(habit)
          ? undefined
          : { icon: 'pause', label: t('habits.delete.pause'), onPress: pauseInstead }
      }
      onDelete={() => send({ type: 'habit/delete', id: habit.id })}
    />
  );
}
