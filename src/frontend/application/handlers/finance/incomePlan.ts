import type { Day } from '../../../domain/calendar/day';
import { monthOf } from '../../../domain/calendar/month';
import { isRefusal, refuse } from '../../../domain/common/refusal';
import type { IncomePlan } from '../../../domain/finance/records';
import { dayAfter, rhythmFrom } from '../../../domain/finance/rhythm';
import type { Stamp, State } from '../../state';
import {
  type FinanceChange,
  type Payment,
  type TypedAmounts,
  addTransaction,
  readAmount,
  readPayment,
} from './change';

type PlanForm = Pick<IncomePlan, 'nextPayday' | 'frequency'> & TypedAmounts<'expectedAmount'>;

function withPlan(state: State, plan: IncomePlan): State {
  const { nextPayday } = plan;
  const arrivedOn = plan.arrivedOn.filter((day) => day < nextPayday && monthOf(day) === monthOf(nextPayday));
  return { ...state, incomePlan: { ...plan, arrivedOn } };
}

function savePlan(state: State, form: PlanForm, { today }: Stamp): FinanceChange<'dayHasPassed'> {
  const { nextPayday, frequency } = form;
  const old = state.incomePlan;
  const expectedAmount = readAmount(state, form, 'expectedAmount');
  if (isRefusal(expectedAmount)) return expectedAmount;
  if (nextPayday < today && nextPayday !== old?.nextPayday) return refuse('dayHasPassed', 'nextPayday');
  const rhythm = rhythmFrom(nextPayday, frequency, old);
  return withPlan(state, { ...rhythm, nextPayday, expectedAmount, arrivedOn: old?.arrivedOn ?? [] });
}

/** Moves on with no transaction. It names its payday, so that a second tap cannot answer the next one. */
function passPayday(state: State, { payday, arrived }: { payday: Day; arrived: boolean }): State {
  const plan = state.incomePlan;
  if (plan?.nextPayday !== payday) return state;
  const arrivedOn = arrived ? [...plan.arrivedOn, payday] : plan.arrivedOn;
  return withPlan(state, { ...plan, nextPayday: dayAfter(payday, plan), arrivedOn });
}

/** Pay is dated on its payday, or today when it came early. */
function receivePay(
  state: State,
  form: Payment & { payday: Day; category: string },
  { id, today }: Stamp,
): FinanceChange {
  const { payday, category } = form;
  const payment = readPayment(state, form);
  if (isRefusal(payment)) return payment;
  const movedOn = passPayday(state, { payday, arrived: true });
  if (movedOn === state) return state;
  const date = payday < today ? payday : today;
  return addTransaction(movedOn, { id, type: 'income', ...payment, category, date, note: '' });
}

export const incomePlanHandlers = {
  'incomePlan/save': savePlan,
  'incomePlan/delete': (state: State): State => ({ ...state, incomePlan: null }),
  'payday/receive': receivePay,
  'payday/pass': passPayday,
};
