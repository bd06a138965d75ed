import type { Day } from '../calendar/day';
import { type Month, monthOf } from '../calendar/month';
import { monthsOf, rowsIn, shardsOf } from '../common/byMonth';
import { sumOf } from '../common/lists';
import { memoByIdentity } from '../common/memo';
import { type WorkoutHistory, setsDone } from './history';
import type { LoggedSet, PerformedExercise, WorkoutSession } from './records';

/** Heavier wins, and at the same weight more reps. */
const beats = (a: LoggedSet, b: LoggedSet): boolean => (a.weightKg - b.weightKg || a.reps - b.reps) > 0;

export const bestSetOf = (efforts: readonly Pick<PerformedExercise, 'sets'>[]): LoggedSet | undefined =>
  efforts
    .flatMap(({ sets }) => sets)
    .reduce<LoggedSet | undefined>((best, set) => (!best || beats(set, best) ? set : best), undefined);

/** One exercise as it went in one workout. */
export interface Effort extends PerformedExercise, Pick<WorkoutSession, 'date' | 'startedAt'> {}

/** A custom exercise can change between reps and seconds, and the two do not compare. */
const effortKey = (exerciseId: string, timed: boolean): string => `${exerciseId}/${timed ? 'sec' : 'reps'}`;

interface EffortTotal {
  setCount: number;
  best?: LoggedSet;
}

const NO_EFFORT: EffortTotal = { setCount: 0 };

const together = (a: EffortTotal, b: EffortTotal = NO_EFFORT): EffortTotal => ({
  setCount: a.setCount + b.setCount,
  best: !a.best || (b.best && beats(b.best, a.best)) ? b.best : a.best,
});

const withEffort = (total: EffortTotal, effort: PerformedExercise): EffortTotal =>
  together(total, { setCount: effort.sets.length, best: bestSetOf([effort]) });

export const workoutDigest = memoByIdentity((month: readonly WorkoutSession[]) => {
  const byExercise: Record<string, EffortTotal> = {};
  for (const effort of month.flatMap(({ exercises }) => exercises)) {
    const key = effortKey(effort.exerciseId, effort.timed);
    byExercise[key] = withEffort(byExercise[key] ?? NO_EFFORT, effort);
  }
  return { setCount: sumOf(month, setsDone), byExercise };
});

/** Over all time, or over the months before `end`. */
export const totalEffortAt = (
  history: WorkoutHistory,
  exerciseId: string,
  timed: boolean,
  end?: Month,
): EffortTotal =>
  monthsOf(history)
    .filter((month) => !end || month < end)
    .map((month) => workoutDigest(rowsIn(history, month)).byExercise[effortKey(exerciseId, timed)])
    .reduce(together, NO_EFFORT);

function effortsIn(month: readonly WorkoutSession[], exerciseId: string, timed: boolean): Effort[] {
  if (!workoutDigest(month).byExercise[effortKey(exerciseId, timed)]) return [];
  return month.flatMap(({ date, startedAt, exercises }) =>
    exercises
      .filter((exercise) => exercise.exerciseId === exerciseId && exercise.timed === timed)
      .map((exercise) => ({ ...exercise, date, startedAt })),
  );
}

/** Oldest first. */
export function* effortsByMonth(
  history: WorkoutHistory,
  exerciseId: string,
  timed: boolean,
): Generator<Effort[]> {
  for (const month of shardsOf(history)) yield effortsIn(month, exerciseId, timed);
}

export const effortsAt = (history: WorkoutHistory, exerciseId: string, timed: boolean): Effort[] =>
  [...effortsByMonth(history, exerciseId, timed)].flat();

/** With `targetReps`, the latest that aimed at so many. Earlier months are not read. */
export function latestEffortAt(
  history: WorkoutHistory,
  exerciseId: string,
  timed: boolean,
  targetReps?: number,
): Effort | undefined {
  for (const month of shardsOf(history).reverse()) {
    const latest = effortsIn(month, exerciseId, timed).findLast(
      (effort) => targetReps === undefined || effort.targetReps === targetReps,
    );
    if (latest) return latest;
  }
  return undefined;
}

/** The index of the set that beat everything before this workout. A first go has nothing to beat. */
export function recordSetIn(
  history: WorkoutHistory,
  session: WorkoutSession,
  { exerciseId, timed, sets }: PerformedExercise,
): number | undefined {
  const month = monthOf(session.date);
  const { best: before } = effortsIn(rowsIn(history, month), exerciseId, timed)
    .filter(({ startedAt }) => startedAt < session.startedAt)
    .reduce(withEffort, totalEffortAt(history, exerciseId, timed, month));
  const best = bestSetOf(session.exercises.filter((exercise) => exercise.exerciseId === exerciseId));
  return before && best && beats(best, before) && sets.includes(best) ? sets.indexOf(best) : undefined;
}

/** Each day's highest weight or rep count, oldest first. */
export function dailyBests(
  efforts: readonly Effort[],
  figure: keyof LoggedSet,
): { day: Day; value: number }[] {
  const bests = new Map<Day, number>();
  for (const { date, sets } of efforts)
    bests.set(date, Math.max(bests.get(date) ?? 0, ...sets.map((set) => set[figure])));
  return Array.from(bests, ([day, value]) => ({ day, value })).sort((a, b) => (a.day < b.day ? -1 : 1));
}
