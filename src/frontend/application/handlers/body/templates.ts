import { checkRoomFor } from '../../../domain/body/exercises';
import {
  BODY_LIMITS,
  BODY_RANGES,
  type TemplateItem,
  type WorkoutTemplate,
} from '../../../domain/body/records';
import { findById, putById, removeById } from '../../../domain/common/lists';
import { type Refusal, refuse } from '../../../domain/common/refusal';
import { checkRange } from '../../../domain/text/typedNumber';
import { checkRequired } from '../../../domain/text/typedText';
import type { Stamp, State } from '../../state';

const PLANNED = ['sets', 'reps', 'restSec'] as const;

const checkPlans = (items: readonly TemplateItem[]): Refusal<'outOfRange'> | undefined =>
  items.flatMap((item) =>
    PLANNED.flatMap((part) => checkRange(item[part], BODY_RANGES[part], 'items') ?? []),
  )[0];

function saveTemplate(
  state: State,
  { id, name, items }: Omit<WorkoutTemplate, 'id'> & { id?: string },
  stamp: Stamp,
): State | Refusal<'noExercises' | 'tooManyExercises' | 'required' | 'tooLong' | 'outOfRange' | 'gone'> {
  if (id !== undefined && !findById(state.workoutTemplates, id)) return refuse('gone');
  const template = { id: id ?? stamp.id, name: name.trim(), items };
  const refusal =
    checkRequired(name, BODY_LIMITS.name, 'name') ?? checkRoomFor(items.length) ?? checkPlans(items);
  if (refusal) return refusal;
  if (items.length === 0) return refuse('noExercises', 'items');
  return { ...state, workoutTemplates: putById(state.workoutTemplates, template) };
}

const deleteTemplate = (state: State, { id }: { id: string }): State => ({
  ...state,
  workoutTemplates: removeById(state.workoutTemplates, id),
});

export const templateHandlers = {
  'template/save': saveTemplate,
  'template/delete': deleteTemplate,
};
