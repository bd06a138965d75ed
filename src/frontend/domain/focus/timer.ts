import type { Day } from '../calendar/day';
import type { ClockTime } from '../calendar/wallClock';
import type { NumberRange } from '../text/typedNumber';

export interface FocusSettings {
  workMin: number;
  shortMin: number;
  longMin: number;
  cyclesBeforeLong: number;
}

export const DEFAULT_FOCUS_SETTINGS: FocusSettings = {
  workMin: 25,
  shortMin: 5,
  longMin: 15,
  cyclesBeforeLong: 4,
};

/** What a person can choose. The timer itself runs any stored length. */
export const FOCUS_RANGES: Readonly<Record<keyof FocusSettings, NumberRange>> = {
  workMin: { min: 5, max: 90 },
  shortMin: { min: 1, max: 30 },
  longMin: { min: 5, max: 60 },
  cyclesBeforeLong: { min: 2, max: 8 },
};

export const FOCUS_SETTING_NAMES = Object.keys(FOCUS_RANGES) as readonly (keyof FocusSettings)[];

/** A stretch of work. Breaks are not recorded. */
export interface FocusSession {
  id: string;
  taskId: string | null;
  plannedSec: number;
  actualSec: number;
  completed: boolean;
  startedAt: number;
  /** The wall clock when it began. */
  date: Day;
  time: ClockTime;
}

/** A running phase keeps its end, not a count, so it needs no running app. */
export type Countdown = { status: 'running'; endsAt: number } | { status: 'paused'; leftMs: number };

export type ActivePhase = { plannedSec: number; countdown: Countdown } & (
  | { phase: 'work'; began: Pick<FocusSession, 'id' | 'startedAt' | 'date' | 'time'> }
  | { phase: 'shortBreak' | 'longBreak' }
);

export interface FocusTimer {
  taskId: string | null;
  /** Work phases completed since the last long break. */
  cyclesDone: number;
  /** `null` while it waits for the person to start work. */
  active: ActivePhase | null;
  /** The latest work phase ran to its end, so the linked task may be finished. */
  workCompleted: boolean;
}

export const IDLE_TIMER: FocusTimer = { taskId: null, cyclesDone: 0, active: null, workCompleted: false };

export const runningFor = (ms: number, from: number): Countdown => ({ status: 'running', endsAt: from + ms });

export function msLeft({ countdown, plannedSec }: ActivePhase, now: number): number {
  const left = countdown.status === 'running' ? countdown.endsAt - now : countdown.leftMs;
  return Math.min(plannedSec * 1000, Math.max(0, left));
}

export const phaseEnd = ({ active }: FocusTimer): number | undefined =>
  active?.countdown.status === 'running' ? active.countdown.endsAt : undefined;

/** The break starts by itself the moment work ends. */
export function afterWork(
  timer: FocusTimer,
  settings: FocusSettings,
  endedAt: number,
  completed: boolean,
): FocusTimer {
  const cyclesDone = timer.cyclesDone + Number(completed);
  const isLong = cyclesDone >= settings.cyclesBeforeLong;
  const plannedSec = (isLong ? settings.longMin : settings.shortMin) * 60;
  const countdown = runningFor(plannedSec * 1000, endedAt);
  const active: ActivePhase = { phase: isLong ? 'longBreak' : 'shortBreak', plannedSec, countdown };
  return { ...timer, cyclesDone, workCompleted: completed, active };
}

/** Work never starts by itself. */
export const afterBreak = (timer: FocusTimer): FocusTimer => ({
  ...timer,
  cyclesDone: timer.active?.phase === 'longBreak' ? 0 : timer.cyclesDone,
  active: null,
});
