import { type Month, addMonths, monthOf } from '../calendar/month';
import { monthsOf, rowsIn } from '../common/byMonth';
import { memoByIdentity } from '../common/memo';
import type { Money } from '../money/money';
import { categoryOf } from './categories';
import { nameKey } from './lookup';
import type { Books, Transaction } from './records';
import { postedIn } from './totals';

interface MonthSummary {
  income: Money;
  expense: Money;
  /** Moved to goals, less what was withdrawn. */
  toGoals: Money;
}

interface CategorySpending {
  /** Empty for expenses that have none. */
  name: string;
  amount: Money;
}

const summarise = memoByIdentity((rows: readonly Transaction[]): MonthSummary => {
  const summary = { income: 0, expense: 0, toGoals: 0 };
  for (const { type, amount, toGoalId, fromGoalId } of rows) {
    if (type !== 'transfer') summary[type] += amount;
    else if (toGoalId) summary.toGoals += amount;
    else if (fromGoalId) summary.toGoals -= amount;
  }
  return summary;
});

export const summaryOf = (books: Books, month: Month): MonthSummary =>
  summarise(rowsIn(postedIn(books), month));

/** One row for each key, with the amounts added up. */
function mergedBy<Row extends { amount: Money }>(rows: readonly Row[], keyOf: (row: Row) => string): Row[] {
  const merged = new Map<string, Row>();
  for (const row of rows) {
    const key = keyOf(row);
    const first = merged.get(key);
    merged.set(key, first ? { ...first, amount: first.amount + row.amount } : row);
  }
  return [...merged.values()];
}

const mergedExpenses = memoByIdentity((rows: readonly Transaction[]) =>
  mergedBy(
    rows.filter(({ type }) => type === 'expense'),
    ({ envelopeId = '', category }) => `${envelopeId}/${category}`,
  ),
);

/** Largest first. */
export function spendingIn(books: Books, months: readonly Month[]): CategorySpending[] {
  const named = months
    .flatMap((month) => mergedExpenses(rowsIn(postedIn(books), month)))
    .map((expense) => ({ name: categoryOf(books, expense), amount: expense.amount }));
  return mergedBy(named, ({ name }) => nameKey(name)).sort((a, b) => b.amount - a.amount);
}

export function firstMonthOf(books: Books): Month {
  const thisMonth = monthOf(books.today);
  const [first = thisMonth] = [thisMonth, ...monthsOf(books.transactions), ...monthsOf(books.budgets)].sort();
  return first;
}

/** Up to `count` months that end with `last`, none of them from before the books began. */
export function monthsUpTo(books: Books, last: Month, count: number): Month[] {
  const first = firstMonthOf(books);
  return Array.from({ length: count }, (_, index) => addMonths(last, index + 1 - count)).filter(
    (month) => month >= first,
  );
}
