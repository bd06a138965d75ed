import { checkRoomFor, usualPlanFor } from '../../../domain/body/exercises';
import { setsDone } from '../../../domain/body/history';
import { finishedAt, readyToLog } from '../../../domain/body/liveWorkout';
import type { Exercise, LiveWorkout } from '../../../domain/body/records';
import { appendRow, findRow, removeRows } from '../../../domain/common/byMonth';
import { findById } from '../../../domain/common/lists';
import { type Refusal, refuse } from '../../../domain/common/refusal';
import type { Stamp, State } from '../../state';

export const withLive = (state: State, changes: Partial<LiveWorkout>): State =>
  state.liveWorkout ? { ...state, liveWorkout: { ...state.liveWorkout, ...changes } } : state;

/** Starting the workout that was begun earlier today carries on with it. */
function startWorkout(
  state: State,
  { templateId }: { templateId: string },
  { id, now, today, time }: Stamp,
): State | Refusal<'gone' | 'workoutUnderWay'> {
  if (state.liveWorkout?.templateId === templateId && state.liveWorkout.date === today) return state;
  if (state.liveWorkout) return refuse('workoutUnderWay', undefined, { name: state.liveWorkout.name });
  const template = findById(state.workoutTemplates, templateId);
  if (!template) return refuse('gone');
  const exercises = template.items.map((item) => readyToLog(state.workoutSessions, item));
  const began = { id, templateId, name: template.name, startedAt: now, date: today, time };
  return { ...state, liveWorkout: { ...began, exercises, current: 0, rest: null, lastSetAt: null } };
}

const turnToExercise = (state: State, { index }: { index: number }): State =>
  state.liveWorkout?.exercises[index] ? withLive(state, { current: index }) : state;

/** For this workout alone: its template stays as it is. */
function addExercises(
  state: State,
  { added }: { added: readonly Exercise[] },
): State | Refusal<'tooManyExercises'> {
  const planned = state.liveWorkout?.exercises ?? [];
  const extra = added.map((exercise) => readyToLog(state.workoutSessions, usualPlanFor(exercise)));
  const exercises = [...planned, ...extra];
  return (
    checkRoomFor(exercises.length) ??
    turnToExercise(withLive(state, { exercises }), { index: planned.length })
  );
}

function finishWorkout(state: State, _: object, { now }: Stamp): State | Refusal<'noSetsLogged'> {
  const live = state.liveWorkout;
  if (!live || setsDone(live) === 0) return refuse('noSetsLogged');
  const workoutSessions = appendRow(state.workoutSessions, live.date, finishedAt(live, now));
  return { ...state, workoutSessions, liveWorkout: null };
}

const discardWorkout = (state: State): State => ({ ...state, liveWorkout: null });

/** Undoes a discard, unless another workout has had a set logged since. */
const restoreWorkout = (state: State, { live }: { live: LiveWorkout }): State =>
  state.liveWorkout && setsDone(state.liveWorkout) > 0 ? state : { ...state, liveWorkout: live };

function deleteWorkout(state: State, { id }: { id: string }): State {
  const session = findRow(state.workoutSessions, id);
  if (!session) return state;
  return {
    ...state,
    workoutSessions: removeRows(state.workoutSessions, session.date, (row) => row === session),
  };
}

export const workoutHandlers = {
  'workout/start': startWorkout,
  'workout/turnTo': turnToExercise,
  'workout/addExercises': addExercises,
  'workout/finish': finishWorkout,
  'workout/discard': discardWorkout,
  'workout/restore': restoreWorkout,
  'workout/delete': deleteWorkout,
};
