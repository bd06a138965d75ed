import { type Dispatch, type SetStateAction, useMemo, useState } from 'react';
import type { Exercise } from '../../../domain/body/records';
import { useLater } from '../../../hooks/useLater';
import { useSelect } from '../../../hooks/useSelect';
import { ANY_EXERCISE, type ExerciseQuery, findExercises } from './findExercises';
import { useLibrary } from './useLibrary';

interface ExerciseSearch {
  query: ExerciseQuery;
  setQuery: Dispatch<SetStateAction<ExerciseQuery>>;
  /** The query that `found` answers, which follows once the typed text has shown. */
  sought: ExerciseQuery;
  found: readonly Exercise[];
  isLoading: boolean;
}

export function useExerciseSearch(): ExerciseSearch {
  const library = useLibrary();
  const custom = useSelect(({ customExercises }) => customExercises);
  const [query, setQuery] = useState(ANY_EXERCISE);
  const sought = useLater(query);
  const found = useMemo(() => findExercises(library ?? [], sought), [library, sought]);

  // A filter must not hide the exercise that was just made.
  const [known, setKnown] = useState(custom);
  if (known !== custom) {
    setKnown(custom);
    if (custom.slice(known.length).some((added) => !found.includes(added))) setQuery(ANY_EXERCISE);
  }

  return { query, setQuery, sought, found, isLoading: library === undefined };
}
