import type { Day } from '../calendar/day';
import { type Month, monthOf } from '../calendar/month';
import { type MonthlyRows, monthsOf, rowsIn, shardsOf, withShard } from '../common/byMonth';
import { sumOf } from '../common/lists';
import { memoByIdentity, memoLatest } from '../common/memo';
import type { Money } from '../money/money';
import type { Account, Books, FinanceGoal, Transaction } from './records';

type Transactions = MonthlyRows<Transaction>;

/** Net amounts by the id of an account or goal, or by the id and month of an envelope or bill. */
type Totals = Map<string, Money>;

const inMonth = (id: string, month: Month): string => `${id}/${month}`;

function addTo(totals: Totals, key: string | undefined, amount: Money): void {
  if (key !== undefined) totals.set(key, (totals.get(key) ?? 0) + amount);
}

/** February's rent comes out of February's envelope, even when it is paid on 30 January. */
const budgetMonthOf = ({ date, bill }: Transaction): Month =>
  bill && bill.month > monthOf(date) ? bill.month : monthOf(date);

interface MoneyDigest {
  totals: readonly (readonly [key: string, amount: Money])[];
  contributionCount: number;
}

export const moneyDigest = memoByIdentity((rows: readonly Transaction[]): MoneyDigest => {
  const totals: Totals = new Map();
  for (const row of rows) {
    const { amount, envelopeId, bill } = row;
    addTo(totals, row.accountId, row.type === 'income' || row.fromGoalId ? amount : -amount);
    addTo(totals, row.toAccountId ?? row.toGoalId, amount);
    addTo(totals, row.fromGoalId, -amount);
    addTo(totals, envelopeId && inMonth(envelopeId, budgetMonthOf(row)), amount);
    addTo(totals, bill && inMonth(bill.id, bill.month), amount);
  }
  return { totals: [...totals], contributionCount: rows.filter(({ toGoalId }) => toGoalId).length };
});

const totalsOf = memoByIdentity((transactions: Transactions): Totals => {
  const totals: Totals = new Map();
  for (const rows of shardsOf(transactions))
    for (const [key, amount] of moneyDigest(rows).totals) addTo(totals, key, amount);
  return totals;
});

const datedUpTo = memoLatest((transactions: Transactions, day: Day): Transactions => {
  const unfinished = monthsOf(transactions).filter((month) => month >= monthOf(day));
  return unfinished.reduce((table, month) => {
    const rows = rowsIn(table, month);
    const kept = rows.filter(({ date }) => date <= day);
    return kept.length === rows.length ? table : withShard(table, month, kept);
  }, transactions);
});

/** A transaction dated ahead counts in no figure until its day. */
export const postedIn = ({ transactions, today }: Books): Transactions => datedUpTo(transactions, today);

export const netFlow = (transactions: Transactions, key: string): Money =>
  totalsOf(transactions).get(key) ?? 0;

export const hasHistory = (transactions: Transactions, id: string): boolean => totalsOf(transactions).has(id);

export const hasPayment = (transactions: Transactions, billId: string, month: Month): boolean =>
  totalsOf(transactions).has(inMonth(billId, month));

export const balanceOf = (books: Books, { id, openingBalance }: Account): Money =>
  openingBalance + netFlow(postedIn(books), id);

export const totalBalance = (books: Books): Money =>
  sumOf(books.accounts, (account) => balanceOf(books, account));

export const savedIn = (books: Books, { id, openingAmount }: FinanceGoal): Money =>
  openingAmount + netFlow(postedIn(books), id);

export const spentFrom = (books: Books, envelopeId: string, month: Month): Money =>
  netFlow(postedIn(books), inMonth(envelopeId, month));
