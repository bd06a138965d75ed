import { REST_STEP_SEC } from '../../../domain/body/exercises';
import { hasSetsLeft, nextOpenExercise, nextSetOf } from '../../../domain/body/liveWorkout';
import { BODY_RANGES, type LiveExercise } from '../../../domain/body/records';
import { type SetRefusal, type TypedSet, readSet } from '../../../domain/body/typedSet';
import { isRefusal } from '../../../domain/common/refusal';
import type { Stamp, State } from '../../state';
import { withLive } from './workouts';

const inHand = ({ liveWorkout }: State): LiveExercise | undefined =>
  liveWorkout?.exercises[liveWorkout.current];

const withInHand = (state: State, changes: Partial<LiveExercise>): State =>
  withLive(state, {
    exercises: state.liveWorkout?.exercises.map((each) =>
      each === inHand(state) ? { ...each, ...changes } : each,
    ),
  });

/** Moves on to the next set and starts the rest before it. Nothing follows the last set, so it has no rest. */
function logSet(state: State, typed: TypedSet, { now }: Stamp): State | SetRefusal {
  const exercise = inHand(state);
  if (!exercise || !hasSetsLeft(exercise)) return state;
  const set = readSet(nextSetOf(exercise), typed, state.profile.units);
  if (isRefusal(set)) return set;

  const logged = withInHand(state, { sets: [...exercise.sets, set] });
  const current = logged.liveWorkout ? nextOpenExercise(logged.liveWorkout) : undefined;
  if (current === undefined) return withLive(logged, { lastSetAt: now, rest: null });
  const seconds = exercise.restSec;
  const rest = seconds > 0 ? { seconds, endsAt: now + seconds * 1000 } : null;
  return withLive(logged, { lastSetAt: now, rest, current });
}

function correctSet(state: State, { index, ...typed }: TypedSet & { index: number }): State | SetRefusal {
  const sets = inHand(state)?.sets ?? [];
  const logged = sets[index];
  if (!logged) return state;
  const set = readSet(logged, typed, state.profile.units);
  return isRefusal(set)
    ? set
    : withInHand(state, { sets: sets.map((each, at) => (at === index ? set : each)) });
}

/** The set is then open again. */
const removeSet = (state: State, { index }: { index: number }): State =>
  withInHand(state, { sets: inHand(state)?.sets.filter((_, at) => at !== index) });

const planExtraSet = (state: State): State =>
  withInHand(state, { targetSets: Math.min(BODY_RANGES.sets.max, (inHand(state)?.targetSets ?? 0) + 1) });

function extendRest(state: State): State {
  const rest = state.liveWorkout?.rest;
  if (!rest) return state;
  return withLive(state, {
    rest: { seconds: rest.seconds + REST_STEP_SEC, endsAt: rest.endsAt + REST_STEP_SEC * 1000 },
  });
}

const skipRest = (state: State): State => withLive(state, { rest: null });

/** These all act on the exercise in hand. */
export const setHandlers = {
  'set/log': logSet,
  'set/correct': correctSet,
  'set/remove': removeSet,
  'set/planExtra': planExtraSet,
  'rest/extend': extendRest,
  'rest/skip': skipRest,
};
