import type { Day } from '../calendar/day';
import { monthOf } from '../calendar/month';
import { type MonthlyRows, appendRow, rowsIn } from '../common/byMonth';
import { memoByIdentity } from '../common/memo';

/** Storage names a source by its place here, so a new one goes last. */
export const XP_SOURCES = ['task', 'habit', 'focus', 'challenge', 'achievement'] as const;
export type XpSource = (typeof XP_SOURCES)[number];

/** Events outlive what earned them. Nothing refers to one, so they carry no id. */
export interface XpEvent {
  sourceType: XpSource;
  sourceId: string;
  xp: number;
  /** The day the XP counts towards, which a back-fill or a take-back sets in the past. */
  date: Day;
  createdAt: number;
}

export type Ledger = MonthlyRows<XpEvent>;

export const XP_FOR = {
  habit: 10,
  task: { low: 10, medium: 20, high: 40 },
  focus: 5,
  challenge: 100,
  achievement: 50,
} as const;

export const recordXp = (ledger: Ledger, event: XpEvent): Ledger => appendRow(ledger, event.date, event);

/** XP, and how many times each source paid. A take-back cancels the payment it reverses. */
export type Tally = Record<'xp' | 'ticks' | 'tasks' | 'highTasks' | 'sessions', number>;

const blankTally = (): Tally => ({ xp: 0, ticks: 0, tasks: 0, highTasks: 0, sessions: 0 });

function sumTallies(tallies: Iterable<Tally>): Tally {
  const sum = blankTally();
  for (const { xp, ticks, tasks, highTasks, sessions } of tallies) {
    sum.xp += xp;
    sum.ticks += ticks;
    sum.tasks += tasks;
    sum.highTasks += highTasks;
    sum.sessions += sessions;
  }
  return sum;
}

/** One pass over a month's events serves the daily goal, challenges and achievements. */
const talliesByDay = memoByIdentity((events: readonly XpEvent[]): ReadonlyMap<Day, Tally> => {
  const days = new Map<Day, Tally>();
  for (const { date, xp, sourceType } of events) {
    let tally = days.get(date);
    if (!tally) days.set(date, (tally = blankTally()));
    tally.xp += xp;
    if (sourceType === 'habit') tally.ticks += 1;
    else if (sourceType === 'focus') tally.sessions += 1;
    else if (sourceType === 'task') {
      tally.tasks += Math.sign(xp);
      if (Math.abs(xp) === XP_FOR.task.high) tally.highTasks += Math.sign(xp);
    }
  }
  return days;
});

interface XpDigest extends Tally {
  xpByDay: Record<Day, number>;
  focusDays: number;
}

export const xpDigest = memoByIdentity((events: readonly XpEvent[]): XpDigest => {
  const days = [...talliesByDay(events)];
  return {
    ...sumTallies(talliesByDay(events).values()),
    xpByDay: Object.fromEntries(days.map(([day, { xp }]) => [day, xp])),
    focusDays: days.filter(([, { sessions }]) => sessions > 0).length,
  };
});

export const lifetimeTally = memoByIdentity((ledger: Ledger) =>
  sumTallies(Object.values(ledger.byMonth).map(xpDigest)),
);

export const tallyOn = (ledger: Ledger, day: Day): Tally =>
  talliesByDay(rowsIn(ledger, monthOf(day))).get(day) ?? blankTally();

export const totalXp = (ledger: Ledger): number => lifetimeTally(ledger).xp;

export const xpOn = (ledger: Ledger, day: Day): number => tallyOn(ledger, day).xp;
