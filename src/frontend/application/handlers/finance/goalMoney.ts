import type { Day } from '../../../domain/calendar/day';
import { findById } from '../../../domain/common/lists';
import { isRefusal, refuse } from '../../../domain/common/refusal';
import { goalTransfer } from '../../../domain/finance/transfers';
import type { Stamp, State } from '../../state';
import { type FinanceChange, type Payment, readPayment } from './change';
import { withGoal } from './contributions';
import { enterTransaction } from './transactions';

export interface GoalMove {
  id: string;
  /** `makeUp` adds money in place of the oldest skipped run. */
  way: 'add' | 'withdraw' | 'makeUp';
}

function keepSkipped(state: State, id: string, kept: (skipped: readonly Day[]) => Day[]): State {
  const goal = findById(state.financeGoals, id);
  if (!goal?.auto) return state;
  return withGoal(state, { ...goal, auto: { ...goal.auto, skippedRuns: kept(goal.auto.skippedRuns) } });
}

function moveGoalMoney(
  state: State,
  form: GoalMove & Payment,
  stamp: Stamp,
): FinanceChange<'accountHoldsLess'> {
  const { id, way } = form;
  if (!findById(state.financeGoals, id)) return refuse('gone');
  const payment = readPayment(state, form);
  if (isRefusal(payment)) return payment;
  const end = way === 'withdraw' ? { fromGoalId: id } : { toGoalId: id };
  return enterTransaction(
    way === 'makeUp' ? keepSkipped(state, id, (skipped) => skipped.slice(1)) : state,
    goalTransfer(stamp.id, stamp.today, { ...payment, ...end }),
  );
}

export const goalMoneyHandlers = {
  'financeGoal/move': moveGoalMoney,
  'financeGoal/dismissSkipped': (state: State, { id }: { id: string }): State =>
    keepSkipped(state, id, () => []),
};
