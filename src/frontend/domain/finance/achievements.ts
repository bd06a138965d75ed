import { countRows, sumOverMonths } from '../common/byMonth';
import type { AchievementRule } from '../progress/achievement';
import type { FinanceRecords } from './records';
import { moneyDigest, netFlow } from './totals';

/** A goal that was typed in as already full was not saved for. */
const goalsReached = ({ financeGoals, transactions }: FinanceRecords): number =>
  financeGoals.filter(({ id, openingAmount, target }) => {
    const movedIn = netFlow(transactions, id);
    return movedIn > 0 && openingAmount + movedIn >= target;
  }).length;

export const FINANCE_ACHIEVEMENTS = [
  {
    code: 'transactions50',
    icon: 'receipt',
    target: 50,
    measure: ({ transactions }) => countRows(transactions),
  },
  {
    code: 'monthsPlanned3',
    icon: 'calculator',
    target: 3,
    measure: ({ budgets }) => sumOverMonths(budgets, ({ planned }) => Number(planned)),
  },
  {
    code: 'contributions12',
    icon: 'trending-up',
    target: 12,
    measure: ({ transactions }) => sumOverMonths(transactions, (rows) => moneyDigest(rows).contributionCount),
  },
  { code: 'savingsGoalReached', icon: 'flag', target: 1, measure: goalsReached },
] as const satisfies readonly AchievementRule<FinanceRecords>[];
