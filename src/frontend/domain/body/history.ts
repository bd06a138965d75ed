import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import { sundayOf } from '../calendar/spans';
import { type MonthlyRows, allRows, rowsIn, shardsOf } from '../common/byMonth';
import { sumOf } from '../common/lists';
import { memoByIdentity } from '../common/memo';
import type { LoggedSet, PerformedExercise, WorkoutSession } from './records';

export type WorkoutHistory = MonthlyRows<WorkoutSession>;
type Performed = Pick<WorkoutSession, 'exercises'>;

export const setsDone = ({ exercises }: Performed): number => sumOf(exercises, ({ sets }) => sets.length);

/** Weight times reps. A weight that is held for a time is not lifted, and adds nothing. */
export const liftedKg = ({ exercises }: Performed): number =>
  sumOf(exercises, ({ timed, sets }) => (timed ? 0 : sumOf(sets, ({ reps, weightKg }) => reps * weightKg)));

export const secondsTrained = ({ startedAt, endedAt }: WorkoutSession): number =>
  Math.round((endedAt - startedAt) / 1000);

export const newestWorkouts = memoByIdentity((history: WorkoutHistory) => allRows(history).reverse());

export function workoutsInWeek(history: WorkoutHistory, monday: Day): WorkoutSession[] {
  const sunday = sundayOf(monday);
  return [...new Set([monthOf(monday), monthOf(sunday)])]
    .flatMap((month) => rowsIn(history, month))
    .filter(({ date }) => date >= monday && date <= sunday);
}

/** Heavier wins, and at the same weight more reps. */
const beats = (a: LoggedSet, b: LoggedSet): boolean => (a.weightKg - b.weightKg || a.reps - b.reps) > 0;

export const bestSetOf = (efforts: readonly Pick<PerformedExercise, 'sets'>[]): LoggedSet | undefined =>
  efforts
    .flatMap(({ sets }) => sets)
    .reduce<LoggedSet | undefined>((best, set) => (!best || beats(set, best) ? set : best), undefined);

/** One exercise as it went in one workout. */
export interface Effort extends PerformedExercise, Pick<WorkoutSession, 'date' | 'startedAt'> {}

const effortsIn = memoByIdentity((month: readonly WorkoutSession[]) => {
  const byExercise = new Map<string, Effort[]>();
  for (const { date, startedAt, exercises } of month) {
    for (const exercise of exercises) {
      const earlier = byExercise.get(exercise.exerciseId) ?? [];
      byExercise.set(exercise.exerciseId, [...earlier, { ...exercise, date, startedAt }]);
    }
  }
  return byExercise;
});

/** Oldest first. */
export const effortsAt = (history: WorkoutHistory, exerciseId: string, timed: boolean): Effort[] =>
  shardsOf(history)
    .flatMap((month) => effortsIn(month).get(exerciseId) ?? [])
    // A custom exercise can change between reps and seconds, and the two do not compare.
    .filter((effort) => effort.timed === timed);

/** The index of the set that beat everything before this workout. A first go has nothing to beat. */
export function recordSetIn(
  history: WorkoutHistory,
  session: WorkoutSession,
  { exerciseId, timed, sets }: PerformedExercise,
): number | undefined {
  const earlier = effortsAt(history, exerciseId, timed).filter(
    ({ startedAt }) => startedAt < session.startedAt,
  );
  const before = bestSetOf(earlier);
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
