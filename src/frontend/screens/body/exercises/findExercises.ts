import type { Exercise, MuscleGroup } from '../../../domain/body/records';
import { memoByIdentity } from '../../../domain/common/memo';
import { matcherFor, searchable } from '../../../domain/text/typedText';
import { t } from '../../../i18n';

export interface ExerciseQuery {
  text: string;
  muscleGroup: MuscleGroup | null;
}

export const ANY_EXERCISE: ExerciseQuery = { text: '', muscleGroup: null };

/** "Chest · Barbell". */
export const kindOf = ({ muscleGroup, equipment }: Exercise): string =>
  `${t(`body.muscles.${muscleGroup}`)} · ${t(`body.equipment.${equipment}`)}`;

/** Also run together, so that "pushup" finds "Push-up". */
const spellingsOf = (text: string): string => searchable(`${text} ${text.replace(/[- ]/g, '')}`);

const wordsFor = memoByIdentity((exercise: Exercise) => {
  const name = spellingsOf(exercise.name);
  return {
    name,
    all: `${name} ${spellingsOf(kindOf(exercise))} ${t(`body.muscleAliases.${exercise.muscleGroup}`)}`,
  };
});

const PLURAL = /(\w{3}|up)(?:es|s)\b/g;

/** Matches by name come before those by muscle or equipment. "Squats" finds the squat. */
export function findExercises(
  library: readonly Exercise[],
  { text, muscleGroup }: ExerciseQuery,
): Exercise[] {
  const matches = matcherFor(searchable(text).replaceAll('-', ' ').replace(PLURAL, '$1'));
  const inGroup = library.filter((exercise) => muscleGroup === null || exercise.muscleGroup === muscleGroup);
  const matching = (part: 'name' | 'all'): Exercise[] =>
    inGroup.filter((each) => matches(wordsFor(each)[part]));
  return [...new Set([...matching('name'), ...matching('all')])];
}
