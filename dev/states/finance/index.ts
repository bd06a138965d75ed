import type { Records } from '../../../src/frontend/application/state';
import { type Day, addDays } from '../../../src/frontend/domain/calendar/day';
import { dayIn, monthOf } from '../../../src/frontend/domain/calendar/month';
import { groupByMonth } from '../../../src/frontend/domain/common/byMonth';
import { firstDueMonth } from '../../../src/frontend/domain/finance/bills';
import { rhythmFrom } from '../../../src/frontend/domain/finance/rhythm';
import { safeToSpend } from '../../../src/frontend/domain/finance/safeToSpend';
import { netFlow } from '../../../src/frontend/domain/finance/totals';
import type { Chapter } from '../story';
import { monthlyRoutine, purchases, savings } from './history';
import { ACCOUNTS, BILLS, OUTLAYS, PAY, envelopeOf } from './household';

const TRANSACTION_COUNTS = { sample: 1_000, heavy: 20_000 };
const TODAY = { cash: 15_000, safeToSpend: 124_000 };

/** Picks the opening balances that give the same figures on whichever day the state is opened. */
function withAccounts(records: Records, today: Day): Records {
  const cash = {
    ...ACCOUNTS.cash,
    openingBalance: TODAY.cash - netFlow(records.transactions, ACCOUNTS.cash.id),
  };
  const { amount } = safeToSpend({ ...records, accounts: [ACCOUNTS.checking, cash], today });
  return {
    ...records,
    accounts: [{ ...ACCOUNTS.checking, openingBalance: TODAY.safeToSpend - amount }, cash],
  };
}

export const livedFinance: Chapter = (records, story) => {
  const { today } = story;
  const months = [...new Set([...story.pastDays, today].map(monthOf))];
  const [firstMonth = monthOf(today)] = months;
  const goals = savings(story);
  const regular = [
    ...months.flatMap((month) => monthlyRoutine(story, month)),
    ...goals.flatMap(({ transfers }) => transfers),
  ];
  const bought = purchases(story, TRANSACTION_COUNTS[story.size] - regular.length);
  const budgeted = OUTLAYS.filter(({ hasEnvelope }) => hasEnvelope);
  const allocations = budgeted.map((each) => ({ envelopeId: envelopeOf(each).id, allocated: each.monthly }));
  const { amount: expectedAmount, dayOfMonth } = PAY;
  const nextPayday = dayIn(firstDueMonth(addDays(today, 1), dayOfMonth), dayOfMonth);

  const lived: Records = {
    ...records,
    transactions: groupByMonth([...regular, ...bought], ({ date }) => date),
    envelopes: budgeted.map(envelopeOf),
    budgets: { byMonth: Object.fromEntries(months.map((month) => [month, { allocations, planned: false }])) },
    plannedBills: BILLS.map((bill) => ({ ...bill, envelopeId: null, firstMonth, settledMonths: [] })),
    incomePlan: { frequency: 'monthly', dayOfMonth, nextPayday, expectedAmount, arrivedOn: [] },
    financeGoals: goals.map(({ goal }) => goal),
    lastAccountId: ACCOUNTS.checking.id,
  };
  return withAccounts(lived, today);
};

/** 1,000 in the bank, and a monthly contribution of 50 that was due yesterday. */
export const dueContribution: Chapter = (records, { id, today }) => {
  const nextRun = addDays(today, -1);
  const rhythm = rhythmFrom(nextRun, 'monthly' as const);
  const auto = { ...rhythm, amount: 5_000, sourceAccountId: ACCOUNTS.checking.id, nextRun, skippedRuns: [] };
  return {
    ...records,
    accounts: [{ ...ACCOUNTS.checking, openingBalance: 100_000 }],
    financeGoals: [{ id: id(), name: 'New bike', target: 100_000, openingAmount: 0, auto, closed: false }],
  };
};
