import type { Day } from '../calendar/day';
import type { ClockTime } from '../calendar/wallClock';
import { type MonthlyRows, NO_MONTHS } from '../common/byMonth';

/** Lengths of text in characters, and of lists in items. */
export const BODY_LIMITS = { name: 60, tips: 12, tipText: 200, workoutExercises: 30 } as const;

/** In stored units. */
export const BODY_RANGES = {
  weightKg: { min: 20, max: 500 },
  waistCm: { min: 30, max: 300 },
  chestCm: { min: 40, max: 300 },
  hipsCm: { min: 40, max: 300 },
  armCm: { min: 10, max: 100 },
  thighCm: { min: 20, max: 150 },
  loadKg: { min: 0, max: 750 },
  sets: { min: 1, max: 20 },
  reps: { min: 1, max: 999 },
  restSec: { min: 0, max: 600 },
} as const;

export const METRICS = ['weightKg', 'waistCm', 'chestCm', 'hipsCm', 'armCm', 'thighCm'] as const;
export type Metric = (typeof METRICS)[number];

/** Holds at least one value or a photo. Values are unrounded, and `null` was not measured. */
export interface Measurement extends Record<Metric, number | null> {
  id: string;
  /** A day can have several entries. */
  date: Day;
  /** A name in the photo store that no other entry has. The file may be missing. */
  photoName: string | null;
}

export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'glutes',
  'quads',
  'hamstrings',
  'calves',
  'fullBody',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const EQUIPMENT = [
  'bodyweight',
  'dumbbell',
  'barbell',
  'kettlebell',
  'band',
  'cable',
  'machine',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export interface Exercise {
  id: string;
  name: string;
  muscleGroup: MuscleGroup;
  equipment: Equipment;
  /** Counted in seconds, like a plank: wherever it has `reps`, they are seconds. */
  timed: boolean;
  /** Both lists hold up to `tips` lines of `tipText` characters, and may be empty. */
  steps: readonly string[];
  mistakes: readonly string[];
}

/** `exerciseId` is a bundled or a custom exercise, and may dangle: the copied facts outlive a deleted one. */
export interface ExerciseRef extends Pick<Exercise, 'name' | 'timed'> {
  exerciseId: string;
}

export interface TemplateItem extends ExerciseRef {
  id: string;
  sets: number;
  reps: number;
  restSec: number;
}

export interface WorkoutTemplate {
  id: string;
  name: string;
  /** In order, and at least one. */
  items: readonly TemplateItem[];
}

export interface LoggedSet {
  reps: number;
  /** Within `loadKg`. 0 is body weight alone. */
  weightKg: number;
}

export interface PerformedExercise extends ExerciseRef {
  targetReps: number;
  sets: readonly LoggedSet[];
}

interface Workout<Part> {
  id: string;
  /** May dangle. */
  templateId: string;
  name: string;
  startedAt: number;
  /** The wall clock at the start. */
  date: Day;
  time: ClockTime;
  exercises: readonly Part[];
}

/** Has at least one exercise, each with at least one set. */
export interface WorkoutSession extends Workout<PerformedExercise> {
  endedAt: number;
}

/** `sets` are those logged so far, never more than `targetSets`. */
export interface LiveExercise extends PerformedExercise {
  targetSets: number;
  restSec: number;
  /** What is offered for each set, taken from history. Empty on a first go. */
  offered: readonly LoggedSet[];
}

export interface LiveWorkout extends Workout<LiveExercise> {
  /** The index of the exercise in hand. */
  current: number;
  rest: { endsAt: number; seconds: number } | null;
  lastSetAt: number | null;
}

export interface BodyRecords {
  /** By the month of `date`, in the order they were saved. */
  measurements: MonthlyRows<Measurement>;
  customExercises: readonly Exercise[];
  workoutTemplates: readonly WorkoutTemplate[];
  /** By the month of `date`, in the order they were finished. */
  workoutSessions: MonthlyRows<WorkoutSession>;
  liveWorkout: LiveWorkout | null;
}

export const NO_BODY_RECORDS: BodyRecords = {
  measurements: NO_MONTHS,
  customExercises: [],
  workoutTemplates: [],
  workoutSessions: NO_MONTHS,
  liveWorkout: null,
};
