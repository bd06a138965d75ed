import type { Day } from '../calendar/day';
import { findById } from '../common/lists';
import { type Refusal, refuse } from '../common/refusal';
import type { Books, FinanceGoal, Transaction } from './records';

/** Each is an account or a goal. `toId` is empty for an income or an expense. */
export type TransferEnds = Record<'fromId' | 'toId', string>;

type StoredEnds = Pick<Transaction, 'accountId' | 'toAccountId' | 'toGoalId' | 'fromGoalId'>;

export const endsOf = ({ accountId, toAccountId, toGoalId, fromGoalId }: StoredEnds): TransferEnds =>
  fromGoalId
    ? { fromId: fromGoalId, toId: accountId }
    : { fromId: accountId, toId: toAccountId ?? toGoalId ?? '' };

export function endNames(
  { accounts, financeGoals }: Pick<Books, 'accounts' | 'financeGoals'>,
  transaction: Transaction,
): Record<'from' | 'to', string> {
  const { fromId, toId } = endsOf(transaction);
  const nameOf = (id: string): string => (findById(accounts, id) ?? findById(financeGoals, id))?.name ?? '';
  return { from: nameOf(fromId), to: nameOf(toId) };
}

export function storedEnds(
  { accounts, financeGoals }: Books,
  { fromId, toId }: TransferEnds,
): StoredEnds | Refusal<'pickDestination' | 'sameEnds' | 'goalToGoal'> {
  const places = [...accounts, ...financeGoals];
  if (!findById(places, fromId) || !findById(places, toId)) return refuse('pickDestination', 'toId');
  if (fromId === toId) return refuse('sameEnds', 'toId');
  const isToAccount = findById(accounts, toId) !== undefined;
  if (findById(financeGoals, fromId))
    return isToAccount ? { accountId: toId, fromGoalId: fromId } : refuse('goalToGoal', 'toId');
  return isToAccount ? { accountId: fromId, toAccountId: toId } : { accountId: fromId, toGoalId: toId };
}

export const goalTransfer = (
  id: string,
  date: Day,
  moved: StoredEnds & Pick<Transaction, 'amount'>,
): Transaction => ({
  id,
  type: 'transfer',
  category: '',
  date,
  note: '',
  ...moved,
});

export const goalOf = ({ financeGoals }: Books, transfer?: StoredEnds): FinanceGoal | undefined =>
  findById(financeGoals, transfer?.toGoalId ?? transfer?.fromGoalId);
