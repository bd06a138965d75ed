import { findRow } from '../../../domain/common/byMonth';
import { findById } from '../../../domain/common/lists';
import { isRefusal, refuse } from '../../../domain/common/refusal';
import type { Filing } from '../../../domain/finance/categories';
import { tidyName } from '../../../domain/finance/lookup';
import { FINANCE_LIMITS, type Transaction } from '../../../domain/finance/records';
import { balanceOf } from '../../../domain/finance/totals';
import { type TransferEnds, goalOf, storedEnds } from '../../../domain/finance/transfers';
import { checkLength } from '../../../domain/text/typedText';
import type { Stamp, State } from '../../state';
import { type FinanceChange, type Payment, addTransaction, readAmount, replaceTransaction } from './change';

export interface TransactionForm extends Payment, Filing, TransferEnds, Pick<Transaction, 'date' | 'note'> {
  id?: string;
  kind: Transaction['type'];
}

/** Saves a transaction, unless it would put money into a goal that its account does not have. */
export function enterTransaction(
  state: State,
  next: Transaction,
  old?: Transaction,
): FinanceChange<'accountHoldsLess'> {
  const changed = replaceTransaction(state, old, next);
  const account = findById(state.accounts, next.accountId);
  if (!account) return refuse('pickAccount', 'accountId');
  if (isRefusal(changed) || !next.toGoalId) return changed;
  const overdraws = balanceOf(changed, account) < Math.min(0, balanceOf(state, account));
  return overdraws ? refuse('accountHoldsLess', 'amount', { name: account.name }) : changed;
}

function filedAs(
  { kind, accountId, category, envelopeId }: TransactionForm,
  old?: Transaction,
): Pick<Transaction, 'accountId' | 'category' | 'envelopeId' | 'bill'> {
  const filed = { accountId, category: tidyName(category) };
  if (kind === 'income') return filed;
  return { ...filed, ...(envelopeId && { envelopeId }), ...(old?.bill && { bill: old.bill }) };
}

function saveTransaction(
  state: State,
  form: TransactionForm,
  stamp: Stamp,
): FinanceChange<'accountHoldsLess' | 'pickDestination' | 'sameEnds' | 'goalToGoal' | 'cannotPostdate'> {
  const { id = stamp.id, kind, date } = form;
  const old = form.id ? findRow(state.transactions, id) : undefined;
  if (form.id && !old) return refuse('gone');
  const amount = readAmount(state, form, 'amount');
  if (isRefusal(amount)) return amount;
  const details = kind === 'transfer' ? storedEnds(state, form) : filedAs(form, old);
  if (isRefusal(details)) return details;

  const next: Transaction = {
    id,
    type: kind,
    amount,
    category: '',
    date,
    note: form.note.trim(),
    ...details,
  };
  const tooLong =
    checkLength(next.category, FINANCE_LIMITS.name, 'category') ??
    checkLength(next.note, FINANCE_LIMITS.note, 'note');
  if (tooLong) return tooLong;
  if (date > stamp.today && (next.bill || goalOf(state, next))) return refuse('cannotPostdate', 'date');

  const lastAccountId = old || kind === 'transfer' ? state.lastAccountId : next.accountId;
  return enterTransaction({ ...state, lastAccountId }, next, old);
}

function deleteTransaction(state: State, { id }: { id: string }): FinanceChange {
  const old = findRow(state.transactions, id);
  return old ? replaceTransaction(state, old) : refuse('gone');
}

/** An account that lost its only transaction may have been deleted since. */
function restoreTransaction(state: State, { transaction }: { transaction: Transaction }): FinanceChange {
  const { accountId, toAccountId = accountId } = transaction;
  const hasAccounts = findById(state.accounts, accountId) && findById(state.accounts, toAccountId);
  return hasAccounts ? addTransaction(state, transaction) : refuse('gone');
}

export const transactionHandlers = {
  'transaction/save': saveTransaction,
  'transaction/delete': deleteTransaction,
  'transaction/restore': restoreTransaction,
};
