import { expect, test } from 'vitest';
import { usualAccountId } from '../../../src/frontend/domain/finance/accounts';
import { filingNamed, filingsFor } from '../../../src/frontend/domain/finance/categories';
import { monthsUpTo, spendingIn, summaryOf } from '../../../src/frontend/domain/finance/reports';
import { findTransactions } from '../../../src/frontend/domain/finance/search';
import { openWallet } from './wallet';

const notesFound = ({ state }, search) =>
  findTransactions(state, { query: '', month: null, currency: 'USD', limit: 99, ...search }).map(
    ({ note }) => note,
  );

test('a transfer is neither income nor spending', async () => {
  const wallet = await openWallet();
  const cash = wallet.act('account/save');
  const goal = wallet.act('financeGoal/save');
  wallet.act('transaction/save', { kind: 'transfer', amount: '100', toId: cash });
  wallet.act('transaction/save', { kind: 'transfer', amount: '70', toId: goal });
  wallet.act('transaction/save', { kind: 'transfer', amount: '20', fromId: goal, toId: cash });
  expect([wallet.balance(), wallet.balance(cash), wallet.saved(goal)]).toEqual([830_00, 120_00, 50_00]);
  expect(summaryOf(wallet.state, '2027-01')).toEqual({ income: 0, expense: 0, toGoals: 50_00 });
});

test('a transfer needs two different ends, one of them an account', async () => {
  const wallet = await openWallet();
  const [fromId, toId] = ['Bike', 'Boat'].map((name) => wallet.act('financeGoal/save', { name, saved: '9' }));
  const transfer = (ends) =>
    wallet.attempt('transaction/save', { kind: 'transfer', amount: '5', ...ends }).refused;
  expect([transfer({ toId: wallet.accountId }), transfer({ fromId, toId })]).toEqual([
    'sameEnds',
    'goalToGoal',
  ]);
});

test('a transaction dated ahead counts from its day', async () => {
  const wallet = await openWallet();
  wallet.earn('500', { date: '2027-01-10' });
  expect([wallet.balance(), summaryOf(wallet.state, '2027-01').income]).toEqual([1000_00, 0]);
  wallet.goTo('2027-01-10 00:00');
  expect([wallet.balance(), summaryOf(wallet.state, '2027-01').income]).toEqual([1500_00, 500_00]);
});

test('a transaction moved to another month is in that month alone', async () => {
  const wallet = await openWallet();
  wallet.spend('40', { id: wallet.spend('40'), date: '2026-11-30' });
  await wallet.restart();
  const months = monthsUpTo(wallet.state, '2027-01', 6);
  expect(months).toEqual(['2026-11', '2026-12', '2027-01']);
  expect(months.map((month) => summaryOf(wallet.state, month).expense)).toEqual([40_00, 0, 0]);
});

test('Undo brings a transaction back once, but not into an account that has gone', async () => {
  const wallet = await openWallet();
  const id = wallet.spend('40');
  const [transaction] = wallet.rows();
  wallet.act('transaction/delete', { id });
  wallet.act('transaction/restore', { transaction });
  wallet.act('transaction/restore', { transaction });
  expect(wallet.balance()).toBe(960_00);
  wallet.act('transaction/delete', { id });
  wallet.act('account/remove', { id: wallet.accountId });
  expect(wallet.attempt('transaction/restore', { transaction }).refused).toBe('gone');
});

test('the form starts from the last account and the latest categories', async () => {
  const wallet = await openWallet();
  const cash = wallet.act('account/save');
  const envelopeId = wallet.act('envelope/save');
  const first = wallet.spend('1', { category: 'Books' });
  wallet.earn('1', { category: 'Gift' });
  wallet.spend('1', { category: ' Eating  out ', accountId: cash });
  wallet.spend('2', { id: first, category: 'Books' });
  expect(usualAccountId(wallet.state)).toBe(cash);
  const offered = filingsFor(wallet.state, 'expense', ['books', 'Health']);
  expect(offered.map(({ category }) => category)).toEqual(['Eating out', 'Books', 'Food', 'Health']);
  expect(filingNamed(wallet.state, 'expense', 'FOOD ')).toEqual({ category: 'Food', envelopeId });
});

test('reports join spellings of a category, and follow a renamed envelope', async () => {
  const wallet = await openWallet();
  const envelopeId = wallet.act('envelope/save');
  wallet.spend('5', { category: 'Books' });
  wallet.spend('7', { category: 'books' });
  wallet.spend('30', { category: 'Food', envelopeId });
  wallet.spend('1');
  wallet.act('envelope/save', { id: envelopeId, name: 'Groceries' });
  expect(spendingIn(wallet.state, ['2027-01'])).toEqual([
    { name: 'Groceries', amount: 30_00 },
    { name: 'Books', amount: 12_00 },
    { name: '', amount: 1_00 },
  ]);
});

test('the list is newest first, and is searched by words, account, amount and month', async () => {
  const wallet = await openWallet();
  const accountId = wallet.act('account/save');
  wallet.spend('4.50', { note: 'Café', category: 'Eating out' });
  wallet.spend('30', { note: 'fuel', date: '2027-01-02', accountId });
  wallet.spend('12', { note: 'noodles', category: 'Eating out', date: '2026-12-31' });
  wallet.spend('2', { note: 'bus' });
  expect(notesFound(wallet, {})).toEqual(['bus', 'Café', 'fuel', 'noodles']);
  expect(notesFound(wallet, { limit: 2 })).toEqual(['bus', 'Café']);
  expect(notesFound(wallet, { query: 'CAFE eating' })).toEqual(['Café']);
  expect(notesFound(wallet, { query: '4,50' })).toEqual(['Café']);
  expect(notesFound(wallet, { query: 'eating', month: '2026-12' })).toEqual(['noodles']);
  wallet.act('account/save', { id: accountId, name: 'Pocket' });
  expect(notesFound(wallet, { query: 'pocket' })).toEqual(['fuel']);
});
