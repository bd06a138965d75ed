import type { Day } from '../calendar/day';
import type { Month } from '../calendar/month';
import { type ByMonth, type MonthlyRows, NO_MONTHS } from '../common/byMonth';
import type { Money } from '../money/money';

// An amount is from 1 to `largestAmount(currency)`, and an id names a record that exists, unless noted.

/** In characters. A category is a name that may be empty. */
export const FINANCE_LIMITS = { name: 40, note: 200 };
export const DAY_OF_MONTH_RANGE = { min: 1, max: 31 };

export const ACCOUNT_KINDS = ['bank', 'cash', 'card', 'savings'] as const;
export const TRANSACTION_TYPES = ['expense', 'income', 'transfer'] as const;
export const BUDGET_METHODS = ['envelope', 'zeroBased'] as const;
export const PAY_FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;
export const AUTO_FREQUENCIES = ['weekly', 'monthly'] as const;

export interface Account {
  id: string;
  name: string;
  kind: (typeof ACCOUNT_KINDS)[number];
  /** Any safe integer: correcting the balance moves it. */
  openingBalance: Money;
  closed: boolean;
}

export interface Transaction {
  id: string;
  type: (typeof TRANSACTION_TYPES)[number];
  amount: Money;
  /** Receives an income or a withdrawal from a goal, and pays everything else. */
  accountId: string;
  category: string;
  date: Day;
  note: string;
  /** Expenses only. */
  envelopeId?: string;
  /** Expenses only: the bill and the month that this pays. The bill may have been deleted. */
  bill?: { id: string; month: Month };
  /** A transfer has exactly one of these three, and other types have none. */
  toAccountId?: string;
  toGoalId?: string;
  fromGoalId?: string;
}

export interface Envelope {
  id: string;
  name: string;
  /** Deleted, and kept for the months that used it. */
  closed: boolean;
}

export interface Allocation {
  envelopeId: string;
  /** May be 0. */
  allocated: Money;
}

export interface MonthBudget {
  /** At most one for each envelope. */
  allocations: readonly Allocation[];
  planned: boolean;
}

export interface PlannedBill {
  id: string;
  name: string;
  amount: Money;
  /** 1 to 31. A shorter month uses its last day. */
  dueDay: number;
  envelopeId: string | null;
  /** The month of its first due day since it was added. */
  firstMonth: Month;
  /** Months marked as settled without an expense. */
  settledMonths: readonly Month[];
}

export interface Rhythm<Frequency = (typeof PAY_FREQUENCIES)[number]> {
  frequency: Frequency;
  /** 1 to 31: the date that a monthly rhythm returns to after a short month. */
  dayOfMonth: number;
}

export interface IncomePlan extends Rhythm {
  nextPayday: Day;
  expectedAmount: Money;
  /** The earlier paydays in the month of `nextPayday` on which pay arrived. */
  arrivedOn: readonly Day[];
}

export interface AutoContribution extends Rhythm<(typeof AUTO_FREQUENCIES)[number]> {
  amount: Money;
  sourceAccountId: string;
  nextRun: Day;
  /** Skipped runs that the person has neither made up nor dismissed, oldest first. */
  skippedRuns: readonly Day[];
}

export interface FinanceGoal {
  id: string;
  name: string;
  target: Money;
  /** What it holds apart from its transfers. Any safe integer: correcting the saved amount moves it. */
  openingAmount: Money;
  auto: AutoContribution | null;
  /** Deleted, and kept empty for the transfers that name it. */
  closed: boolean;
}

export interface FinanceRecords {
  accounts: readonly Account[];
  /** By the month of `date`, in the order they were entered. */
  transactions: MonthlyRows<Transaction>;
  envelopes: readonly Envelope[];
  budgets: ByMonth<MonthBudget>;
  budgetMethod: (typeof BUDGET_METHODS)[number];
  plannedBills: readonly PlannedBill[];
  incomePlan: IncomePlan | null;
  financeGoals: readonly FinanceGoal[];
  /** The account that the next expense starts with. It may have been deleted. */
  lastAccountId: string | null;
}

export const NO_FINANCE_RECORDS: FinanceRecords = {
  accounts: [],
  transactions: NO_MONTHS,
  envelopes: [],
  budgets: NO_MONTHS,
  budgetMethod: 'envelope',
  plannedBills: [],
  incomePlan: null,
  financeGoals: [],
  lastAccountId: null,
};

/** The records as they stand on one day. */
export interface Books extends FinanceRecords {
  today: Day;
}
