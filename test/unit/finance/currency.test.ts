import { expect, test } from 'vitest';
import { openWallet } from './wallet';

test('going from dollars to yen keeps the face value of every amount', async () => {
  const wallet = await openWallet();
  wallet.spend('10');
  wallet.earn('10');
  for (const type of ['bill/save', 'envelope/save', 'incomePlan/save']) wallet.act(type);
  wallet.act('financeGoal/save', { saved: '5', frequency: 'monthly', nextRun: '2027-01-09' });
  const inDollars = wallet.state;

  wallet.act('currency/change', { currency: 'JPY', mayRound: false });
  expect([wallet.balance(), wallet.safe(), wallet.rows()[0].amount]).toEqual([1000, 450, 10]);
  expect(wallet.state).toMatchObject({
    incomePlan: { expectedAmount: 2000 },
    financeGoals: [{ target: 1000, openingAmount: 5 }],
  });
  wallet.act('currency/change', { currency: 'KWD', mayRound: false });
  expect(wallet.safe()).toBe(450_000);
  wallet.act('currency/change', { currency: 'USD', mayRound: false });
  await wallet.restart();
  expect(wallet.state).toEqual(inDollars);
});

test('rounding needs a yes, rounds a balance once, and turns no expense into 0', async () => {
  const wallet = await openWallet('10');
  const card = wallet.act('account/save', { balance: '-2.50' });
  for (const amount of ['0.40', '0.40', '1.50']) wallet.spend(amount);
  expect(wallet.attempt('currency/change', { currency: 'JPY', mayRound: false }).refused).toBe('wouldRound');
  wallet.act('currency/change', { currency: 'EUR', mayRound: false });
  expect(wallet.balance()).toBe(7_70);

  wallet.act('currency/change', { currency: 'JPY', mayRound: true });
  expect(wallet.rows().map(({ amount }) => amount)).toEqual([1, 1, 2]);
  expect([wallet.balance(), wallet.balance(card)]).toEqual([8, -3]);
});
