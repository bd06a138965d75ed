import { type Day, addDays } from '../../../src/frontend/domain/calendar/day';
import { type Month, dayIn } from '../../../src/frontend/domain/calendar/month';
import type { FinanceGoal, Transaction } from '../../../src/frontend/domain/finance/records';
import { dayAfter, daysInRhythm, rhythmFrom } from '../../../src/frontend/domain/finance/rhythm';
import { goalTransfer } from '../../../src/frontend/domain/finance/transfers';
import type { Story } from '../story';
import { ACCOUNTS, BILLS, GOALS, OUTLAYS, PAY, envelopeOf } from './household';

const accountId = ACCOUNTS.checking.id;

/** Pay, bills and a trip to the cash machine, as far as they have happened. */
export function monthlyRoutine(story: Story, month: Month): Transaction[] {
  const dated = (day: number): Pick<Transaction, 'id' | 'accountId' | 'date' | 'note'> => ({
    id: story.id(),
    accountId,
    date: dayIn(month, day),
    note: '',
  });
  const routine: Transaction[] = [
    { ...dated(PAY.dayOfMonth), type: 'income', amount: PAY.amount, category: 'Salary' },
    { ...dated(6), type: 'income', amount: story.between(6, 24) * 1_000, category: 'Side work' },
    { ...dated(3), type: 'transfer', amount: 20_000, category: '', toAccountId: ACCOUNTS.cash.id },
    ...BILLS.map(({ id, name, amount, dueDay }): Transaction => ({
      ...dated(dueDay),
      type: 'expense',
      amount,
      category: name,
      bill: { id, month },
    })),
  ];
  return routine.filter(({ date }) => date <= story.today);
}

/** Spread evenly over the days, and priced so that a month comes out a little under its budget. */
export function purchases(story: Story, count: number): Transaction[] {
  const days = [...story.pastDays, story.today];
  const perMonth = (count / days.length) * 30.4;
  const bag = OUTLAYS.flatMap((each) => Array.from({ length: each.share * 100 }, () => each));
  return Array.from({ length: count }, (_, index) => {
    const outlay = story.pick(bag);
    const usual = outlay.monthly / (perMonth * outlay.share);
    return {
      id: story.id(),
      type: 'expense',
      amount: 10 * Math.ceil((usual * story.between(40, 150)) / 1000),
      accountId: story.chance(0.14) ? ACCOUNTS.cash.id : accountId,
      category: outlay.name,
      ...(outlay.hasEnvelope && { envelopeId: envelopeOf(outlay).id }),
      date: days[Math.floor((index * days.length) / count)] as Day,
      note: story.pick(outlay.notes),
    };
  });
}

export const savings = ({ today }: Story): { goal: FinanceGoal; transfers: Transaction[] }[] =>
  GOALS.map(({ id, name, target, amount, frequency, daysAgo }) => {
    const firstRun = addDays(today, -daysAgo);
    const rhythm = rhythmFrom(firstRun, frequency);
    const runs = daysInRhythm(firstRun, today, rhythm);
    const nextRun = dayAfter(runs.at(-1) ?? today, rhythm);
    const auto = { ...rhythm, amount, sourceAccountId: accountId, nextRun, skippedRuns: [] };
    return {
      goal: { id, name, target, openingAmount: 0, auto, closed: false },
      transfers: runs.map((day) => goalTransfer(`${id}-${day}`, day, { amount, accountId, toGoalId: id })),
    };
  });
