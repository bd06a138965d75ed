import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { SearchField } from '../../../components/common';
import { ChipChoice } from '../../../components/form/ChipChoice';
import { MUSCLE_GROUPS } from '../../../domain/body/records';
import { t } from '../../../i18n';
import type { ExerciseQuery } from './findExercises';

interface ExerciseFiltersProps {
  query: ExerciseQuery;
  onChange: Dispatch<SetStateAction<ExerciseQuery>>;
}

export function ExerciseFilters({ query, onChange }: ExerciseFiltersProps): ReactNode {
  return (
    <>
      <SearchField
        label={t('body.exercise.search')}
        value={query.text}
        onChange={(text) => onChange((before) => ({ ...before, text }))}
      />
      <ChipChoice
        scrolls
        label={t('body.exercise.muscleGroup')}
        values={[null, ...MUSCLE_GROUPS]}
        value={query.muscleGroup}
        faceOf={(group) => ({ label: t(group ? `body.muscles.${group}` : 'body.exercise.allMuscles') })}
        onChange={(muscleGroup) => onChange((before) => ({ ...before, muscleGroup }))}
      />
    </>
  );
}
