import { useState } from 'react';
import type { Exercise } from '../../../domain/body/records';
import { useSelect } from '../../../hooks/useSelect';
import { ANY_EXERCISE, type ExerciseQuery, findExercises } from './findExercises';
import { useLibrary } from './useLibrary';

interface ExerciseSearch {
  query: ExerciseQuery;
  setQuery: (query: ExerciseQuery) => void;
  found: readonly Exercise[];
  isLoading: boolean;
}

export function useExerciseSearch(): ExerciseSearch {
  const library = useLibrary();
  const custom = useSelect(({ customExercises }) => customExercises);
  const [query, setQuery] = useState(ANY_EXERCISE);
  const found = findExercises(library ?? [], query);

  // A filter must not hide the exercise that was just made.
  const [known, setKnown] = useState(custom);
  if (known !== custom) {
    setKnown(custom);
    if (custom.slice(known.length).some((added) => !found.includes(added))) setQuery(ANY_EXERCISE);
  }

  return { query, setQuery, found, isLoading: library === undefined };
}
