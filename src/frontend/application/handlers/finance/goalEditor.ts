import { findById } from '../../../domain/common/lists';
import { isRefusal, refuse } from '../../../domain/common/refusal';
import { stillOpen, tidyName } from '../../../domain/finance/lookup';
import type { AutoContribution, FinanceGoal } from '../../../domain/finance/records';
import { rhythmFrom } from '../../../domain/finance/rhythm';
import { netFlow, postedIn } from '../../../domain/finance/totals';
import { goalTransfer } from '../../../domain/finance/transfers';
import type { Stamp, State } from '../../state';
import {
  type FinanceChange,
  type FinanceRefusal,
  type Payment,
  type TypedAmounts,
  addTransaction,
  checkName,
  readAmount,
  readPayment,
} from './change';
import { runContributions, withGoal } from './contributions';

/** `amount`, `accountId` and `nextRun` describe the automatic contribution. */
export interface GoalForm
  extends TypedAmounts<'target' | 'saved'>, Payment, Pick<AutoContribution, 'nextRun'> {
  id?: string;
  name: string;
  frequency: AutoContribution['frequency'] | 'off';
  /** What the field held at first: only a change to it corrects the saved amount. */
  savedShown?: string;
}

function readAuto(
  state: State,
  form: GoalForm,
  old: FinanceGoal['auto'],
): FinanceGoal['auto'] | FinanceRefusal<'dayHasPassed'> {
  const { frequency, nextRun } = form;
  if (frequency === 'off') return null;
  const payment = readPayment(state, form);
  if (isRefusal(payment)) return payment;
  if (nextRun < state.today) return refuse('dayHasPassed', 'nextRun');
  return {
    ...rhythmFrom(nextRun, frequency, old),
    amount: payment.amount,
    sourceAccountId: payment.accountId,
    nextRun,
    skippedRuns: old?.skippedRuns ?? [],
  };
}

/** A first run that is set for today happens at once. */
function saveGoal(state: State, form: GoalForm, stamp: Stamp): FinanceChange<'dayHasPassed'> {
  const { id = stamp.id } = form;
  const old = findById(stillOpen(state.financeGoals), id);
  if (form.id && !old) return refuse('gone');
  const target = checkName(form.name) ?? readAmount(state, form, 'target');
  if (isRefusal(target)) return target;
  const flow = netFlow(postedIn(state), id);
  const saved =
    old && form.saved === form.savedShown
      ? old.openingAmount + flow
      : readAmount(state, form, 'saved', 'zero');
  if (isRefusal(saved)) return saved;
  const auto = readAuto(state, form, old?.auto ?? null);
  if (isRefusal(auto)) return auto;
  const goal = { id, name: tidyName(form.name), target, openingAmount: saved - flow, auto, closed: false };
  return runContributions(withGoal(state, goal));
}

/** What it holds goes back to the given account. */
function deleteGoal(
  state: State,
  { id, accountId }: { id: string; accountId: string },
  stamp: Stamp,
): FinanceChange {
  const goal = findById(stillOpen(state.financeGoals), id);
  if (!goal) return refuse('gone');
  const amount = goal.openingAmount + netFlow(state.transactions, id);
  if (amount > 0 && !findById(state.accounts, accountId)) return refuse('pickAccount', 'accountId');
  const refund = goalTransfer(stamp.id, stamp.today, { amount, accountId, fromGoalId: id });
  const emptied = amount > 0 ? addTransaction(state, refund) : state;
  return isRefusal(emptied) ? emptied : withGoal(emptied, { ...goal, auto: null, closed: true });
}

export const goalEditorHandlers = {
  'financeGoal/save': saveGoal,
  'financeGoal/delete': deleteGoal,
};
