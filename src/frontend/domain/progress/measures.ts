import { sumOverMonths } from '../common/byMonth';
import { memoByIdentity } from '../common/memo';
import type { Day } from '../calendar/day';
import { focusDigest } from '../focus/statistics';
import { standingToday } from '../habits/standing';
import { type DailyGoal, goalOn } from '../profile/profile';
import { type Tally, type XpEvent, lifetimeTally, totalXp, xpDigest } from '../xp/ledger';
import { levelAt } from '../xp/level';
import { challengesWon } from './challenge';
import type { ProgressFacts } from './facts';

type Measure = (facts: ProgressFacts) => number;

export const lifetime =
  (figure: keyof Tally): Measure =>
  ({ xpEvents }) =>
    lifetimeTally(xpEvents)[figure];

export const currentLevel: Measure = ({ xpEvents }) => levelAt(totalXp(xpEvents)).level;

export const weeksWon: Measure = ({ challenges }) => challengesWon(challenges).length;

/** A run that broke off short of the length is no progress towards it, so the live streak stands in. */
export const streakTowards =
  (length: number): Measure =>
  ({ habits, habitLogs, today }) =>
    Math.max(
      0,
      ...habits
        .map((habit) => standingToday(habit, habitLogs, today))
        .map(({ best, streak }) => (best >= length ? best : streak)),
    );

const goalDaysUnder = memoByIdentity((goals: readonly DailyGoal[]) =>
  memoByIdentity(
    (events: readonly XpEvent[]) =>
      Object.entries(xpDigest(events).xpByDay).filter(([day, xp]) => xp >= goalOn(goals, day as Day)).length,
  ),
);

export const goalDays: Measure = ({ xpEvents, profile }) =>
  sumOverMonths(xpEvents, goalDaysUnder(profile.dailyGoals));

export const focusDays: Measure = ({ xpEvents }) =>
  sumOverMonths(xpEvents, (events) => xpDigest(events).focusDays);

export const focusHours: Measure = ({ focusSessions }) =>
  Math.floor(sumOverMonths(focusSessions, (rows) => focusDigest(rows).completedSeconds) / 3600);
