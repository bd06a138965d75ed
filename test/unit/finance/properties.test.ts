import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkLinks } from '../../../src/frontend/application/backup/links';
import { FINANCE_ENTITIES } from '../../../src/frontend/domain/backup/entities/finance';
import { addDays } from '../../../src/frontend/domain/calendar/day';
import { sumOf } from '../../../src/frontend/domain/common/lists';
import { nextBills } from '../../../src/frontend/domain/finance/bills';
import { safeToSpend } from '../../../src/frontend/domain/finance/safeToSpend';
import { totalBalance } from '../../../src/frontend/domain/finance/totals';
import { openWallet } from './wallet';

const typed = (cents) => (cents / 100).toFixed(2);
const cents = fc.integer({ min: 1, max: 600_00 });

/** What a person might do next. Any of it may be refused. */
function choicesFor(wallet, { first, second, amount, days }) {
  const { accounts, financeGoals, envelopes, today } = wallet.state;
  const pick = (rows, index = first) => rows[index % rows.length];
  const accountId = pick(accounts, second)?.id;
  const envelopeId = pick([{ id: null }, ...envelopes], second).id;
  const places = [...accounts, ...financeGoals];
  const ends = { fromId: pick(places)?.id, toId: pick(places, second)?.id };
  const kind = pick(['expense', 'income', 'transfer'], first + second);
  const entry = { kind, amount, accountId, envelopeId, ...ends, date: addDays(today, 5 - days) };
  const goal = { id: pick(financeGoals)?.id, amount, accountId };
  const due = pick(nextBills(wallet.state));
  const soon = addDays(today, days);
  const frequency = pick(['weekly', 'monthly']);
  return [
    ['account/save', { balance: amount }],
    ['account/remove', { id: pick(accounts.slice(1))?.id }],
    ['transaction/save', entry],
    ['transaction/save', { ...entry, date: today }],
    ['transaction/save', { ...entry, id: pick(wallet.rows())?.id }],
    ['transaction/delete', { id: pick(wallet.rows())?.id }],
    ['envelope/save', { name: `Envelope ${first % 3}`, allocated: amount }],
    ['envelope/delete', { id: envelopeId }],
    ['budget/acceptOffer', {}],
    ['bill/save', { amount, envelopeId, dueDay: String(days + 1) }],
    ['bill/pay', { id: due?.bill.id, month: due?.month, amount, accountId }],
    ['incomePlan/save', { expectedAmount: amount, frequency, nextPayday: soon }],
    ['payday/receive', { amount, accountId, payday: wallet.state.incomePlan?.nextPayday ?? today }],
    ['financeGoal/save', { saved: amount, frequency, accountId, nextRun: soon }],
    ['financeGoal/move', { ...goal, way: 'add' }],
    ['financeGoal/move', { ...goal, way: 'withdraw' }],
    ['financeGoal/delete', goal],
  ];
}

const lives = fc.array(
  fc.noBias(
    fc.record({
      choice: fc.nat(999),
      first: fc.nat(99),
      second: fc.nat(99),
      amount: cents.map(typed),
      days: fc.nat(30),
      daysLater: fc.constantFrom(0, 0, 0, 1, 9),
    }),
  ),
  { maxLength: 60, size: 'max' },
);

async function live(steps, afterEach = undefined) {
  const wallet = await openWallet();
  for (const step of steps) {
    wallet.goTo(addDays(wallet.state.today, step.daysLater));
    const choices = choicesFor(wallet, step);
    wallet.attempt(...choices[step.choice % choices.length]);
    afterEach?.(wallet);
  }
  return wallet;
}

test('balances and savings are the opening amounts plus income less expenses to date', async () => {
  function recount(wallet) {
    const { accounts, financeGoals, today } = wallet.state;
    const total = (type) =>
      sumOf(wallet.rows(), (row) => (row.type === type && row.date <= today ? row.amount : 0));
    const opening = sumOf(
      [...accounts, ...financeGoals],
      (each) => each.openingBalance ?? each.openingAmount,
    );
    const savings = financeGoals.filter(({ closed }) => !closed).map(({ id }) => wallet.saved(id));
    expect(totalBalance(wallet.state) + sumOf(savings, Number)).toBe(
      opening + total('income') - total('expense'),
    );
    expect(savings.filter((saved) => saved < 0)).toEqual([]);
  }
  await fc.assert(fc.asyncProperty(lives, async (steps) => void (await live(steps, recount))));
});

test('any books pass the checks of a restore, also after rounding to another currency', async () => {
  await fc.assert(
    fc.asyncProperty(lives, fc.constantFrom('EUR', 'JPY'), async (steps, currency) => {
      const wallet = await live(steps);
      wallet.act('currency/change', { currency, mayRound: true });
      expect(() => checkLinks(wallet.state)).not.toThrow();
      for (const [key, { toFile, fromFile }] of Object.entries(FINANCE_ENTITIES))
        expect(fromFile(toFile(wallet.state[key]))).toEqual(wallet.state[key]);
    }),
  );
});

test('paying a reserved bill leaves Safe-to-Spend as it was', async () => {
  const paid = [];
  await fc.assert(
    fc.asyncProperty(lives, async (steps) => {
      const wallet = await live(steps);
      const { bills, amount } = safeToSpend(wallet.state);
      for (const { bill, month } of [...bills].reverse()) {
        wallet.act('bill/pay', { id: bill.id, month, amount: typed(bill.amount) });
        expect(wallet.safe()).toBe(amount);
        paid.push(bill);
      }
    }),
  );
  expect(paid.filter(({ envelopeId }) => envelopeId).length).toBeGreaterThan(10);
});

test('a reserved contribution that runs leaves Safe-to-Spend as it was', async () => {
  const goals = fc.record({
    target: cents.map((amount) => typed(amount + 100_00)),
    saved: fc.nat(100_00).map(typed),
    amount: cents.map(typed),
    frequency: fc.constantFrom('weekly', 'monthly'),
    nextRun: fc.nat(15).map((days) => addDays('2027-01-09', days)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(goals, { minLength: 1 }), fc.boolean(), async (forms, hasPayday) => {
      const wallet = await openWallet('10000');
      if (hasPayday) wallet.act('incomePlan/save');
      for (const form of forms) wallet.act('financeGoal/save', form);
      const before = wallet.safe();
      for (const day of ['09', '12', '20', '24']) {
        wallet.goTo(`2027-01-${day}`);
        expect(wallet.safe()).toBe(before);
      }
      expect(wallet.rows().length).toBeGreaterThanOrEqual(forms.length);
    }),
  );
});
