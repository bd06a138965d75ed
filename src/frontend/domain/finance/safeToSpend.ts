import { type Day, addDays } from '../calendar/day';
import { lastDayOf, monthOf } from '../calendar/month';
import { sumOf } from '../common/lists';
import { memoByIdentity } from '../common/memo';
import type { Money } from '../money/money';
import { type DueBill, unpaidBills } from './bills';
import { type EnvelopeStanding, envelopesIn } from './budget';
import { type ComingContribution, comingContributions } from './goals';
import type { Books } from './records';
import { totalBalance } from './totals';

export interface EnvelopeReserve extends EnvelopeStanding {
  /** The part that its linked bills will take, which is reserved with the bills. */
  forBills: Money;
  unspent: Money;
}

interface SafeToSpend {
  amount: Money;
  /** The next payday, or the month's last day. */
  until: Day;
  isUntilPayday: boolean;
  /** The last day whose bills and contributions are reserved. */
  lastDay: Day;
  balances: Money;
  reserved: { bills: Money; contributions: Money; envelopes: Money };
  bills: readonly DueBill[];
  contributions: readonly ComingContribution[];
  envelopes: readonly EnvelopeReserve[];
}

const totalOf = (bills: readonly DueBill[]): Money => sumOf(bills, ({ bill }) => bill.amount);

function reserveIn(standing: EnvelopeStanding, bills: readonly DueBill[]): EnvelopeReserve {
  const left = Math.max(0, standing.remaining);
  const linked = bills.filter(({ bill }) => bill.envelopeId === standing.envelope.id);
  const forBills = Math.min(left, totalOf(linked));
  return { ...standing, forBills, unspent: left - forBills };
}

export const safeToSpend = memoByIdentity((books: Books): SafeToSpend => {
  const { incomePlan, today } = books;
  const month = monthOf(today);
  const payday = incomePlan && incomePlan.nextPayday > today ? incomePlan.nextPayday : undefined;
  const lastDay = payday ? addDays(payday, -1) : lastDayOf(month);

  const bills = unpaidBills(books, lastDay);
  const contributions = comingContributions(books, lastDay);
  // A later month's bill will take from that month's envelope, and leaves this one whole.
  const billsSoFar = bills.filter((due) => due.month <= month);
  const envelopes = envelopesIn(books, month).map((standing) => reserveIn(standing, billsSoFar));

  const balances = totalBalance(books);
  const reserved = {
    bills: totalOf(bills),
    contributions: sumOf(contributions, ({ amount }) => amount),
    envelopes: sumOf(envelopes, ({ unspent }) => unspent),
  };
  return {
    amount: balances - reserved.bills - reserved.contributions - reserved.envelopes,
    until: payday ?? lastDay,
    isUntilPayday: payday !== undefined,
    lastDay,
    balances,
    reserved,
    bills,
    contributions,
    envelopes,
  };
});

const DAYS_OF_NOTICE = 7;

/** A bill can be paid once it is reserved, this month's, or a week away. */
export const isDueSoon = (books: Books, { month, dueOn }: DueBill): boolean =>
  dueOn <= safeToSpend(books).lastDay ||
  month === monthOf(books.today) ||
  dueOn <= addDays(books.today, DAYS_OF_NOTICE);
