import { expect, test } from 'vitest';
import { assignmentOf, envelopesIn, offerFor } from '../../../src/frontend/domain/finance/budget';
import { openWallet } from './wallet';

const january = ({ state }) => assignmentOf(state, '2027-01');

test('expected pay stands in for income, and 200 is left before and after it arrives', async () => {
  const wallet = await openWallet();
  expect(january(wallet).income).toBe(0);
  wallet.act('incomePlan/save');
  wallet.act('envelope/save', { allocated: '1800' });
  expect(january(wallet)).toMatchObject({ leftToAssign: 200_00, isExpected: true });
  wallet.goTo('2027-01-25');
  expect(january(wallet).leftToAssign).toBe(200_00);
  wallet.act('payday/receive', { amount: '2000' });
  expect(january(wallet)).toMatchObject({ leftToAssign: 200_00, isExpected: false });
});

test('a month expects each of its paydays, except one that brought no pay', async () => {
  const wallet = await openWallet();
  wallet.act('incomePlan/save', { expectedAmount: '500', frequency: 'weekly', nextPayday: '2027-01-08' });
  wallet.act('payday/receive', { amount: '500' });
  expect(january(wallet).income).toBe(2000_00);
  wallet.goTo('2027-01-15');
  wallet.act('payday/pass', { payday: '2027-01-15', arrived: false });
  expect(january(wallet).income).toBe(1500_00);
  wallet.earn('1200');
  expect(january(wallet)).toMatchObject({ income: 1700_00, isExpected: false });
});

test.each([
  ['weekly', ['2027-02-07', '2027-02-14', '2027-02-21']],
  ['fortnightly', ['2027-02-14', '2027-02-28', '2027-03-14']],
  ['monthly', ['2027-02-28', '2027-03-31', '2027-04-30']],
])(
  '%s pay moves on from 31 January, and saving the plan again shifts nothing',
  async (frequency, paydays) => {
    const wallet = await openWallet();
    wallet.act('incomePlan/save', { frequency, nextPayday: '2027-01-31' });
    for (const nextPayday of paydays) {
      wallet.goTo(wallet.state.incomePlan.nextPayday);
      wallet.act('payday/receive', { amount: '2000' });
      expect(wallet.state.incomePlan.nextPayday).toBe(nextPayday);
      wallet.act('incomePlan/save', { frequency, nextPayday });
    }
  },
);

test('early pay is dated today, and a second tap records nothing', async () => {
  const wallet = await openWallet('0', { at: '2027-01-22' });
  wallet.act('incomePlan/save');
  wallet.act('payday/receive', { amount: '2000', payday: '2027-01-25' });
  wallet.act('payday/receive', { amount: '2000', payday: '2027-01-25' });
  expect([wallet.balance(), wallet.state.incomePlan.nextPayday]).toEqual([2000_00, '2027-02-25']);
});

test('a month is planned only at exactly 0, and needs review when it drifts', async () => {
  const wallet = await openWallet();
  expect(wallet.attempt('budget/markPlanned').refused).toBe('nothingToPlan');
  wallet.earn('2000');
  const id = wallet.act('envelope/save', { allocated: '1800' });
  expect(wallet.attempt('budget/markPlanned').refused).toBe('moneyUnassigned');
  wallet.act('envelope/save', { id, allocated: '2000.01' });
  expect(wallet.attempt('budget/markPlanned').refused).toBe('moneyOverassigned');
  wallet.act('envelope/save', { id, allocated: '2000' });
  expect(january(wallet).status).toBe('open');
  wallet.act('budget/markPlanned');
  expect(january(wallet).status).toBe('planned');
  wallet.earn('5');
  expect(january(wallet).status).toBe('needsReview');
});

test('February is offered January’s 300, not what was left of it', async () => {
  const wallet = await openWallet();
  const envelopeId = wallet.act('envelope/save');
  const fun = wallet.act('envelope/save', { name: 'Fun', allocated: '100' });
  wallet.spend('260', { envelopeId });
  wallet.goTo('2027-02-01');
  wallet.act('envelope/save', { id: fun, name: 'Fun', allocated: '0' });
  expect(offerFor(wallet.state, '2027-02').allocations).toEqual([{ envelopeId, allocated: 300_00 }]);
  wallet.act('budget/acceptOffer');
  expect(offerFor(wallet.state, '2027-02')).toBeUndefined();
  expect(envelopesIn(wallet.state, '2027-02')).toMatchObject([{ remaining: 300_00 }, { remaining: 0 }]);
  expect(envelopesIn(wallet.state, '2027-01')).toMatchObject([{ remaining: 40_00 }, { remaining: 100_00 }]);
});

test('a planned month is offered nothing more', async () => {
  const wallet = await openWallet();
  wallet.act('envelope/save');
  wallet.goTo('2027-02-01');
  wallet.earn('300');
  wallet.act('envelope/save', { name: 'Rent' });
  wallet.act('budget/markPlanned');
  expect(offerFor(wallet.state, '2027-02')).toBeUndefined();
});

test('a new envelope takes in this month’s expenses of its name, which no other may have', async () => {
  const wallet = await openWallet();
  wallet.spend('20', { category: 'food' });
  wallet.spend('30', { category: 'Food', date: '2026-12-30' });
  wallet.act('envelope/save');
  expect(['2026-12', '2027-01'].map((month) => envelopesIn(wallet.state, month)[0].spent)).toEqual([
    0, 20_00,
  ]);
  expect(wallet.attempt('envelope/save', { name: ' FOOD' }).refused).toBe('envelopeExists');
});

test('deleting an envelope frees its money and its bills, and keeps its past', async () => {
  const wallet = await openWallet();
  const id = wallet.act('envelope/save');
  wallet.goTo('2027-02-01');
  wallet.act('budget/acceptOffer');
  wallet.act('bill/save', { envelopeId: id });
  wallet.act('envelope/delete', { id });
  expect([wallet.safe(), wallet.state.plannedBills[0].envelopeId]).toEqual([800_00, null]);
  expect(envelopesIn(wallet.state, '2027-02')).toEqual([]);
  expect(offerFor(wallet.state, '2027-02')).toBeUndefined();
  expect(envelopesIn(wallet.state, '2027-01')).toMatchObject([{ allocated: 300_00 }]);
  wallet.act('envelope/save');
  expect(wallet.state.envelopes).toEqual([{ id, name: 'Food', closed: false }]);
});
