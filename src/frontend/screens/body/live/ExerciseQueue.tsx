import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Rows, Section, TickMark } from '../../../components/common';
import { hasSetsLeft } from '../../../domain/body/liveWorkout';
import type { LiveExercise, LiveWorkout } from '../../../domain/body/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { NumberBadge } from '../components/NumberBadge';
import { ExercisePicker } from '../exercises/ExercisePicker';

interface QueueRowProps {
  exercise: LiveExercise;
  index: number;
  isInHand: boolean;
}

function QueueRow({ exercise, index, isInHand }: QueueRowProps): ReactNode {
  const send = useSend();
  return (
    <Row
      role="radio"
      aria-checked={isInHand}
      leading={
        hasSetsLeft(exercise) ? <NumberBadge number={index + 1} isLit={isInHand} /> : <TickMark checked />
      }
      title={exercise.name}
      titleColor={isInHand ? 'accent' : 'text'}
      value={t('common.partOf', { part: exercise.sets.length, whole: exercise.targetSets })}
      onPress={() => send({ type: 'workout/turnTo', index })}
    />
  );
}

/** Any exercise can be taken next, as when a machine is busy. */
export function ExerciseQueue({ live: { exercises, current } }: { live: LiveWorkout }): ReactNode {
  const send = useSend();
  const title = t('body.sections.exercises');
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <Rows>
          {exercises.map((exercise, index) => (
            <QueueRow key={index} exercise={exercise} index={index} isInHand={index === current} />
          ))}
        </Rows>
      </View>
      <ExercisePicker
        count={exercises.length}
        onAdd={(added) => send({ type: 'workout/addExercises', added })}
      />
    </Section>
  );
}
