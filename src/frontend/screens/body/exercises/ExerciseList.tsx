import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Loading } from '../../../components/common';
import { ListBody, PlusButton, Toolbar } from '../../../components/layout';
import { t } from '../../../i18n';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseRow } from './ExerciseRow';
import { NoExerciseFound } from './NoExerciseFound';
import { useExerciseSearch } from './useExerciseSearch';

export function ExerciseList(): ReactNode {
  const navigation = useNavigation();
  const { query, setQuery, sought, found, isLoading } = useExerciseSearch();
  const addExercise = (): void => navigation.navigate('ExerciseEditor', { sought });

  return (
    <>
      <Toolbar>
        <ExerciseFilters query={query} onChange={setQuery} />
      </Toolbar>
      <ListBody
        data={found}
        restartsWith={JSON.stringify([sought, found.length])}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={isLoading ? <Loading /> : <NoExerciseFound onCreate={addExercise} />}
        renderItem={({ item }) => (
          <ExerciseRow
            chevron
            exercise={item}
            among={found}
            onPress={() => navigation.navigate('Exercise', { id: item.id })}
          />
        )}
      />
      <PlusButton label={t('body.exercise.new')} onPress={addExercise} />
    </>
  );
}
