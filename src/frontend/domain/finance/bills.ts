import type { Day } from '../calendar/day';
import { type Month, addMonths, dayIn, monthOf } from '../calendar/month';
import { type Refusal, isRefusal } from '../common/refusal';
import { type NumberMarks, checkRange, parseScaled } from '../text/typedNumber';
import { type Books, DAY_OF_MONTH_RANGE, type PlannedBill } from './records';
import { hasPayment, postedIn } from './totals';

/** One month's bill. */
export interface DueBill {
  bill: PlannedBill;
  month: Month;
  dueOn: Day;
}

const dueIn = (bill: PlannedBill, month: Month): DueBill => ({
  bill,
  month,
  dueOn: dayIn(month, bill.dueDay),
});

const soonestFirst = (a: DueBill, b: DueBill): number => Date.parse(a.dueOn) - Date.parse(b.dueOn);

export function readDueDay(text: string, marks: NumberMarks): number | Refusal<'outOfRange'> {
  const typed = parseScaled(text, 0, marks);
  const dueDay = isRefusal(typed) ? NaN : typed;
  return checkRange(dueDay, DAY_OF_MONTH_RANGE, 'dueDay') ?? dueDay;
}

/** Added on 8 January, a bill for the 5th is first due in February. An edit never drops a month that was due. */
export function firstDueMonth(today: Day, dueDay: number, old?: PlannedBill): Month {
  const next = addMonths(monthOf(today), dayIn(monthOf(today), dueDay) < today ? 1 : 0);
  return old && old.firstMonth < next ? old.firstMonth : next;
}

export const isCleared = (books: Books, bill: PlannedBill, month: Month): boolean =>
  hasPayment(postedIn(books), bill.id, month) || bill.settledMonths.includes(month);

/** Every unpaid bill since it was added that is due by that day, soonest first. */
export function unpaidBills(books: Books, lastDay: Day): DueBill[] {
  const unpaid: DueBill[] = [];
  const [earliest] = books.plannedBills.map(({ firstMonth }) => firstMonth).sort();
  for (let month = earliest; month && month <= monthOf(lastDay); month = addMonths(month, 1)) {
    for (const bill of books.plannedBills)
      if (month >= bill.firstMonth && !isCleared(books, bill, month)) unpaid.push(dueIn(bill, month));
  }
  return unpaid.filter(({ dueOn }) => dueOn <= lastDay).sort(soonestFirst);
}

/** Each bill's oldest unpaid month, soonest first. */
export function nextBills(books: Books): DueBill[] {
  const overdue = unpaidBills(books, books.today);
  function firstUnpaid(bill: PlannedBill): DueBill {
    let month = monthOf(books.today);
    while (month < bill.firstMonth || isCleared(books, bill, month)) month = addMonths(month, 1);
    return dueIn(bill, month);
  }
  return books.plannedBills
    .map((bill) => overdue.find((due) => due.bill === bill) ?? firstUnpaid(bill))
    .sort(soonestFirst);
}
