import { describe, expect, test } from 'vitest';
import { runContributions } from '../../../src/frontend/application/handlers/finance/contributions';
import { expectedFinish, skippedContributions } from '../../../src/frontend/domain/finance/goals';
import { ZONES } from '../../support/phone';
import { openWallet } from './wallet';

const runDates = (wallet) => wallet.rows().map(({ date }) => date);

test('a run of 50 that was reserved leaves Safe-to-Spend at 950', async () => {
  const wallet = await openWallet();
  const id = wallet.act('financeGoal/save', { frequency: 'monthly', nextRun: '2027-01-09' });
  expect(wallet.safe()).toBe(950_00);
  wallet.goTo('2027-01-09');
  expect([wallet.safe(), wallet.balance(), wallet.saved(id)]).toEqual([950_00, 950_00, 50_00]);
  expect(runContributions(wallet.state)).toBe(wallet.state);
});

describe.each(ZONES)('in %s', (zone) => {
  test('of five missed weekly runs, 120 pays two and skips three', async () => {
    const wallet = await openWallet('120', { zone, at: '2027-01-03 23:59' });
    const id = wallet.act('financeGoal/save', { frequency: 'weekly', nextRun: '2027-01-04' });
    await wallet.restart('2027-02-01 00:00');
    await wallet.restart();
    expect(runDates(wallet)).toEqual(['2027-01-04', '2027-01-11']);
    expect(wallet.balance()).toBe(20_00);
    expect(wallet.goal(id).auto).toMatchObject({
      nextRun: '2027-02-08',
      skippedRuns: ['2027-01-18', '2027-01-25', '2027-02-01'],
    });
  });

  test('a monthly run remembers the 31st', async () => {
    const wallet = await openWallet('1000', { zone });
    wallet.act('financeGoal/save', { frequency: 'monthly', nextRun: '2027-01-31' });
    wallet.goTo('2027-04-30');
    expect(runDates(wallet)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });
});

test('goals share an account in date order, down to exactly 0', async () => {
  const wallet = await openWallet('150');
  const later = wallet.act('financeGoal/save', { frequency: 'weekly', nextRun: '2027-01-12' });
  const sooner = wallet.act('financeGoal/save', { frequency: 'weekly', nextRun: '2027-01-10' });
  wallet.earn('500', { date: '2027-01-20' });
  wallet.goTo('2027-01-21');
  expect([wallet.saved(sooner), wallet.saved(later), wallet.balance()]).toEqual([100_00, 50_00, 500_00]);
});

test('at 980 of 1,000 only 20 is reserved and moves, and a later withdrawal sets off no backlog', async () => {
  const wallet = await openWallet();
  const id = wallet.act('financeGoal/save', { saved: '980', frequency: 'weekly', nextRun: '2027-01-09' });
  expect(wallet.safe()).toBe(980_00);
  wallet.goTo('2027-03-01');
  expect(wallet.rows()).toMatchObject([{ amount: 20_00 }]);
  wallet.act('financeGoal/move', { id, way: 'withdraw', amount: '400' });
  wallet.wait(60);
  expect([wallet.saved(id), skippedContributions(wallet.state)]).toEqual([600_00, []]);
});

test('a run set for today happens at once, and not again when its transfer is given another date', async () => {
  const wallet = await openWallet();
  const id = wallet.act('financeGoal/save', { frequency: 'weekly' });
  const [run] = wallet.rows();
  wallet.act('transaction/save', {
    id: run.id,
    kind: 'transfer',
    toId: id,
    amount: '50',
    date: '2026-12-31',
  });
  wallet.act('financeGoal/save', { id, frequency: 'weekly', saved: '50' });
  expect([wallet.saved(id), wallet.goal(id).auto.nextRun]).toEqual([50_00, '2027-01-15']);
});

test('a skipped run can be made up once there is money, or dismissed', async () => {
  const wallet = await openWallet('10');
  const id = wallet.act('financeGoal/save', { frequency: 'weekly' });
  wallet.goTo('2027-01-15');
  const makeUp = { id, way: 'makeUp', amount: '50' };
  expect(wallet.attempt('financeGoal/move', makeUp).refused).toBe('accountHoldsLess');
  wallet.earn('40');
  wallet.act('financeGoal/move', makeUp);
  expect(skippedContributions(wallet.state)).toMatchObject([{ count: 1, since: '2027-01-15' }]);
  wallet.act('financeGoal/dismissSkipped', { id });
  expect([wallet.saved(id), skippedContributions(wallet.state)]).toEqual([50_00, []]);
});

test('no withdrawal, edit or delete takes a goal below 0', async () => {
  const wallet = await openWallet();
  const id = wallet.act('financeGoal/save');
  const deposit = wallet.act('financeGoal/move', { id, way: 'add', amount: '100' });
  wallet.act('financeGoal/move', { id, way: 'withdraw', amount: '60' });
  const attempts = [
    wallet.attempt('financeGoal/move', { id, way: 'withdraw', amount: '40.01' }),
    wallet.attempt('transaction/save', { id: deposit, kind: 'transfer', toId: id, amount: '59' }),
    wallet.attempt('transaction/delete', { id: deposit }),
  ];
  expect(attempts.map(({ refused }) => refused)).toEqual(Array(3).fill('goalHoldsLess'));
});

test('a deleted goal returns its money, stops running, and its transfers are fixed', async () => {
  const wallet = await openWallet();
  const id = wallet.act('financeGoal/save', { saved: '200', frequency: 'weekly' });
  wallet.act('financeGoal/delete', { id });
  wallet.goTo('2027-02-01');
  expect([wallet.balance(), wallet.safe()]).toEqual([1200_00, 1200_00]);
  expect(wallet.attempt('transaction/delete', { id: wallet.rows()[0].id }).refused).toBe('goalDeleted');
});

test.each([
  [{ frequency: 'weekly', saved: '880' }, '2027-02-14'],
  [{ frequency: 'monthly', saved: '900' }, '2027-02-28'],
  [{ frequency: 'monthly', saved: '1000' }, undefined],
  [{ frequency: 'weekly', target: '10000000000', amount: '0.01' }, undefined],
  [{ frequency: 'off' }, undefined],
])('a goal with %j is expected to finish on %s', async (form, day) => {
  const wallet = await openWallet();
  const id = wallet.act('financeGoal/save', { nextRun: '2027-01-31', ...form });
  expect(expectedFinish(wallet.state, wallet.goal(id))).toBe(day);
});
