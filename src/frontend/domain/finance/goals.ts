import { type Day, addDays } from '../calendar/day';
import { addMonths, dayIn, monthOf } from '../calendar/month';
import { sumOf } from '../common/lists';
import type { Money } from '../money/money';
import { transactionsFrom } from './history';
import type { Books, FinanceGoal } from './records';
import { daysInRhythm } from './rhythm';
import { savedIn } from './totals';

export interface ComingContribution {
  goal: FinanceGoal;
  day: Day;
  amount: Money;
}

export const stillNeeded = (books: Books, goal: FinanceGoal): Money =>
  Math.max(0, goal.target - savedIn(books, goal));

/** What one run would move now: at 980 of 1,000, a contribution of 50 moves 20. */
export const runAmount = (books: Books, goal: FinanceGoal): Money =>
  Math.min(goal.auto?.amount ?? 0, stillNeeded(books, goal));

function plannedRuns(goal: FinanceGoal, needed: Money, lastDay: Day): ComingContribution[] {
  const { auto } = goal;
  if (!auto) return [];
  return daysInRhythm(auto.nextRun, lastDay, auto)
    .map((day, before) => ({ goal, day, amount: Math.min(auto.amount, needed - before * auto.amount) }))
    .filter(({ amount }) => amount > 0);
}

/** After a flight west, a run that was already made can be tomorrow's again, and so is still to come. */
export function comingContributions(books: Books, lastDay: Day): ComingContribution[] {
  const ahead = transactionsFrom(books, monthOf(books.today)).filter(({ date }) => date > books.today);
  return books.financeGoals.flatMap((goal) => {
    const made = ahead
      .filter(({ toGoalId }) => toGoalId === goal.id)
      .map(({ date, amount }) => ({ goal, day: date, amount }));
    const needed = stillNeeded(books, goal) - sumOf(made, ({ amount }) => amount);
    return [...made, ...plannedRuns(goal, needed, lastDay)];
  });
}

/** A goal that has been filled since has nothing to make up. */
export const skippedContributions = (books: Books): { goal: FinanceGoal; since: Day; count: number }[] =>
  books.financeGoals.flatMap((goal) => {
    const runs = goal.auto?.skippedRuns ?? [];
    return runs[0] && stillNeeded(books, goal) > 0 ? { goal, since: runs[0], count: runs.length } : [];
  });

const RUNS_IN_A_CENTURY = { weekly: 5200, monthly: 1200 };

/** The day of the run that reaches the target. There is none once it is reached, or beyond a century. */
export function expectedFinish(books: Books, goal: FinanceGoal): Day | undefined {
  const { auto } = goal;
  if (!auto) return undefined;
  const laterRuns = Math.ceil(stillNeeded(books, goal) / auto.amount) - 1;
  if (laterRuns < 0 || laterRuns > RUNS_IN_A_CENTURY[auto.frequency]) return undefined;
  return auto.frequency === 'weekly'
    ? addDays(auto.nextRun, 7 * laterRuns)
    : dayIn(addMonths(monthOf(auto.nextRun), laterRuns), auto.dayOfMonth);
}
