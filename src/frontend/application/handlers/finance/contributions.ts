import { appendRow, findRow } from '../../../domain/common/byMonth';
import { findById, putById } from '../../../domain/common/lists';
import { runAmount } from '../../../domain/finance/goals';
import type { AutoContribution, FinanceGoal } from '../../../domain/finance/records';
import { dayAfter } from '../../../domain/finance/rhythm';
import { balanceOf } from '../../../domain/finance/totals';
import { goalTransfer } from '../../../domain/finance/transfers';
import type { State } from '../../state';

interface Run {
  goal: FinanceGoal;
  auto: AutoContribution;
}

export const withGoal = (state: State, goal: FinanceGoal): State => ({
  ...state,
  financeGoals: putById(state.financeGoals, goal),
});

function earliestDue({ financeGoals, today }: State): Run | undefined {
  let earliest: Run | undefined;
  for (const goal of financeGoals) {
    const { auto } = goal;
    if (auto && auto.nextRun <= today && (!earliest || auto.nextRun < earliest.auto.nextRun))
      earliest = { goal, auto };
  }
  return earliest;
}

/** A missed run sees the books as they stood on its own day. */
function runOnce(state: State, { goal, auto }: Run): State {
  const { nextRun: date, sourceAccountId: accountId } = auto;
  const thatDay = { ...state, today: date };
  const movedOn = (skippedRuns = auto.skippedRuns): State =>
    withGoal(state, { ...goal, auto: { ...auto, nextRun: dayAfter(date, auto), skippedRuns } });

  const id = `${goal.id}-${date}`;
  const amount = runAmount(thatDay, goal);
  if (amount === 0) return movedOn([]);
  if (findRow(state.transactions, id)) return movedOn();
  const account = findById(state.accounts, accountId);
  const otherSkips = auto.skippedRuns.filter((day) => day !== date);
  if (!account || balanceOf(thatDay, account) < amount) return movedOn([...otherSkips, date]);

  const transfer = goalTransfer(id, date, { amount, accountId, toGoalId: goal.id });
  return { ...movedOn(otherSkips), transactions: appendRow(state.transactions, date, transfer) };
}

/** Makes every run that is due, in date order across all goals. */
export function runContributions(state: State): State {
  let current = state;
  for (let run = earliestDue(current); run; run = earliestDue(current)) current = runOnce(current, run);
  return current;
}
