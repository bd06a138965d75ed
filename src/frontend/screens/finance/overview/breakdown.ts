import { monthOf } from '../../../domain/calendar/month';
import { isInUse } from '../../../domain/finance/accounts';
import type { Books } from '../../../domain/finance/records';
import { type EnvelopeReserve, safeToSpend } from '../../../domain/finance/safeToSpend';
import { balanceOf } from '../../../domain/finance/totals';
import type { Money } from '../../../domain/money/money';
import type { MoneyFormat } from '../../../domain/money/moneyFormat';
import { t } from '../../../i18n';
import type { Formats } from '../../../i18n/formats';
import type { Navigate } from '../../../navigation/area';
import { billDueWords } from '../bills/billDueWords';

export const BREAKDOWN_PARTS = ['balances', 'bills', 'contributions', 'envelopes'] as const;
export type BreakdownPart = (typeof BREAKDOWN_PARTS)[number];

interface BreakdownLine {
  title: string;
  detail?: string;
  amount: Money;
  open: (navigation: Navigate) => void;
}

function reserveWords({ remaining, forBills }: EnvelopeReserve, { format }: MoneyFormat): string | undefined {
  if (remaining < 0) return t('finance.safe.overspent', { amount: format(-remaining) });
  if (forBills > 0)
    return t('finance.safe.forBills', { remaining: format(remaining), forBills: format(forBills) });
  return undefined;
}

/** The records behind each line of Safe-to-Spend. */
export const BREAKDOWN: Record<
  BreakdownPart,
  (books: Books, formats: Formats, money: MoneyFormat) => BreakdownLine[]
> = {
  balances: (books) =>
    books.accounts
      .filter((account) => isInUse(books, account))
      .map((account) => ({
        title: account.name,
        amount: balanceOf(books, account),
        open: (navigation) => navigation.navigate('AccountEditor', { id: account.id }),
      })),
  bills: (books, formats) =>
    safeToSpend(books).bills.map(({ bill, dueOn }) => ({
      title: bill.name,
      detail: billDueWords(dueOn, books.today, formats),
      amount: bill.amount,
      open: (navigation) => navigation.navigate('BillEditor', { id: bill.id }),
    })),
  contributions: (books, formats) =>
    safeToSpend(books).contributions.map(({ goal, day, amount }) => ({
      title: goal.name,
      detail: formats.nearDay(day, books.today),
      amount,
      open: (navigation) => navigation.navigate('FinanceGoalEditor', { id: goal.id }),
    })),
  envelopes: (books, _formats, money) =>
    safeToSpend(books).envelopes.map((reserve) => ({
      title: reserve.envelope.name,
      detail: reserveWords(reserve, money),
      amount: reserve.unspent,
      open: (navigation) =>
        navigation.navigate('EnvelopeEditor', { id: reserve.envelope.id, month: monthOf(books.today) }),
    })),
};
