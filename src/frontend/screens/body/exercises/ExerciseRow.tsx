import type { ReactNode } from 'react';
import { Row, type RowProps, RowSlice } from '../../../components/common';
import type { Exercise } from '../../../domain/body/records';
import { t } from '../../../i18n';
import { MuscleTile } from '../components/MuscleMap';
import { kindOf } from './findExercises';
import { useCustomExercise } from './useLibrary';

interface ExerciseRowProps extends Omit<RowProps, 'title'> {
  exercise: Exercise;
  /** The list that it is a row of. */
  among: readonly Exercise[];
}

export function ExerciseRow({ exercise, among, ...row }: ExerciseRowProps): ReactNode {
  const isCustom = useCustomExercise(exercise.id) !== undefined;
  return (
    <RowSlice first={exercise === among[0]} last={exercise === among.at(-1)}>
      <Row
        {...row}
        leading={<MuscleTile group={exercise.muscleGroup} />}
        title={exercise.name}
        detail={isCustom ? `${kindOf(exercise)} · ${t('body.exercise.custom')}` : kindOf(exercise)}
      />
    </RowSlice>
  );
}
