import { describe, expect, test } from 'vitest';
import { booksOf } from '../../../src/frontend/application/selectors/books';
import { nextBills } from '../../../src/frontend/domain/finance/bills';
import { envelopesIn } from '../../../src/frontend/domain/finance/budget';
import { isDueSoon, safeToSpend } from '../../../src/frontend/domain/finance/safeToSpend';
import { ZONES } from '../../support/phone';
import { openWallet } from './wallet';

const reservedBills = ({ state }) => safeToSpend(state).reserved.bills;

test('paying a bill leaves 800, and deleting the payment unpays it', async () => {
  const wallet = await openWallet();
  const id = wallet.act('bill/save');
  expect(wallet.safe()).toBe(800_00);
  const payment = wallet.act('bill/pay', { id, amount: '200' });
  expect([wallet.safe(), reservedBills(wallet)]).toEqual([800_00, 0]);
  expect(wallet.attempt('bill/pay', { id, amount: '200' }).refused).toBe('billAlreadyPaid');
  wallet.act('transaction/delete', { id: payment });
  expect([wallet.safe(), reservedBills(wallet)]).toEqual([800_00, 200_00]);
});

test('a corrected payment still pays its bill, and outlives it', async () => {
  const wallet = await openWallet();
  const id = wallet.act('bill/save');
  const payment = wallet.act('bill/pay', { id, amount: '200' });
  expect(wallet.attempt('transaction/save', { id: payment, amount: '200', date: '2027-01-09' }).refused).toBe(
    'cannotPostdate',
  );
  wallet.spend('210', { id: payment });
  expect(wallet.safe()).toBe(790_00);
  wallet.act('bill/delete', { id });
  expect(wallet.safe()).toBe(790_00);
});

test('a month can be settled with no expense, and unsettled', async () => {
  const wallet = await openWallet();
  const id = wallet.act('bill/save');
  wallet.act('bill/settle', { id, settled: true });
  expect([wallet.safe(), wallet.rows()]).toEqual([1000_00, []]);
  const [next] = nextBills(wallet.state);
  expect([next.dueOn, isDueSoon(wallet.state, next)]).toEqual(['2027-02-20', false]);
  wallet.act('bill/settle', { id, settled: false });
  expect(wallet.safe()).toBe(800_00);
});

describe.each(ZONES)('in %s', (zone) => {
  test('overdue bills are reserved, and those due on payday are not', async () => {
    const wallet = await openWallet('1000', { zone, at: '2027-01-01 00:05' });
    wallet.act('incomePlan/save');
    for (const [dueDay, amount] of Object.entries({ 5: '100', 24: '200', 25: '300' }))
      wallet.act('bill/save', { amount, dueDay });
    wallet.goTo('2027-01-08 23:55');
    expect(reservedBills(wallet)).toBe(300_00);
  });

  test('an unanswered payday reserves to the end of the month', async () => {
    const wallet = await openWallet('1000', { zone });
    wallet.act('incomePlan/save');
    wallet.act('bill/save', { dueDay: '28' });
    wallet.act('bill/save', { dueDay: '3', amount: '40' });
    wallet.goTo('2027-01-24 23:59');
    expect(reservedBills(wallet)).toBe(0);
    wallet.goTo('2027-01-26 00:00');
    expect(safeToSpend(wallet.state)).toMatchObject({ until: '2027-01-31', amount: 800_00 });
    wallet.act('payday/receive', { amount: '2000' });
    expect(safeToSpend(wallet.state)).toMatchObject({ until: '2027-02-25', amount: 2760_00 });
    expect(wallet.rows()).toMatchObject([{ type: 'income', date: '2027-01-25' }]);
  });
});

test('every unpaid month is reserved, on the last day of a short one', async () => {
  const wallet = await openWallet('100');
  wallet.act('bill/save', { dueDay: '31' });
  wallet.goTo('2027-04-02');
  const { bills, amount } = safeToSpend(wallet.state);
  expect(bills.map(({ dueOn }) => dueOn)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  expect(amount).toBe(-700_00);
  expect(nextBills(wallet.state)).toMatchObject([{ month: '2027-01' }]);
});

test('a bill owes nothing for the time before it was added, even after its day changes', async () => {
  const wallet = await openWallet();
  const id = wallet.act('bill/save', { dueDay: '5' });
  expect(reservedBills(wallet)).toBe(0);
  wallet.goTo('2027-02-10');
  wallet.act('bill/save', { id, dueDay: '20' });
  expect(safeToSpend(wallet.state).bills).toMatchObject([{ dueOn: '2027-02-20' }]);
});

test.each([
  ['200', false, 500_00, 0],
  ['200', true, 700_00, 200_00],
  ['400', true, 600_00, 300_00],
])('an envelope of 300 and a bill of %s, linked: %s', async (amount, isLinked, safe, forBills) => {
  const wallet = await openWallet();
  const envelopeId = wallet.act('envelope/save');
  wallet.act('bill/save', { amount, envelopeId: isLinked ? envelopeId : null });
  expect(safeToSpend(wallet.state)).toMatchObject({ amount: safe, envelopes: [{ forBills }] });
});

test('next month’s linked bill takes from next month’s envelope, even when paid early', async () => {
  const wallet = await openWallet('1000', { at: '2027-01-28' });
  wallet.act('incomePlan/save', { nextPayday: '2027-02-25' });
  const id = wallet.act('bill/save', { dueDay: '1', envelopeId: wallet.act('envelope/save') });
  expect(wallet.safe()).toBe(500_00);
  wallet.act('bill/pay', { id, month: '2027-02', amount: '200' });
  expect(wallet.safe()).toBe(500_00);
  expect(envelopesIn(wallet.state, '2027-02')).toMatchObject([{ spent: 200_00 }]);
});

test('an overspent envelope reserves nothing', async () => {
  const wallet = await openWallet('1350');
  wallet.spend('350', { envelopeId: wallet.act('envelope/save') });
  wallet.act('envelope/save', { name: 'Fun', allocated: '100' });
  expect([wallet.balance(), wallet.safe()]).toEqual([1000_00, 900_00]);
});

test('when the date goes back a day, a paid bill and a contribution stay accounted for', async () => {
  const wallet = await openWallet('1000', { zone: 'Pacific/Kiritimati' });
  wallet.act('bill/pay', { id: wallet.act('bill/save'), amount: '200' });
  wallet.act('financeGoal/save', { frequency: 'monthly' });
  wallet.flyTo('Pacific/Pago_Pago');
  expect([wallet.state.today, wallet.safe()]).toEqual(['2027-01-07', 750_00]);
  wallet.goTo('2027-01-08');
  expect([wallet.rows().length, wallet.safe()]).toEqual([2, 750_00]);
});

test('a tick does not work the figure out again, and an expense does', async () => {
  const wallet = await openWallet();
  const before = booksOf(wallet.state);
  wallet.tick(wallet.addHabit('Read'));
  expect(booksOf(wallet.state)).toBe(before);
  wallet.spend('1');
  expect(safeToSpend(booksOf(wallet.state)).amount).toBe(999_00);
});
