import { expect, test } from 'vitest';
import { openWallet } from './wallet';

const unlocked = ({ state }) => state.achievements.map(({ code }) => code);

function planMonth(wallet, step) {
  wallet.goTo(`2027-0${step}-10`);
  wallet.earn('300');
  wallet.act(step === 1 ? 'envelope/save' : 'budget/acceptOffer');
  wallet.act('budget/markPlanned');
}

const addToGoal = (amount) => (wallet) =>
  wallet.act('financeGoal/move', { id: wallet.state.financeGoals[0].id, way: 'add', amount });

test.each([
  ['transactions50', 50, (wallet) => wallet.spend('1')],
  ['monthsPlanned3', 3, planMonth],
  ['contributions12', 12, addToGoal('1')],
  ['savingsGoalReached', 2, addToGoal('500')],
])('%s unlocks at step %d', async (code, steps, takeStep) => {
  const wallet = await openWallet();
  wallet.act('financeGoal/save');
  for (let step = 1; step <= steps; step += 1) {
    expect(unlocked(wallet)).toEqual([]);
    takeStep(wallet, step);
  }
  expect(unlocked(wallet)).toEqual([code]);
});

test('a goal that starts full earns nothing', async () => {
  const wallet = await openWallet();
  wallet.act('financeGoal/save', { saved: '1000' });
  expect(unlocked(wallet)).toEqual([]);
});
