import { MS_IN_MINUTE } from '../../domain/calendar/wallClock';
import { appendRow, latestRows } from '../../domain/common/byMonth';
import { type Refusal, isRefusal } from '../../domain/common/refusal';
import {
  type ActivePhase,
  FOCUS_RANGES,
  FOCUS_SETTING_NAMES,
  type FocusSettings,
  afterBreak,
  afterWork,
  msLeft,
  phaseEnd,
  runningFor,
} from '../../domain/focus/timer';
import { checkRange } from '../../domain/text/typedNumber';
import { XP_FOR, recordXp } from '../../domain/xp/ledger';
import { taskById } from '../selectors/tasks';
import type { Stamp, State } from '../state';
import { moveTask } from './board';

const withActive = (state: State, active: ActivePhase | null): State => ({
  ...state,
  focusTimer: { ...state.focusTimer, active },
});

/** Saves the work under way as of `at`. Only work that ran to its end pays. */
function recordWork(state: State, at: number): State {
  const { active, taskId } = state.focusTimer;
  if (active?.phase !== 'work') return state;
  const { began, plannedSec } = active;
  const left = msLeft(active, at);
  const session = {
    ...began,
    taskId,
    plannedSec,
    actualSec: plannedSec - Math.ceil(left / 1000),
    completed: left === 0,
  };
  const focusSessions = appendRow(state.focusSessions, began.date, session);
  if (!session.completed) return { ...state, focusSessions };
  const event = {
    sourceType: 'focus',
    sourceId: began.id,
    xp: XP_FOR.focus,
    date: began.date,
    createdAt: at,
  } as const;
  return { ...state, focusSessions, xpEvents: recordXp(state.xpEvents, event) };
}

function endPhase(state: State, at: number): State {
  const { focusTimer, focusSettings } = state;
  const { active } = focusTimer;
  if (!active) return state;
  if (active.phase !== 'work') return { ...state, focusTimer: afterBreak(focusTimer) };
  return {
    ...recordWork(state, at),
    focusTimer: afterWork(focusTimer, focusSettings, at, msLeft(active, at) === 0),
  };
}

const NIGHTS_REST_MS = 5 * 60 * MS_IN_MINUTE;

/** A new day counts its cycles from one, but not for someone who is working through midnight. */
function restOvernight(state: State, { now, today }: Stamp): State {
  const { focusTimer, focusSessions } = state;
  if (focusTimer.active || focusTimer.cyclesDone === 0) return state;
  const [latest] = latestRows(focusSessions, 1);
  if (latest && (latest.date === today || now - latest.startedAt < NIGHTS_REST_MS)) return state;
  return { ...state, focusTimer: { ...focusTimer, cyclesDone: 0 } };
}

/** Ends each phase whose time ran out, at its stored end. */
export function settleTimer(state: State, stamp: Stamp): State {
  const end = phaseEnd(state.focusTimer);
  return end !== undefined && end <= stamp.now
    ? settleTimer(endPhase(state, end), stamp)
    : restOvernight(state, stamp);
}

const stopTimer = (state: State, _: object, { now }: Stamp): State =>
  state.focusTimer.active ? { ...recordWork(state, now), focusTimer: afterBreak(state.focusTimer) } : state;

/** Moving to another task stops what is running, so its minutes stay with the task they were for. */
function linkTask(state: State, { taskId }: { taskId: string | null }, stamp: Stamp): State {
  if (state.focusTimer.taskId === taskId) return state;
  const stopped = stopTimer(state, {}, stamp);
  return { ...stopped, focusTimer: { ...stopped.focusTimer, taskId, workCompleted: false } };
}

/** So that the next session is not counted towards a task that is already done. */
const dropFinishedTask = (state: State, _: object, stamp: Stamp): State =>
  !state.focusTimer.active && taskById(state, state.focusTimer.taskId)?.column === 'done'
    ? linkTask(state, { taskId: null }, stamp)
    : state;

function startWork(state: State, _: object, stamp: Stamp): State {
  if (state.focusTimer.active) return state;
  const plannedSec = state.focusSettings.workMin * 60;
  const began = { id: stamp.id, startedAt: stamp.now, date: stamp.today, time: stamp.time };
  const active: ActivePhase = {
    phase: 'work',
    plannedSec,
    began,
    countdown: runningFor(plannedSec * 1000, stamp.now),
  };
  const started = { ...state, focusTimer: { ...state.focusTimer, active, workCompleted: false } };
  const task = taskById(state, state.focusTimer.taskId);
  const moved =
    task?.column === 'todo' ? moveTask(started, { id: task.id, column: 'doing' }, stamp) : started;
  return isRefusal(moved) ? started : moved;
}

function pauseTimer(state: State, _: object, { now }: Stamp): State {
  const { active } = state.focusTimer;
  if (active?.countdown.status !== 'running') return state;
  return withActive(state, { ...active, countdown: { status: 'paused', leftMs: msLeft(active, now) } });
}

function resumeTimer(state: State, _: object, { now }: Stamp): State {
  const { active } = state.focusTimer;
  if (active?.countdown.status !== 'paused') return state;
  return withActive(state, { ...active, countdown: runningFor(active.countdown.leftMs, now) });
}

const skipPhase = (state: State, _: object, { now }: Stamp): State => endPhase(state, now);

/** The phase under way keeps the length it began with. */
function configureTimer(
  state: State,
  { changes }: { changes: Partial<FocusSettings> },
): State | Refusal<'outOfRange'> {
  for (const name of FOCUS_SETTING_NAMES) {
    const refusal = changes[name] !== undefined && checkRange(changes[name], FOCUS_RANGES[name], name);
    if (refusal) return refusal;
  }
  return { ...state, focusSettings: { ...state.focusSettings, ...changes } };
}

export const focusHandlers = {
  'focus/configure': configureTimer,
  'focus/link': linkTask,
  'focus/dropFinishedTask': dropFinishedTask,
  'focus/start': startWork,
  'focus/pause': pauseTimer,
  'focus/resume': resumeTimer,
  'focus/skip': skipPhase,
  'focus/stop': stopTimer,
};
