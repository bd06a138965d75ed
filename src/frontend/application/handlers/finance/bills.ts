import type { Month } from '../../../domain/calendar/month';
import { findById, putById, removeById } from '../../../domain/common/lists';
import { isRefusal, refuse } from '../../../domain/common/refusal';
import { firstDueMonth, readDueDay } from '../../../domain/finance/bills';
import { stillOpen, tidyName } from '../../../domain/finance/lookup';
import type { PlannedBill } from '../../../domain/finance/records';
import { hasPayment } from '../../../domain/finance/totals';
import type { Stamp, State } from '../../state';
import {
  type FinanceChange,
  type Payment,
  type TypedAmounts,
  addTransaction,
  checkName,
  readAmount,
  readPayment,
} from './change';

interface BillForm extends Pick<PlannedBill, 'name' | 'envelopeId'>, TypedAmounts<'amount'> {
  id?: string;
  dueDay: string;
}

interface BillMonth {
  id: string;
  month: Month;
}

const withBill = (state: State, bill: PlannedBill): State => ({
  ...state,
  plannedBills: putById(state.plannedBills, bill),
});

function saveBill(state: State, form: BillForm, stamp: Stamp): FinanceChange<'outOfRange'> {
  const old = findById(state.plannedBills, form.id);
  if (form.id && !old) return refuse('gone');
  const amount = checkName(form.name) ?? readAmount(state, form, 'amount');
  if (isRefusal(amount)) return amount;
  const dueDay = readDueDay(form.dueDay, form.marks);
  if (isRefusal(dueDay)) return dueDay;
  return withBill(state, {
    id: old?.id ?? stamp.id,
    name: tidyName(form.name),
    amount,
    dueDay,
    envelopeId: findById(stillOpen(state.envelopes), form.envelopeId)?.id ?? null,
    firstMonth: firstDueMonth(stamp.today, dueDay, old),
    settledMonths: old?.settledMonths ?? [],
  });
}

/** Its payments stay, as plain expenses. */
const deleteBill = (state: State, { id }: { id: string }): State => ({
  ...state,
  plannedBills: removeById(state.plannedBills, id),
});

function payBill(state: State, form: BillMonth & Payment, stamp: Stamp): FinanceChange<'billAlreadyPaid'> {
  const { id, month } = form;
  const bill = findById(state.plannedBills, id);
  if (!bill) return refuse('gone');
  if (hasPayment(state.transactions, id, month)) return refuse('billAlreadyPaid', 'amount');
  const payment = readPayment(state, form);
  if (isRefusal(payment)) return payment;
  const envelope = findById(state.envelopes, bill.envelopeId);
  const filed = envelope
    ? { envelopeId: envelope.id, category: envelope.name, note: bill.name }
    : { category: bill.name, note: '' };
  return addTransaction(state, {
    id: stamp.id,
    type: 'expense',
    ...payment,
    ...filed,
    date: stamp.today,
    bill: { id, month },
  });
}

function settleBill(state: State, { id, month, settled }: BillMonth & { settled: boolean }): FinanceChange {
  const bill = findById(state.plannedBills, id);
  if (!bill) return refuse('gone');
  const others = bill.settledMonths.filter((each) => each !== month);
  return withBill(state, { ...bill, settledMonths: settled ? [...others, month].sort() : others });
}

export const billHandlers = {
  'bill/save': saveBill,
  'bill/delete': deleteBill,
  'bill/pay': payBill,
  'bill/settle': settleBill,
};
