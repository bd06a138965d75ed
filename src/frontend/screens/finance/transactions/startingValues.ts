import type { TransactionForm } from '../../../application/handlers/finance/transactions';
import { usualAccountId } from '../../../domain/finance/accounts';
import { categoryOf } from '../../../domain/finance/categories';
import type { Account, Books, Transaction } from '../../../domain/finance/records';
import { balanceOf } from '../../../domain/finance/totals';
import { endsOf } from '../../../domain/finance/transfers';
import type { MoneyFormat } from '../../../domain/money/moneyFormat';

export type TransactionValues = Omit<TransactionForm, 'id' | 'marks'>;

export function startingValues(books: Books, money: MoneyFormat, old?: Transaction): TransactionValues {
  const accountId = old?.accountId ?? usualAccountId(books);
  return {
    kind: old?.type ?? 'expense',
    amount: money.typed(old?.amount),
    accountId,
    ...endsOf(old ?? { accountId }),
    category: old ? categoryOf(books, old) : '',
    envelopeId: old?.envelopeId ?? null,
    date: old?.date ?? books.today,
    note: old?.note ?? '',
  };
}

/** The transfer that brings an account to 0: out of it, or into it when it is in debt. */
export function emptyingValues(books: Books, money: MoneyFormat, account: Account): TransactionValues {
  const balance = balanceOf(books, account);
  const ends = balance > 0 ? { fromId: account.id, toId: '' } : { fromId: '', toId: account.id };
  return {
    ...startingValues(books, money),
    kind: 'transfer',
    amount: money.typed(Math.abs(balance)),
    ...ends,
  };
}
