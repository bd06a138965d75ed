import { countRows, sumOverMonths } from '../common/byMonth';
import { memoByIdentity } from '../common/memo';
import type { AchievementRule } from '../progress/achievement';
import { workoutDigest } from './efforts';
import type { BodyRecords, Measurement } from './records';

const daysMeasuredIn = memoByIdentity(
  (month: readonly Measurement[]) => new Set(month.map(({ date }) => date)).size,
);

const daysMeasured = ({ measurements }: BodyRecords): number => sumOverMonths(measurements, daysMeasuredIn);
const setsLogged = ({ workoutSessions }: BodyRecords): number =>
  sumOverMonths(workoutSessions, (month) => workoutDigest(month).setCount);
const workoutsFinished = ({ workoutSessions }: BodyRecords): number => countRows(workoutSessions);

export const BODY_ACHIEVEMENTS = [
  { code: 'firstWorkout', icon: 'barbell', target: 1, measure: workoutsFinished },
  { code: 'daysMeasured10', icon: 'scale', target: 10, measure: daysMeasured },
  { code: 'workouts50', icon: 'fitness', target: 50, measure: workoutsFinished },
  { code: 'sets2500', icon: 'body', target: 2500, measure: setsLogged },
] as const satisfies readonly AchievementRule<BodyRecords>[];
