import type { ByMonth } from '../common/byMonth';
import { type Money, decimalsOf } from '../money/money';
import type { Books } from './records';
import { netFlow, postedIn } from './totals';

const mapShards = <Shard>({ byMonth }: ByMonth<Shard>, change: (shard: Shard) => Shard): ByMonth<Shard> => ({
  byMonth: Object.fromEntries(Object.entries<Shard>(byMonth).map(([month, shard]) => [month, change(shard)])),
});

/** The same face values in another currency's minor units, and whether any of them had to be rounded. */
export function rescaled<Kept extends Books>(
  books: Kept,
  from: string,
  to: string,
): { books: Kept; rounds: boolean } {
  const shift = decimalsOf(to) - decimalsOf(from);
  if (shift === 0) return { books, rounds: false };
  const factor = 10 ** Math.abs(shift);
  let rounds = false;

  /** Halves round away from zero. */
  function scale(amount: Money): Money {
    if (shift > 0) return amount * factor;
    const lost = amount % factor;
    rounds ||= lost !== 0;
    return (amount - lost) / factor + (Math.abs(lost) * 2 >= factor ? Math.sign(lost) : 0);
  }
  const positive = (amount: Money): Money => Math.max(1, scale(amount));
  const withAmount = <Row extends { amount: Money }>(row: Row): Row => ({
    ...row,
    amount: positive(row.amount),
  });

  const transactions = mapShards(books.transactions, (rows) => rows.map(withAmount));
  const before = postedIn(books);
  const after = postedIn({ ...books, transactions });
  // The opening amount takes up what rounding the transactions added, so a balance is rounded only once.
  const opening = (id: string, amount: Money): Money =>
    scale(amount + netFlow(before, id)) - netFlow(after, id);

  const { accounts, financeGoals, plannedBills, incomePlan, budgets } = books;
  const changed = {
    ...books,
    transactions,
    accounts: accounts.map((each) => ({ ...each, openingBalance: opening(each.id, each.openingBalance) })),
    financeGoals: financeGoals.map((goal) => ({
      ...goal,
      target: positive(goal.target),
      openingAmount: opening(goal.id, goal.openingAmount),
      auto: goal.auto && withAmount(goal.auto),
    })),
    plannedBills: plannedBills.map(withAmount),
    incomePlan: incomePlan && { ...incomePlan, expectedAmount: positive(incomePlan.expectedAmount) },
    budgets: mapShards(budgets, (budget) => ({
      ...budget,
      allocations: budget.allocations.map((each) => ({ ...each, allocated: scale(each.allocated) })),
    })),
  };
  return { books: changed, rounds };
}
