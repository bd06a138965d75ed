import { MS_IN_MINUTE } from '../calendar/wallClock';
import { sumOf } from '../common/lists';
import { bestSetOf, latestEffortAt } from './efforts';
import type { WorkoutHistory } from './history';
import type { LiveExercise, LiveWorkout, LoggedSet, TemplateItem, WorkoutSession } from './records';

type Plan = Omit<TemplateItem, 'id'>;

export function latestBestSet(
  history: WorkoutHistory,
  exerciseId: string,
  timed: boolean,
): LoggedSet | undefined {
  const latest = latestEffortAt(history, exerciseId, timed);
  return latest && bestSetOf([latest]);
}

/** The last go at this rep target, so that a heavy day does not fill in a light one. Failing that, the last weight. */
function offeredFor(history: WorkoutHistory, { exerciseId, timed, reps }: Plan): readonly LoggedSet[] {
  const alike = latestEffortAt(history, exerciseId, timed, reps);
  const latestBest = latestBestSet(history, exerciseId, timed);
  return alike?.sets ?? (latestBest ? [{ ...latestBest, reps }] : []);
}

export function readyToLog(history: WorkoutHistory, plan: Plan): LiveExercise {
  const { exerciseId, name, timed, sets: targetSets, reps: targetReps, restSec } = plan;
  return {
    exerciseId,
    name,
    timed,
    targetSets,
    targetReps,
    restSec,
    sets: [],
    offered: offeredFor(history, plan),
  };
}

/** Last time's set. Where last time kept one weight, today's is kept too: 60, 60, 60 begun at 62.5 stays there. */
export function nextSetOf({ sets, offered, targetReps }: LiveExercise): LoggedSet {
  const justDone = sets.at(-1);
  const lastTime = offered[sets.length];
  if (!lastTime) return justDone ?? { reps: targetReps, weightKg: 0 };
  const keptWeight = offered[sets.length - 1]?.weightKg === lastTime.weightKg;
  return justDone && keptWeight ? { ...lastTime, weightKg: justDone.weightKg } : lastTime;
}

export const hasSetsLeft = ({ sets, targetSets }: LiveExercise): boolean => sets.length < targetSets;

/** The sets logged so far, then what will be offered for the rest. */
export const expectedSets = (exercise: LiveExercise): readonly LoggedSet[] =>
  hasSetsLeft(exercise)
    ? expectedSets({ ...exercise, sets: [...exercise.sets, nextSetOf(exercise)] })
    : exercise.sets;

export const setsPlanned = ({ exercises }: LiveWorkout): number =>
  sumOf(exercises, ({ targetSets }) => targetSets);

/** The first exercise with sets left from the one in hand onward, going round to any that were skipped. */
export function nextOpenExercise({ exercises, current }: LiveWorkout): number | undefined {
  const open = exercises.flatMap((exercise, index) => (hasSetsLeft(exercise) ? index : []));
  return open.find((index) => index >= current) ?? open[0];
}

const FORGOTTEN_AFTER_MS = 30 * MS_IN_MINUTE;

/** A workout that was left running ends at its last set, not when it is found the next day. */
export function finishedAt(live: LiveWorkout, now: number): WorkoutSession {
  const { current, rest, lastSetAt, exercises, ...workout } = live;
  const end = lastSetAt !== null && now - lastSetAt > FORGOTTEN_AFTER_MS ? lastSetAt : now;
  return {
    ...workout,
    endedAt: Math.max(workout.startedAt, end),
    exercises: exercises
      .filter(({ sets }) => sets.length > 0)
      .map(({ targetSets, restSec, offered, ...performed }) => performed),
  };
}
