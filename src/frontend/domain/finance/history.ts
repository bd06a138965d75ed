import type { Month } from '../calendar/month';
import { monthsOf, rowsIn, shardsOf } from '../common/byMonth';
import { memoByIdentity } from '../common/memo';
import type { Books, Transaction } from './records';
import { postedIn } from './totals';

/** A month's transactions by day, and within a day the latest entered first. */
export const newestFirst = memoByIdentity((rows: readonly Transaction[]): Transaction[] =>
  [...rows].reverse().sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date)),
);

const MONTHS_REMEMBERED = 3;

/** What the forms take their defaults from, newest first. */
export const recentTransactions = (books: Books): Transaction[] =>
  shardsOf(postedIn(books)).slice(-MONTHS_REMEMBERED).reverse().flatMap(newestFirst);

export const transactionsFrom = ({ transactions }: Books, first: Month): Transaction[] =>
  monthsOf(transactions).flatMap((month) => (month >= first ? rowsIn(transactions, month) : []));
