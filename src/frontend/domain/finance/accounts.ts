import { findById } from '../common/lists';
import { stillOpen } from './lookup';
import type { Account, Books } from './records';
import { balanceOf, hasHistory } from './totals';

/** A closed account comes back into view when an edit of its history leaves money in it. */
export const isInUse = (books: Books, account: Account): boolean =>
  !account.closed || balanceOf(books, account) !== 0;

/** The account that a form starts with, or an empty id when none is open. */
export function usualAccountId({ accounts, lastAccountId }: Books, preferredId?: string): string {
  const open = stillOpen(accounts);
  return (findById(open, preferredId) ?? findById(open, lastAccountId) ?? open[0])?.id ?? '';
}

/** Closing takes no money out of the books, so an account with history has to be emptied first. */
export function removalOf(books: Books, account: Account): 'delete' | 'close' | 'emptyFirst' {
  if (!hasHistory(books.transactions, account.id)) return 'delete';
  return balanceOf(books, account) === 0 ? 'close' : 'emptyFirst';
}
