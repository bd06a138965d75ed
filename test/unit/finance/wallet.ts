import { monthOf } from '../../../src/frontend/domain/calendar/month';
import { allRows } from '../../../src/frontend/domain/common/byMonth';
import { findById } from '../../../src/frontend/domain/common/lists';
import { safeToSpend } from '../../../src/frontend/domain/finance/safeToSpend';
import { balanceOf, savedIn } from '../../../src/frontend/domain/finance/totals';
import { createMoneyFormat } from '../../../src/frontend/domain/money/moneyFormat';
import { startPhone } from '../../support/phone';

const marks = createMoneyFormat('en-US', { decimal: '.', group: ',' }, 'USD').marks();

/** A phone with one account. Its forms take dollars as typed, and its figures are in cents. */
export async function openWallet(balance = '1000', options = {}) {
  const phone = await startPhone(options);
  const { act, attempt } = phone;
  const accountId = act('account/save', { name: 'Checking', kind: 'bank', balance, marks });

  const blankForms = ({ today }) => ({
    'account/save': { name: 'Cash', kind: 'cash', balance: '0' },
    'transaction/save': {
      kind: 'expense',
      fromId: accountId,
      toId: '',
      category: '',
      envelopeId: null,
      date: today,
      note: '',
    },
    'bill/save': { name: 'Rent', amount: '200', dueDay: '20', envelopeId: null },
    'envelope/save': { name: 'Food', allocated: '300' },
    'incomePlan/save': { expectedAmount: '2000', frequency: 'monthly', nextPayday: '2027-01-25' },
    'payday/receive': { payday: phone.state.incomePlan?.nextPayday, category: 'Salary' },
    'financeGoal/save': {
      name: 'Bike',
      target: '1000',
      saved: '',
      frequency: 'off',
      amount: '50',
      nextRun: today,
    },
  });
  phone.attempt = (type, form = {}) =>
    attempt(type, {
      marks,
      accountId,
      month: monthOf(phone.state.today),
      ...blankForms(phone.state)[type],
      ...form,
    });

  return Object.assign(phone, {
    accountId,
    spend: (amount, details = {}) => act('transaction/save', { amount, ...details }),
    earn: (amount, details = {}) => act('transaction/save', { kind: 'income', amount, ...details }),
    safe: () => safeToSpend(phone.state).amount,
    balance: (id = accountId) => balanceOf(phone.state, findById(phone.state.accounts, id)),
    goal: (id) => findById(phone.state.financeGoals, id),
    saved: (id) => savedIn(phone.state, findById(phone.state.financeGoals, id)),
    rows: () => allRows(phone.state.transactions),
  });
}
