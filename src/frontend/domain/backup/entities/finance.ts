import { z } from 'zod';
import type { Month } from '../../calendar/month';
import { type ByMonth, monthsOf } from '../../common/byMonth';
import {
  ACCOUNT_KINDS,
  AUTO_FREQUENCIES,
  type Account,
  BUDGET_METHODS,
  DAY_OF_MONTH_RANGE,
  type Envelope,
  FINANCE_LIMITS,
  type FinanceGoal,
  type IncomePlan,
  type MonthBudget,
  PAY_FREQUENCIES,
  type PlannedBill,
  TRANSACTION_TYPES,
  type Transaction,
} from '../../finance/records';
import { type Entity, dateOf, idOf, listed, monthly, single } from '../entity';
import { areDistinct, day, id, month, nameUpTo, schemaOf, textUpTo, wholeIn } from './fields';

const name = nameUpTo(FINANCE_LIMITS.name);
const amount = z.int().min(1);
const dayOfMonth = wholeIn(DAY_OF_MONTH_RANGE);
const closed = z.boolean();

const account = schemaOf<Account>()(
  z.object({ id, name, kind: z.enum(ACCOUNT_KINDS), openingBalance: z.int(), closed }),
);

const hasRightEnds = ({ type, toAccountId, toGoalId, fromGoalId }: Transaction): boolean =>
  [toAccountId, toGoalId, fromGoalId].filter(Boolean).length === (type === 'transfer' ? 1 : 0);

const transaction = schemaOf<Transaction>()(
  z.object({
    id,
    type: z.enum(TRANSACTION_TYPES),
    amount,
    accountId: id,
    category: textUpTo(FINANCE_LIMITS.name),
    date: day,
    note: textUpTo(FINANCE_LIMITS.note),
    envelopeId: id.optional(),
    bill: z.object({ id, month }).optional(),
    toAccountId: id.optional(),
    toGoalId: id.optional(),
    fromGoalId: id.optional(),
  }),
).refine((row) => hasRightEnds(row) && (row.type === 'expense' || !(row.envelopeId ?? row.bill)), {
  path: ['type'],
});

const envelope = schemaOf<Envelope>()(z.object({ id, name, closed }));

const budget = schemaOf<MonthBudget & { month: Month }>()(
  z.object({
    month,
    allocations: z
      .array(z.object({ envelopeId: id, allocated: z.int().min(0) }))
      .refine((rows) => areDistinct(rows.map(({ envelopeId }) => envelopeId))),
    planned: z.boolean(),
  }),
);
const budgetRows = listed('Budget', budget, (row) => row.month);

const budgets: Entity<ByMonth<MonthBudget>> = {
  name: budgetRows.name,
  toFile: (table) => monthsOf(table).map((each) => ({ month: each, ...table.byMonth[each] })),
  fromFile: (raw) => ({
    byMonth: Object.fromEntries(budgetRows.fromFile(raw).map(({ month: each, ...rest }) => [each, rest])),
  }),
};

const bill = schemaOf<PlannedBill>()(
  z.object({
    id,
    name,
    amount,
    dueDay: dayOfMonth,
    envelopeId: id.nullable(),
    firstMonth: month,
    settledMonths: z.array(month),
  }),
);

const incomePlan = schemaOf<IncomePlan>()(
  z.object({
    frequency: z.enum(PAY_FREQUENCIES),
    dayOfMonth,
    nextPayday: day,
    expectedAmount: amount,
    arrivedOn: z.array(day),
  }),
);

const auto = z.object({
  frequency: z.enum(AUTO_FREQUENCIES),
  dayOfMonth,
  amount,
  sourceAccountId: id,
  nextRun: day,
  skippedRuns: z.array(day),
});

const goal = schemaOf<FinanceGoal>()(
  z.object({ id, name, target: amount, openingAmount: z.int(), auto: auto.nullable(), closed }),
);

export const FINANCE_ENTITIES = {
  accounts: listed('Account', account, idOf),
  transactions: monthly(listed('Transaction', transaction, idOf), dateOf),
  envelopes: listed('Envelope', envelope, idOf),
  budgets,
  budgetMethod: single('BudgetMethod', z.enum(BUDGET_METHODS)),
  plannedBills: listed('PlannedBill', bill, idOf),
  incomePlan: single('IncomePlan', incomePlan.nullable()),
  financeGoals: listed('FinanceGoal', goal, idOf),
  lastAccountId: single('LastAccountId', id.nullable()),
};
