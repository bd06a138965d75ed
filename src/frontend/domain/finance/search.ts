import type { Month } from '../calendar/month';
import { monthsOf, rowsIn } from '../common/byMonth';
import { memoLatest } from '../common/memo';
import { decimalsOf } from '../money/money';
import { rowSearch } from '../text/rowSearch';
import { categoryOf } from './categories';
import { newestFirst } from './history';
import type { Books, Transaction } from './records';
import { endNames } from './transfers';

/** The words that find a transaction: its category, note, accounts, goal and amount. */
const searchFor = memoLatest(
  (
    accounts: Books['accounts'],
    financeGoals: Books['financeGoals'],
    envelopes: Books['envelopes'],
    currency: string,
  ) => {
    const decimals = decimalsOf(currency);
    return rowSearch((row: Transaction) => {
      const names = Object.values(endNames({ accounts, financeGoals }, row));
      const amount = (row.amount / 10 ** decimals).toFixed(decimals);
      return [categoryOf({ envelopes }, row), row.note, ...names, amount, amount.replace('.', ',')];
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

/** Each month's matches, newest first, until the limit is reached. */
export function* searchTransactions(
  books: Books,
  { query, month, currency, limit }: TransactionSearch,
): Generator<readonly Transaction[]> {
  const search = searchFor(books.accounts, books.financeGoals, books.envelopes, currency);
  let room = limit;
  for (const each of month ? [month] : [...monthsOf(books.transactions)].reverse()) {
    const found = search(newestFirst(rowsIn(books.transactions, each)), query).slice(0, room);
    yield found;
    room -= found.length;
    if (room === 0) return;
  }
}

export const findTransactions = (books: Books, search: TransactionSearch): Transaction[] =>
  [...searchTransactions(books, search)].flat();
