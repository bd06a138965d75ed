import { WEEKDAYS, addDays, weekOf } from '../calendar/day';
import { mondaysUpTo } from '../calendar/spans';
import { sumOf } from '../common/lists';
import type { FocusArea } from '../profile/profile';
import { countInWeek, daysLeftInWeek, pastChallenges } from './challenge';
import type { ProgressFacts } from './facts';
import { CHALLENGE_TYPES, type Challenge, type ChallengeType } from './records';

const TYPES_FOR: Partial<Record<FocusArea, readonly ChallengeType[]>> = {
  habits: ['habitDays'],
  tasks: ['tasksDone', 'focusMinutes'],
};

/** A whole week's target with no history to go by, its bounds, and what it is rounded up to. */
const SIZES: Record<ChallengeType, { first: number; least: number; most: number; step: number }> = {
  habitDays: { first: 5, least: 3, most: 7, step: 1 },
  tasksDone: { first: 5, least: 3, most: 100, step: 1 },
  focusMinutes: { first: 100, least: 50, most: 1500, step: 25 },
};

const RECENT_WEEKS = 4;
const STRETCH_PERCENT = 110;

function nextType(facts: ProgressFacts): ChallengeType {
  const chosen = facts.profile.focusAreas.flatMap((area) => TYPES_FOR[area] ?? []);
  const types: readonly ChallengeType[] = chosen.length > 0 ? chosen : CHALLENGE_TYPES;
  const [latest] = pastChallenges(facts);
  return types[(types.findIndex((type) => type === latest?.type) + 1) % types.length] as ChallengeType;
}

/** A tenth over the average of the recent weeks that had any: weeks of 8, 0 and 12 tasks ask for 11. */
function wholeWeekTarget(facts: ProgressFacts, type: ChallengeType): number {
  const { first, least, most } = SIZES[type];
  const counts = mondaysUpTo(addDays(weekOf(facts.today), -1), RECENT_WEEKS)
    .map((weekStart) => countInWeek(facts, { type, weekStart }))
    .filter((count) => count > 0);
  if (counts.length === 0) return first;
  const stretched = Math.ceil(sumOf(counts, (count) => count * STRETCH_PERCENT) / (counts.length * 100));
  return Math.min(most, Math.max(least, stretched));
}

/** The challenge for today's week, cut down to the days that are left of it. */
export function planChallenge(facts: ProgressFacts): Challenge {
  const type = nextType(facts);
  const { step } = SIZES[type];
  const steps = (wholeWeekTarget(facts, type) * daysLeftInWeek(facts.today)) / (WEEKDAYS.length * step);
  return { weekStart: weekOf(facts.today), type, target: Math.ceil(steps) * step, result: null };
}
