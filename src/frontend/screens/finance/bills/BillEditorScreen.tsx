import type { ReactNode } from 'react';
import { Banner, Field } from '../../../components/common';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { dayIn } from '../../../domain/calendar/month';
import { findById } from '../../../domain/common/lists';
import { isRefusal } from '../../../domain/common/refusal';
import { firstDueMonth, readDueDay } from '../../../domain/finance/bills';
import { stillOpen } from '../../../domain/finance/lookup';
import { FINANCE_LIMITS, type PlannedBill } from '../../../domain/finance/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import type { RouteProps } from '../../../navigation/area';
import { MoneyField } from '../components/MoneyField';
import { PickRow, PickRows } from '../components/PickRows';
import { useBooks, useMoney } from '../useBooks';

function DeleteBill({ bill: { id, name } }: { bill: PlannedBill }): ReactNode {
  const send = useSend();
  return (
    <DeleteButton
      title={t('finance.deleteNamed', { name })}
      body={t('finance.bills.delete.body')}
      confirm={{ label: t('finance.bills.delete.confirm') }}
      onDelete={() => send({ type: 'bill/delete', id })}
    />
  );
}

function LastSettled({ bill: { id, settledMonths } }: { bill: PlannedBill }): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const month = settledMonths.at(-1);
  if (!month) return null;
  return (
    <Banner
      icon="checkmark-circle"
      text={t('finance.bills.settledFor', { month: formats.month(month) })}
      action={{
        label: t('finance.bills.unsettle'),
        onPress: () => send({ type: 'bill/settle', id, month, settled: false }),
      }}
    />
  );
}

export function BillEditorScreen({ route }: RouteProps<'BillEditor'>): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const { plannedBills, envelopes, today } = useBooks();
  const money = useMoney();
  const id = route.params?.id;
  const bill = findById(plannedBills, id);
  const form = useForm({
    name: bill?.name ?? '',
    amount: money.typed(bill?.amount),
    dueDay: String(bill?.dueDay ?? ''),
    envelopeId: bill?.envelopeId ?? null,
  });
  const dueDay = readDueDay(form.values.dueDay, formats.region.marks);
  const firstDue = !id && !isRefusal(dueDay) && formats.longDate(dayIn(firstDueMonth(today, dueDay), dueDay));
  const choices = stillOpen(envelopes).map((envelope) => ({ value: envelope.id, title: envelope.name }));
  return (
    <FormScreen
      title={t(id ? 'finance.bills.edit' : 'finance.bills.new')}
      trailing={bill && <DeleteBill bill={bill} />}
      isDirty={form.isDirty}
      onSave={() => form.accepts(send({ type: 'bill/save', id, ...form.values, marks: money.marks() }))}
    >
      <Field
        {...form.field('name')}
        label={t('finance.name')}
        placeholder={t('finance.bills.nameHint')}
        limit={FINANCE_LIMITS.name}
        autoFocus={!id}
      />
      <MoneyField {...form.field('amount')} label={t('finance.amount')} />
      <Field
        {...form.field('dueDay')}
        label={t('finance.bills.dueDay')}
        inputMode="numeric"
        hint={firstDue ? t('finance.bills.firstDue', { date: firstDue }) : t('finance.bills.dueDayHint')}
      />
      {choices.length > 0 && (
        <PickRows hint={t('finance.bills.envelopeHint')}>
          <PickRow
            icon="mail-outline"
            title={t('finance.bills.envelope')}
            choices={[{ value: null, title: t('finance.bills.noEnvelope') }, ...choices]}
            value={form.values.envelopeId}
            onChoose={(envelopeId) => form.set({ envelopeId })}
          />
        </PickRows>
      )}
      {bill && <LastSettled bill={bill} />}
    </FormScreen>
  );
}
