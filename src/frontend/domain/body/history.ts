import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import { sundayOf } from '../calendar/spans';
import { type MonthlyRows, rowsIn } from '../common/byMonth';
import { sumOf } from '../common/lists';
import type { WorkoutSession } from './records';

export type WorkoutHistory = MonthlyRows<WorkoutSession>;
type Performed = Pick<WorkoutSession, 'exercises'>;

export const setsDone = ({ exercises }: Performed): number => sumOf(exercises, ({ sets }) => sets.length);

/** Weight times reps. A weight that is held for a time is not lifted, and adds nothing. */
export const liftedKg = ({ exercises }: Performed): number =>
  sumOf(exercises, ({ timed, sets }) => (timed ? 0 : sumOf(sets, ({ reps, weightKg }) => reps * weightKg)));

export const secondsTrained = ({ startedAt, endedAt }: WorkoutSession): number =>
  Math.round((endedAt - startedAt) / 1000);

export function workoutsInWeek(history: WorkoutHistory, monday: Day): WorkoutSession[] {
  const sunday = sundayOf(monday);
  return [...new Set([monthOf(monday), monthOf(sunday)])]
    .flatMap((month) => rowsIn(history, month))
    .filter(({ date }) => date >= monday && date <= sunday);
}
