import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { Loading } from '../../../components/common';
import { ListBody, PlusButton, Toolbar } from '../../../components/layout';
import type { Exercise } from '../../../domain/body/records';
import { t } from '../../../i18n';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseRow } from './ExerciseRow';
import { NoExerciseFound } from './NoExerciseFound';
import { useExerciseSearch } from './useExerciseSearch';

export function ExerciseList(): ReactNode {
  const navigation = useNavigation();
  const { query, setQuery, found, isLoading } = useExerciseSearch();
  const list = useRef<FlashListRef<Exercise>>(null);
  const addExercise = (): void => navigation.navigate('ExerciseEditor', { sought: query });

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, found.length]);

  return (
    <>
      <Toolbar>
        <ExerciseFilters query={query} onChange={setQuery} />
      </Toolbar>
      <ListBody
        ref={list}
        data={found}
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
