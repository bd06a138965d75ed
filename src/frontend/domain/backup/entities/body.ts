import { z } from 'zod';
import { isPhotoName } from '../../body/photoName';
import {
  BODY_LIMITS,
  BODY_RANGES,
  EQUIPMENT,
  type Exercise,
  type LiveWorkout,
  MUSCLE_GROUPS,
  type Measurement,
  type WorkoutSession,
  type WorkoutTemplate,
} from '../../body/records';
import type { NumberRange } from '../../text/typedNumber';
import { dateOf, idOf, listed, monthly, single } from '../entity';
import {
  day,
  hasUniqueIds,
  id,
  instant,
  nameUpTo,
  schemaOf,
  textUpTo,
  time,
  wholeFrom,
  wholeIn,
} from './fields';

export const photoName = z.string().refine(isPhotoName);

/** A limit typed in pounds or inches can land just outside the range once it is converted. */
const near = ({ min, max }: NumberRange): z.ZodNumber =>
  z
    .number()
    .min(min * 0.99)
    .max(max * 1.01);

const measurement = schemaOf<Measurement>()(
  z.object({
    id,
    date: day,
    weightKg: near(BODY_RANGES.weightKg).nullable(),
    waistCm: near(BODY_RANGES.waistCm).nullable(),
    chestCm: near(BODY_RANGES.chestCm).nullable(),
    hipsCm: near(BODY_RANGES.hipsCm).nullable(),
    armCm: near(BODY_RANGES.armCm).nullable(),
    thighCm: near(BODY_RANGES.thighCm).nullable(),
    photoName: photoName.nullable(),
  }),
);

const name = nameUpTo(BODY_LIMITS.name);
const tips = z.array(textUpTo(BODY_LIMITS.tipText)).max(BODY_LIMITS.tips);
const sets = wholeIn(BODY_RANGES.sets);
const reps = wholeIn(BODY_RANGES.reps);
const restSec = wholeIn(BODY_RANGES.restSec);

const exercise = schemaOf<Exercise>()(
  z.object({
    id,
    name,
    muscleGroup: z.enum(MUSCLE_GROUPS),
    equipment: z.enum(EQUIPMENT),
    timed: z.boolean(),
    steps: tips,
    mistakes: tips,
  }),
);

const exerciseRef = z.object({ exerciseId: id, name, timed: z.boolean() });

const template = schemaOf<WorkoutTemplate>()(
  z.object({
    id,
    name,
    items: z.array(exerciseRef.extend({ id, sets, reps, restSec })).min(1).refine(hasUniqueIds),
  }),
);

const loggedSets = z.array(z.object({ reps, weightKg: near(BODY_RANGES.loadKg) }));
const performed = exerciseRef.extend({ targetReps: reps, sets: loggedSets.min(1) });
const workout = z.object({ id, templateId: id, name, startedAt: instant, date: day, time });

const session = schemaOf<WorkoutSession>()(
  workout.extend({ exercises: z.array(performed).min(1), endedAt: instant }),
);

const live = schemaOf<LiveWorkout>()(
  workout.extend({
    exercises: z.array(
      performed.extend({ sets: loggedSets, targetSets: sets, restSec, offered: loggedSets }),
    ),
    current: wholeFrom(0),
    rest: z.object({ endsAt: instant, seconds: wholeFrom(0) }).nullable(),
    lastSetAt: instant.nullable(),
  }),
).refine(({ current, exercises }) => current < exercises.length, { path: ['current'] });

export const BODY_ENTITIES = {
  measurements: monthly(listed('Measurement', measurement, idOf), dateOf),
  customExercises: listed('Exercise', exercise, idOf),
  workoutTemplates: listed('WorkoutTemplate', template, idOf),
  workoutSessions: monthly(listed('WorkoutSession', session, idOf), dateOf),
  liveWorkout: single('LiveWorkout', live.nullable()),
};
