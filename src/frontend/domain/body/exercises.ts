import { type Refusal, refuse } from '../common/refusal';
import { checkLength } from '../text/typedText';
import { BODY_LIMITS, type Exercise, type ExerciseRef, type TemplateItem } from './records';

export const refTo = ({ id, name, timed }: Exercise): ExerciseRef => ({ exerciseId: id, name, timed });

/** How an exercise starts out in a workout. */
export const usualPlanFor = (exercise: Exercise): Omit<TemplateItem, 'id'> => ({
  ...refTo(exercise),
  sets: 3,
  reps: exercise.timed ? 30 : 10,
  restSec: exercise.equipment === 'barbell' ? 120 : 60,
});

export const REST_STEP_SEC = 15;

export const repStepOf = ({ timed }: Pick<Exercise, 'timed'>): number => (timed ? 5 : 1);

export function checkRoomFor(exerciseCount: number): Refusal<'tooManyExercises'> | undefined {
  const max = BODY_LIMITS.workoutExercises;
  return exerciseCount > max ? refuse('tooManyExercises', 'items', { max }) : undefined;
}

const LIST_MARK = /^([-*•]|\d{1,2}[.)])\s+/;

/** One step or mistake a line. The app numbers them, so numbers and bullets that were typed are dropped. */
export function readTips(text: string, field: string): string[] | Refusal<'tooManyTips' | 'tipTooLong'> {
  const { tips: max, tipText } = BODY_LIMITS;
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim().replace(LIST_MARK, ''));
  const tips = lines.filter(Boolean);
  if (tips.length > max) return refuse('tooManyTips', field, { max });
  const tooLong = lines.findIndex((line) => checkLength(line, tipText, field));
  return tooLong < 0 ? tips : refuse('tipTooLong', field, { line: tooLong + 1, max: tipText });
}
