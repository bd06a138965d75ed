import type { Month } from '../calendar/month';
import { monthsOf, rowsIn } from '../common/byMonth';
import { memoByIdentity, memoLatest } from '../common/memo';
import { decimalsOf } from '../money/money';
import { matcherFor, searchable } from '../text/typedText';
import { categoryOf } from './categories';
import { newestFirst } from './history';
import type { Books, Transaction } from './records';
import { endNames } from './transfers';

/** The words that find a transaction: its category, note, accounts, goal and amount. */
const wordsFor = memoLatest(
  (
    accounts: Books['accounts'],
    financeGoals: Books['financeGoals'],
    envelopes: Books['envelopes'],
    currency: string,
  ) => {
    const decimals = decimalsOf(currency);
    return memoByIdentity((row: Transaction): string => {
      const names = Object.values(endNames({ accounts, financeGoals }, row));
      const amount = (row.amount / 10 ** decimals).toFixed(decimals);
      const words = [categoryOf({ envelopes }, row), row.note, ...names, amount, amount.replace('.', ',')];
      return searchable(words.join(' '));
    });
  },
);

interface TransactionSearch {
  query: string;
  /** `null` for all of them. */
  month: Month | null;
  currency: string;
  limit: number;
}

/** Newest first. It stops at the limit, so ten years of records cost no more than one. */
export function findTransactions(
  books: Books,
  { query, month, currency, limit }: TransactionSearch,
): Transaction[] {
  const wordsOf = wordsFor(books.accounts, books.financeGoals, books.envelopes, currency);
  const matches = query.trim() === '' ? undefined : matcherFor(query);
  const found: Transaction[] = [];
  for (const each of month ? [month] : [...monthsOf(books.transactions)].reverse()) {
    for (const row of newestFirst(rowsIn(books.transactions, each))) {
      if (!matches || matches(wordsOf(row))) found.push(row);
      if (found.length === limit) return found;
    }
  }
  return found;
}
