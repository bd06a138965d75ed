import type { ReactNode } from 'react';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { addMonths, firstDayOf, monthOf } from '../../../domain/calendar/month';
import { PAY_FREQUENCIES } from '../../../domain/finance/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { FrequencyChoice } from '../components/FrequencyChoice';
import { MoneyField } from '../components/MoneyField';
import { DayRow, PickRows } from '../components/PickRows';
import { useBooks, useMoney } from '../useBooks';

export function IncomePlanScreen(): ReactNode {
  const send = useSend();
  const { incomePlan: plan, today } = useBooks();
  const money = useMoney();
  const form = useForm({
    expectedAmount: money.typed(plan?.expectedAmount),
    frequency: plan?.frequency ?? 'monthly',
    nextPayday: plan?.nextPayday ?? firstDayOf(addMonths(monthOf(today), 1)),
  });
  const deleteButton = (
    <DeleteButton
      title={t('finance.pay.delete.title')}
      body={t('finance.pay.delete.body')}
      confirm={{ label: t('finance.pay.delete.confirm') }}
      onDelete={() => send({ type: 'incomePlan/delete' })}
    />
  );
  return (
    <FormScreen
      title={t('finance.pay.title')}
      trailing={plan && deleteButton}
      isDirty={form.isDirty}
      onSave={() => form.accepts(send({ type: 'incomePlan/save', ...form.values, marks: money.marks() }))}
    >
      <MoneyField
        {...form.field('expectedAmount')}
        label={t('finance.pay.expected')}
        hint={t('finance.pay.expectedHint')}
        autoFocus={!plan}
      />
      <FrequencyChoice
        title={t('finance.pay.repeats')}
        frequencies={PAY_FREQUENCIES}
        value={form.values.frequency}
        onChoose={(frequency) => form.set({ frequency })}
      />
      <PickRows error={form.errorOf('nextPayday')} hint={t('finance.pay.nextPaydayHint')}>
        <DayRow
          title={t('finance.pay.nextPayday')}
          earliest={today}
          value={form.values.nextPayday}
          onChoose={(nextPayday) => form.set({ nextPayday })}
        />
      </PickRows>
    </FormScreen>
  );
}
