import { putRow, removeRows } from '../../../domain/common/byMonth';
import { type Refusal, isRefusal, refuse } from '../../../domain/common/refusal';
import { FINANCE_LIMITS, type Transaction } from '../../../domain/finance/records';
import { netFlow } from '../../../domain/finance/totals';
import { goalOf } from '../../../domain/finance/transfers';
import type { Money } from '../../../domain/money/money';
import { type MoneyMarks, type MoneyRefusal, parseMoney } from '../../../domain/money/typedMoney';
import { checkRequired } from '../../../domain/text/typedText';
import type { State } from '../../state';

export type FinanceRefusal<Code extends string = never> =
  | MoneyRefusal
  | Refusal<
      | Code
      | 'tooLong'
      | 'gone'
      | 'amountNotPositive'
      | 'amountNegative'
      | 'pickAccount'
      | 'goalHoldsLess'
      | 'goalDeleted'
    >;

export type FinanceChange<Code extends string = never> = State | FinanceRefusal<Code>;

/** A form whose amounts are still text, with the marks of the locale they were typed in. */
export type TypedAmounts<Field extends string> = Record<Field, string> & { marks: MoneyMarks };

/** Where 0 is allowed, an empty field means 0. */
export function readAmount<Field extends string>(
  { profile }: State,
  form: TypedAmounts<NoInfer<Field>>,
  field: Field,
  allows: 'positive' | 'zero' | 'anySign' = 'positive',
): Money | FinanceRefusal {
  const amount = parseMoney(form[field], profile.currency, form.marks);
  if (isRefusal(amount))
    return amount.refused === 'required' && allows !== 'positive' ? 0 : { ...amount, field };
  if (allows === 'positive' && amount <= 0) return refuse('amountNotPositive', field);
  return allows === 'zero' && amount < 0 ? refuse('amountNegative', field) : amount;
}

export const checkName = (name: string): FinanceRefusal | undefined =>
  checkRequired(name, FINANCE_LIMITS.name, 'name');

/** Adds, changes or removes one transaction, unless that would take money from a goal that lacks it. */
export function replaceTransaction(state: State, old?: Transaction, next?: Transaction): FinanceChange {
  let { transactions } = state;
  if (old && old.date !== next?.date) transactions = removeRows(transactions, old.date, (row) => row === old);
  if (next) transactions = putRow(transactions, next.date, next);

  for (const goal of [goalOf(state, old), goalOf(state, next)]) {
    if (goal?.closed) return refuse('goalDeleted', undefined, { name: goal.name });
    if (goal && goal.openingAmount + netFlow(transactions, goal.id) < 0)
      return refuse('goalHoldsLess', 'amount', { name: goal.name });
  }
  return { ...state, transactions };
}

export const addTransaction = (state: State, transaction: Transaction): FinanceChange =>
  replaceTransaction(state, undefined, transaction);

export type Payment = TypedAmounts<'amount'> & { accountId: string };

/** What every sheet that moves money asks for: how much, and which account. */
export function readPayment(
  state: State,
  form: Payment,
): Pick<Transaction, 'amount' | 'accountId'> | FinanceRefusal {
  const amount = readAmount(state, form, 'amount');
  if (isRefusal(amount)) return amount;
  const { accountId } = form;
  return state.accounts.some(({ id }) => id === accountId)
    ? { amount, accountId }
    : refuse('pickAccount', 'accountId');
}
