import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps, Text } from '../../../components/common';
import { offerUndo } from '../../../components/feedback/snack';
import { HeaderButton } from '../../../components/layout';
import { ConfirmSheet } from '../../../components/sheets';
import { setsDone } from '../../../domain/body/history';
import { nextOpenExercise } from '../../../domain/body/liveWorkout';
import type { LiveWorkout } from '../../../domain/body/records';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';

function useFinishButton(id: string): ButtonProps {
  const navigation = useNavigation();
  const send = useSend();
  const { vibrate } = useServices();
  return {
    icon: 'flag',
    label: t('body.live.finish'),
    onPress: () => {
      if (send({ type: 'workout/finish' }).refused) return;
      vibrate('success');
      navigation.dispatch(StackActions.replace('WorkoutSummary', { id, justFinished: true }));
    },
  };
}

/** Takes the place of the dials once the exercise in hand has no sets left. */
export function WhatNext({ live }: { live: LiveWorkout }): ReactNode {
  const send = useSend();
  const finish = useFinishButton(live.id);
  const index = nextOpenExercise(live);
  if (index !== undefined)
    return (
      <Button
        icon="arrow-forward"
        label={t('body.live.next')}
        onPress={() => send({ type: 'workout/turnTo', index })}
      />
    );
  return (
    <>
      <Text kind="label" centred>
        {t('body.live.allDone')}
      </Text>
      <Button {...finish} />
    </>
  );
}

/** Ends the workout early, kept or not. */
export function EndButton({ live }: { live: LiveWorkout }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const finish = useFinishButton(live.id);
  const [isAsking, setIsAsking] = useState(false);
  const count = setsDone(live);

  function discard(): void {
    navigation.goBack();
    send({ type: 'workout/discard' });
    if (count > 0) offerUndo(t('body.live.discarded'), () => send({ type: 'workout/restore', live }));
  }

  return (
    <>
      <HeaderButton
        text={t('body.live.end')}
        label={t('body.live.endName')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('body.live.endTitle')}
          body={t('body.live.endBody', { count })}
          alternative={count > 0 ? finish : undefined}
          confirm={{ label: t('body.live.discard'), onPress: discard }}
          cancelLabel={t('body.live.goOn')}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
