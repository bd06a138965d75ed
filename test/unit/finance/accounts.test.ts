import { expect, test } from 'vitest';
import { isInUse, usualAccountId } from '../../../src/frontend/domain/finance/accounts';
import { openWallet } from './wallet';

test('a card in debt is an account', async () => {
  const wallet = await openWallet();
  const card = wallet.act('account/save', { kind: 'card', balance: '-300' });
  expect([wallet.balance(card), wallet.safe()]).toEqual([-300_00, 700_00]);
});

test('correcting an expense of 500 to 50 leaves 950, also after a restart', async () => {
  const wallet = await openWallet();
  wallet.spend('50', { id: wallet.spend('500') });
  await wallet.restart();
  expect(wallet.balance()).toBe(950_00);
  expect(wallet.rows()).toHaveLength(1);
});

test('a corrected balance is what the account then holds', async () => {
  const wallet = await openWallet();
  wallet.spend('50');
  wallet.act('account/save', { id: wallet.accountId, balance: '900', balanceShown: '950' });
  expect(wallet.balance()).toBe(900_00);
});

test('a rename does not undo a contribution that ran while the form was open', async () => {
  const wallet = await openWallet();
  wallet.act('financeGoal/save', { frequency: 'weekly', nextRun: '2027-01-09' });
  wallet.goTo('2027-01-09 00:01');
  wallet.act('account/save', { id: wallet.accountId, name: 'Main', balance: '1000', balanceShown: '1000' });
  expect(wallet.balance()).toBe(950_00);
});

test('an account with no history is deleted, and contributions from it stop', async () => {
  const wallet = await openWallet();
  const goal = wallet.act('financeGoal/save', { frequency: 'weekly', nextRun: '2027-01-09' });
  wallet.act('account/remove', { id: wallet.accountId });
  expect(wallet.state.accounts).toEqual([]);
  expect(wallet.goal(goal).auto).toBeNull();
});

test('an account with history is closed once empty, and no money hides in it', async () => {
  const wallet = await openWallet();
  const id = wallet.accountId;
  const cash = wallet.act('account/save');
  const lunch = wallet.spend('10');
  expect(wallet.attempt('account/remove', { id }).refused).toBe('accountNotEmpty');
  wallet.act('transaction/save', { kind: 'transfer', amount: '990', toId: cash });
  wallet.act('account/remove', { id });
  const [closed] = wallet.state.accounts;
  expect([closed.closed, isInUse(wallet.state, closed), usualAccountId(wallet.state)]).toEqual([
    true,
    false,
    cash,
  ]);

  wallet.act('transaction/delete', { id: lunch });
  expect([isInUse(wallet.state, closed), wallet.safe()]).toEqual([true, 1000_00]);
  wallet.act('account/reopen', { id });
  expect(usualAccountId(wallet.state)).toBe(id);
});

test.each([
  ['account/save', { name: '  ' }, 'required', 'name'],
  ['account/save', { name: 'x'.repeat(41) }, 'tooLong', 'name'],
  ['account/save', { balance: '1.005' }, 'tooManyDecimals', 'balance'],
  ['transaction/save', { amount: '0' }, 'amountNotPositive', 'amount'],
  ['transaction/save', { amount: '-5' }, 'amountNotPositive', 'amount'],
  ['transaction/save', { amount: '' }, 'required', 'amount'],
  ['transaction/save', { amount: '10000000001' }, 'amountTooLarge', 'amount'],
  ['transaction/save', { amount: '5', note: 'x'.repeat(201) }, 'tooLong', 'note'],
  ['transaction/save', { amount: '5', category: 'x'.repeat(41) }, 'tooLong', 'category'],
  ['transaction/save', { amount: '5', accountId: '' }, 'pickAccount', 'accountId'],
  ['transaction/save', { amount: '5', kind: 'transfer' }, 'pickDestination', 'toId'],
  ['bill/save', { amount: '0.00' }, 'amountNotPositive', 'amount'],
  ['bill/save', { name: '' }, 'required', 'name'],
  ['bill/save', { dueDay: '32' }, 'outOfRange', 'dueDay'],
  ['bill/save', { dueDay: '' }, 'outOfRange', 'dueDay'],
  ['envelope/save', { name: '' }, 'required', 'name'],
  ['envelope/save', { allocated: '-1' }, 'amountNegative', 'allocated'],
  ['incomePlan/save', { expectedAmount: '0' }, 'amountNotPositive', 'expectedAmount'],
  ['incomePlan/save', { nextPayday: '2027-01-07' }, 'dayHasPassed', 'nextPayday'],
  ['financeGoal/save', { name: '' }, 'required', 'name'],
  ['financeGoal/save', { target: '0' }, 'amountNotPositive', 'target'],
  ['financeGoal/save', { frequency: 'weekly', amount: '0' }, 'amountNotPositive', 'amount'],
  ['financeGoal/save', { frequency: 'weekly', nextRun: '2027-01-07' }, 'dayHasPassed', 'nextRun'],
])('%s with %j is refused as %s under %s', async (type, form, refused, field) => {
  const wallet = await openWallet();
  expect(wallet.attempt(type, form)).toMatchObject({ refused, field });
});
