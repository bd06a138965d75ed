import { type Month, lastDayOf, monthOf } from '../calendar/month';
import { monthsOf } from '../common/byMonth';
import { findById, sumOf } from '../common/lists';
import type { Money } from '../money/money';
import { stillOpen } from './lookup';
import type { Allocation, Books, Envelope, IncomePlan, MonthBudget } from './records';
import { summaryOf } from './reports';
import { daysInRhythm } from './rhythm';
import { spentFrom } from './totals';

export interface EnvelopeStanding {
  envelope: Envelope;
  allocated: Money;
  spent: Money;
  /** Below 0 when overspent. */
  remaining: Money;
}

interface Assignment {
  income: Money;
  /** The income is the plan's, and has not all arrived. */
  isExpected: boolean;
  assigned: Money;
  leftToAssign: Money;
  status: 'open' | 'planned' | 'needsReview';
}

const NO_BUDGET: MonthBudget = { allocations: [], planned: false };

export const budgetOf = ({ budgets }: Books, month: Month): MonthBudget =>
  budgets.byMonth[month] ?? NO_BUDGET;

export const allocationTo = (allocations: readonly Allocation[], id: string | undefined): Money | undefined =>
  allocations.find(({ envelopeId }) => envelopeId === id)?.allocated;

export const totalAllocated = (allocations: readonly Allocation[]): Money =>
  sumOf(allocations, ({ allocated }) => allocated);

/** A deleted envelope still shows in the months that gave it money. */
export function envelopesIn(books: Books, month: Month): EnvelopeStanding[] {
  const { allocations } = budgetOf(books, month);
  return stillOpen(books.envelopes, ...allocations.map(({ envelopeId }) => envelopeId)).map((envelope) => {
    const allocated = allocationTo(allocations, envelope.id) ?? 0;
    const spent = spentFrom(books, envelope.id, month);
    return { envelope, allocated, spent, remaining: allocated - spent };
  });
}

/** The latest earlier budget's amounts, for the envelopes that have none yet in a month that is still to be planned. */
export function offerFor(books: Books, month: Month): { from: Month; allocations: Allocation[] } | undefined {
  const from = monthsOf(books.budgets).findLast(
    (each) => each < month && budgetOf(books, each).allocations.length > 0,
  );
  const { allocations: made, planned } = budgetOf(books, month);
  if (!from || planned || month < monthOf(books.today)) return undefined;
  const open = stillOpen(books.envelopes);
  const allocations = budgetOf(books, from).allocations.filter(
    ({ envelopeId }) => findById(open, envelopeId) && allocationTo(made, envelopeId) === undefined,
  );
  return totalAllocated(allocations) > 0 ? { from, allocations } : undefined;
}

/** A month's pay, arrived or not, for as long as one of its paydays is unanswered. After that it is 0. */
function expectedPay(plan: IncomePlan | null, month: Month): Money {
  if (!plan) return 0;
  const countIn = (days: IncomePlan['arrivedOn']): number =>
    days.filter((day) => monthOf(day) === month).length;
  const coming = countIn(daysInRhythm(plan.nextPayday, lastDayOf(month), plan));
  return coming === 0 ? 0 : (coming + countIn(plan.arrivedOn)) * plan.expectedAmount;
}

export function assignmentOf(books: Books, month: Month): Assignment {
  const { allocations, planned } = budgetOf(books, month);
  const recorded = summaryOf(books, month).income;
  const income = Math.max(recorded, expectedPay(books.incomePlan, month));
  const assigned = totalAllocated(allocations);
  const whenPlanned = income === assigned ? 'planned' : 'needsReview';
  return {
    income,
    isExpected: income > recorded,
    assigned,
    leftToAssign: income - assigned,
    status: planned ? whenPlanned : 'open',
  };
}
