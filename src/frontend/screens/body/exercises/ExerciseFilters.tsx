import type { ReactNode } from 'react';
import { SearchField } from '../../../components/common';
import { ChipChoice } from '../../../components/form/ChipChoice';
import { MUSCLE_GROUPS } from '../../../domain/body/records';
import { t } from '../../../i18n';
import type { ExerciseQuery } from './findExercises';

interface ExerciseFiltersProps {
  query: ExerciseQuery;
  onChange: (query: ExerciseQuery) => void;
}

export function ExerciseFilters({ query, onChange }: ExerciseFiltersProps): ReactNode {
  return (
    <>
      <SearchField
        label={t('body.exercise.search')}
        value={query.text}
        onChange={(text) => onChange({ ...query, text })}
      />
      <ChipChoice
        scrolls
        label={t('body.exercise.muscleGroup')}
        values={[null, ...MUSCLE_GROUPS]}
        value={query.muscleGroup}
        faceOf={(group) => ({ label: t(group ? `body.muscles.${group}` : 'body.exercise.allMuscles') })}
        onChange={(muscleGroup) => onChange({ ...query, muscleGroup })}
      />
    </>
  );
}
