import { type Month, monthOf } from '../../../domain/calendar/month';
import { monthsOf, putRow } from '../../../domain/common/byMonth';
import { findById, putById } from '../../../domain/common/lists';
import { isRefusal, refuse } from '../../../domain/common/refusal';
import { transactionsFrom } from '../../../domain/finance/history';
import { nameKey, stillOpen, tidyName, withName } from '../../../domain/finance/lookup';
import type { Envelope } from '../../../domain/finance/records';
import type { Stamp, State } from '../../state';
import { withAllocation } from './budget';
import { type FinanceChange, type TypedAmounts, checkName, readAmount } from './change';

interface EnvelopeForm extends TypedAmounts<'allocated'> {
  id?: string;
  name: string;
  month: Month;
}

/** An envelope made in mid-month takes in what was already spent under its name. */
const gatherExpenses = (state: State, { id, name }: Envelope, from: Month): State['transactions'] =>
  transactionsFrom(state, from)
    .filter((row) => row.type === 'expense' && !row.envelopeId && nameKey(row.category) === nameKey(name))
    .reduce((table, row) => putRow(table, row.date, { ...row, envelopeId: id }), state.transactions);

function saveEnvelope(state: State, form: EnvelopeForm, stamp: Stamp): FinanceChange<'envelopeExists'> {
  const open = stillOpen(state.envelopes);
  if (form.id && !findById(open, form.id)) return refuse('gone');
  const namesake = withName(open, form.name);
  if (namesake && namesake.id !== form.id) return refuse('envelopeExists', 'name');
  const allocated = checkName(form.name) ?? readAmount(state, form, 'allocated', 'zero');
  if (isRefusal(allocated)) return allocated;

  // A deleted envelope that is made again gets its history back.
  const id = form.id ?? withName(state.envelopes, form.name)?.id ?? stamp.id;
  const envelope = { id, name: tidyName(form.name), closed: false };
  const envelopes = putById(state.envelopes, envelope);
  const transactions = form.id ? state.transactions : gatherExpenses(state, envelope, form.month);
  return withAllocation({ ...state, envelopes, transactions }, form.month, id, allocated);
}

/** It leaves this month and later ones, and its bills become unlinked. Earlier months keep it. */
function deleteEnvelope(state: State, { id }: { id: string }, { today }: Stamp): FinanceChange {
  const envelope = findById(state.envelopes, id);
  if (!envelope) return refuse('gone');
  const closed: State = {
    ...state,
    envelopes: putById(state.envelopes, { ...envelope, closed: true }),
    plannedBills: state.plannedBills.map((bill) =>
      bill.envelopeId === id ? { ...bill, envelopeId: null } : bill,
    ),
  };
  return monthsOf(state.budgets)
    .filter((month) => month >= monthOf(today))
    .reduce((current, month) => withAllocation(current, month, id), closed);
}

export const envelopeHandlers = {
  'envelope/save': saveEnvelope,
  'envelope/delete': deleteEnvelope,
};
