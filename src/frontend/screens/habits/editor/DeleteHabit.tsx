import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import { ConfirmSheet } from '../../../components/sheets';
import { type Habit, isPaused } from '../../../domain/habits/habit';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';

export function DeleteHabit({ habit, hasEdits }: { habit: Habit; hasEdits: boolean }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const [isAsking, setIsAsking] = useState(false);

  function deleteHabit(): void {
    navigation.dispatch(StackActions.popTo('Tabs'));
    send({ type: 'habit/delete', id: habit.id });
  }

  function pauseInstead(): void {
    setIsAsking(false);
    send({ type: 'habit/pause', id: habit.id });
    announce(t('habits.pause.announced'));
    if (!hasEdits) navigation.dispatch(StackActions.popTo('Tabs'));
  }

  return (
    <>
      <IconButton
        look="outlined"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('habits.delete.title', { name: habit.name })}
          body={t('habits.delete.body')}
          confirm={{ label: t('habits.delete.confirm'), onPress: deleteHabit }}
          alternative={
            isPaused(habit)
              ? undefined
              : { icon: 'pause', label: t('habits.delete.pause'), onPress: pauseInstead }
          }
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
