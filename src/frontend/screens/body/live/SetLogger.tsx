import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../../components/common';
import { nextSetOf } from '../../../domain/body/liveWorkout';
import type { LiveExercise } from '../../../domain/body/records';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { SetDials, useSetForm } from './SetDials';

export function SetLogger({ exercise }: { exercise: LiveExercise }): ReactNode {
  const send = useSend();
  const { region, vibrate } = useServices();
  const form = useSetForm();

  function log(): void {
    if (!form.accepts(send({ type: 'set/log', typed: form.values, marks: region.marks }))) return;
    Keyboard.dismiss();
    vibrate('tick');
  }

  return (
    <>
      <SetDials form={form} shown={nextSetOf(exercise)} timed={exercise.timed} />
      <Button
        icon="checkmark"
        label={t('body.set.log', { number: exercise.sets.length + 1, total: exercise.targetSets })}
        onPress={log}
        style={styles.big}
      />
    </>
  );
}

const styles = StyleSheet.create({ big: { minHeight: 60 } });
