import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Loading } from '../../../components/common';
import { ListBody, PlusButton, Toolbar } from '../../../components/layout';
import type { Exercise } from '../../../domain/body/records';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { ExerciseFilters, NoExerciseFound } from './ExerciseFilters';
import { ExerciseRow } from './ExerciseRow';
import { ANY_EXERCISE, findExercises } from './findExercises';
import { useLibrary } from './useLibrary';

export function ExerciseList(): ReactNode {
  const navigation = useNavigation();
  const library = useLibrary();
  const custom = useSelect(({ customExercises }) => customExercises);
  const list = useRef<FlashListRef<Exercise>>(null);
  const [query, setQuery] = useState(ANY_EXERCISE);
  const found = findExercises(library ?? [], query);
  const addExercise = (): void => navigation.navigate('ExerciseEditor', { sought: query });

  // A filter must not hide the exercise that was just made.
  const [known, setKnown] = useState(custom);
  if (known !== custom) {
    setKnown(custom);
    if (custom.slice(known.length).some((added) => !found.includes(added))) setQuery(ANY_EXERCISE);
  }
  useEffect(() => list.current?.scrollToTop(), [query, custom.length]);

  return (
    <>
      <Toolbar>
        <ExerciseFilters query={query} onChange={setQuery} />
      </Toolbar>
      <ListBody
        ref={list}
        data={found}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={library ? <NoExerciseFound onCreate={addExercise} /> : <Loading />}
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
