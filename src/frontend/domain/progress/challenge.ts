import { type Day, WEEKDAYS, weekOf, weekdayOf } from '../calendar/day';
import { daysOfWeek } from '../calendar/spans';
import { sumOf } from '../common/lists';
import { memoByIdentity } from '../common/memo';
import { focusOnDay } from '../focus/statistics';
import { tallyOn } from '../xp/ledger';
import type { ProgressFacts } from './facts';
import type { Challenge, ChallengeType } from './records';

type Activity = Pick<ProgressFacts, 'xpEvents' | 'focusSessions'>;

// Ticks and tasks are counted from the ledger, so deleting a habit or a task takes nothing away.
const COUNTERS: Record<ChallengeType, (activity: Activity, days: readonly Day[]) => number> = {
  habitDays: ({ xpEvents }, days) => days.filter((day) => tallyOn(xpEvents, day).ticks > 0).length,
  tasksDone: ({ xpEvents }, days) => sumOf(days, (day) => tallyOn(xpEvents, day).tasks),
  focusMinutes: ({ focusSessions }, days) =>
    Math.floor(sumOf(days, (day) => focusOnDay(focusSessions, day).seconds) / 60),
};

/** Today is one of them. */
export const daysLeftInWeek = (today: Day): number => WEEKDAYS.length + 1 - weekdayOf(today);

export const countOnDay = (activity: Activity, type: ChallengeType, day: Day): number =>
  COUNTERS[type](activity, [day]);

export const countInWeek = (
  activity: Activity,
  { type, weekStart }: Pick<Challenge, 'type' | 'weekStart'>,
): number => COUNTERS[type](activity, daysOfWeek(weekStart));

export const isWon = ({ result, target }: Challenge): boolean => result !== null && result >= target;

export const challengesWon = memoByIdentity((challenges: readonly Challenge[]): readonly Challenge[] =>
  challenges.filter(isWon),
);

export function challengeOn(challenges: readonly Challenge[], day: Day): Challenge | undefined {
  const week = weekOf(day);
  return challenges.findLast(({ weekStart }) => weekStart === week);
}

/** Newest first. */
export function pastChallenges({ challenges, today }: ProgressFacts): Challenge[] {
  const week = weekOf(today);
  return challenges.filter(({ weekStart }) => weekStart < week).reverse();
}
