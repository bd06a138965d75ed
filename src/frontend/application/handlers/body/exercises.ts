import { readTips, refTo } from '../../../domain/body/exercises';
import { BODY_LIMITS, type Exercise } from '../../../domain/body/records';
import { findById, putById, removeById } from '../../../domain/common/lists';
import { type Refusal, isRefusal, refuse } from '../../../domain/common/refusal';
import { checkRequired } from '../../../domain/text/typedText';
import type { Stamp, State } from '../../state';

interface ExerciseForm extends Pick<Exercise, 'name' | 'muscleGroup' | 'equipment' | 'timed'> {
  id?: string;
  steps: string;
  mistakes: string;
}

/** Templates follow a new name. Past workouts keep the one they were done under. */
function saveExercise(
  state: State,
  { id, name, muscleGroup, equipment, timed, ...tips }: ExerciseForm,
  stamp: Stamp,
): State | Refusal<'required' | 'tooLong' | 'tooManyTips' | 'tipTooLong' | 'gone'> {
  if (id !== undefined && !findById(state.customExercises, id)) return refuse('gone');
  const refusal = checkRequired(name, BODY_LIMITS.name, 'name');
  if (refusal) return refusal;
  const steps = readTips(tips.steps, 'steps');
  if (isRefusal(steps)) return steps;
  const mistakes = readTips(tips.mistakes, 'mistakes');
  if (isRefusal(mistakes)) return mistakes;

  const exercise = { id: id ?? stamp.id, name: name.trim(), muscleGroup, equipment, timed, steps, mistakes };
  return {
    ...state,
    customExercises: putById(state.customExercises, exercise),
    workoutTemplates: state.workoutTemplates.map((template) => ({
      ...template,
      items: template.items.map((item) => (item.exerciseId === id ? { ...item, ...refTo(exercise) } : item)),
    })),
  };
}

const deleteExercise = (state: State, { id }: { id: string }): State => ({
  ...state,
  customExercises: removeById(state.customExercises, id),
});

export const exerciseHandlers = {
  'exercise/save': saveExercise,
  'exercise/delete': deleteExercise,
};
