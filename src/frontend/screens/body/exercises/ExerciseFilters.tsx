import type { ReactNode } from 'react';
import { BlankSlate, Chip, Chips, SearchField } from '../../../components/common';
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
      <Chips scrolls radioLabel={t('body.exercise.muscleGroup')}>
        {[null, ...MUSCLE_GROUPS].map((muscleGroup) => (
          <Chip
            key={muscleGroup ?? 'all'}
            role="radio"
            label={t(muscleGroup ? `body.muscles.${muscleGroup}` : 'body.exercise.allMuscles')}
            selected={muscleGroup === query.muscleGroup}
            onPress={() => onChange({ ...query, muscleGroup })}
          />
        ))}
      </Chips>
    </>
  );
}

export function NoExerciseFound({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <BlankSlate
      icon="search"
      title={t('body.exercise.noMatch.title')}
      body={t('body.exercise.noMatch.body')}
      action={{ label: t('body.exercise.noMatch.action'), onPress: onCreate }}
    />
  );
}
