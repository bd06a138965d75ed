import { findById, putById } from '../../../domain/common/lists';
import { isRefusal, refuse } from '../../../domain/common/refusal';
import { removalOf } from '../../../domain/finance/accounts';
import { tidyName } from '../../../domain/finance/lookup';
import type { Account } from '../../../domain/finance/records';
import { netFlow, postedIn } from '../../../domain/finance/totals';
import type { Stamp, State } from '../../state';
import { type FinanceChange, type TypedAmounts, checkName, readAmount } from './change';

interface AccountForm extends Pick<Account, 'name' | 'kind'>, TypedAmounts<'balance'> {
  id?: string;
  /** What the field held at first. Left at that, it does not undo a contribution that has run since. */
  balanceShown?: string;
}

function saveAccount(state: State, form: AccountForm, stamp: Stamp): FinanceChange {
  const { id = stamp.id, kind } = form;
  const old = findById(state.accounts, id);
  if (form.id && !old) return refuse('gone');
  const flow = netFlow(postedIn(state), id);
  const balance =
    checkName(form.name) ??
    (old && form.balance === form.balanceShown
      ? old.openingBalance + flow
      : readAmount(state, form, 'balance', 'anySign'));
  if (isRefusal(balance)) return balance;
  const account = {
    closed: false,
    ...old,
    id,
    name: tidyName(form.name),
    kind,
    openingBalance: balance - flow,
  };
  return { ...state, accounts: putById(state.accounts, account) };
}

/** Contributions that came from it stop. */
function removeAccount(state: State, { id }: { id: string }): FinanceChange<'accountNotEmpty'> {
  const account = findById(state.accounts, id);
  if (!account) return refuse('gone');
  const removal = removalOf(state, account);
  if (removal === 'emptyFirst') return refuse('accountNotEmpty', 'balance');
  return {
    ...state,
    accounts:
      removal === 'close'
        ? putById(state.accounts, { ...account, closed: true })
        : state.accounts.filter((each) => each !== account),
    financeGoals: state.financeGoals.map((goal) =>
      goal.auto?.sourceAccountId === id ? { ...goal, auto: null } : goal,
    ),
  };
}

function reopenAccount(state: State, { id }: { id: string }): FinanceChange {
  const account = findById(state.accounts, id);
  return account
    ? { ...state, accounts: putById(state.accounts, { ...account, closed: false }) }
    : refuse('gone');
}

export const accountHandlers = {
  'account/save': saveAccount,
  'account/remove': removeAccount,
  'account/reopen': reopenAccount,
};
