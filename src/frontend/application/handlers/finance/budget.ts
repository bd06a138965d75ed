import type { Month } from '../../../domain/calendar/month';
import { withShard } from '../../../domain/common/byMonth';
import { type Refusal, refuse } from '../../../domain/common/refusal';
import { assignmentOf, budgetOf, offerFor } from '../../../domain/finance/budget';
import type { Allocation, MonthBudget } from '../../../domain/finance/records';
import type { Money } from '../../../domain/money/money';
import type { State } from '../../state';

const withBudget = (state: State, month: Month, changes: Partial<MonthBudget>): State => ({
  ...state,
  budgets: withShard(state.budgets, month, { ...budgetOf(state, month), ...changes }),
});

/** With no amount, the envelope leaves that month's budget. */
export function withAllocation(state: State, month: Month, envelopeId: string, allocated?: Money): State {
  const others = budgetOf(state, month).allocations.filter((each) => each.envelopeId !== envelopeId);
  const added: Allocation[] = allocated === undefined ? [] : [{ envelopeId, allocated }];
  return withBudget(state, month, { allocations: [...others, ...added] });
}

function acceptOffer(state: State, { month }: { month: Month }): State {
  const offer = offerFor(state, month);
  if (!offer) return state;
  return withBudget(state, month, {
    allocations: [...budgetOf(state, month).allocations, ...offer.allocations],
  });
}

function markPlanned(
  state: State,
  { month }: { month: Month },
): State | Refusal<'moneyUnassigned' | 'moneyOverassigned' | 'nothingToPlan'> {
  const { income, leftToAssign } = assignmentOf(state, month);
  if (leftToAssign !== 0) return refuse(leftToAssign > 0 ? 'moneyUnassigned' : 'moneyOverassigned');
  return income === 0 ? refuse('nothingToPlan') : withBudget(state, month, { planned: true });
}

const setMethod = (state: State, { method }: { method: State['budgetMethod'] }): State => ({
  ...state,
  budgetMethod: method,
});

export const budgetHandlers = {
  'budget/setMethod': setMethod,
  'budget/acceptOffer': acceptOffer,
  'budget/markPlanned': markPlanned,
};
