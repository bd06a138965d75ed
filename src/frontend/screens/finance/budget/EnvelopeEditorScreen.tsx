import type { ReactNode } from 'react';
import { Banner, Field } from '../../../components/common';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { findById } from '../../../domain/common/lists';
import { allocationTo, assignmentOf, budgetOf, offerFor } from '../../../domain/finance/budget';
import { FINANCE_LIMITS } from '../../../domain/finance/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import type { RouteProps } from '../../../navigation/area';
import { MoneyField } from '../components/MoneyField';
import { useBooks, useMoney } from '../useBooks';

export function EnvelopeEditorScreen({ route }: RouteProps<'EnvelopeEditor'>): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const books = useBooks();
  const money = useMoney();
  const { id, month } = route.params;
  const envelope = findById(books.envelopes, id);
  const allocated = allocationTo(budgetOf(books, month).allocations, id);
  const offered = allocationTo(offerFor(books, month)?.allocations ?? [], id);
  const form = useForm({ name: envelope?.name ?? '', allocated: money.typed(allocated ?? offered) });
  const { leftToAssign } = assignmentOf(books, month);
  const deleteButton = envelope && (
    <DeleteButton
      title={t('finance.deleteNamed', { name: envelope.name })}
      body={t('finance.budget.delete.body')}
      confirm={{ label: t('finance.budget.delete.confirm') }}
      onDelete={() => send({ type: 'envelope/delete', id: envelope.id })}
    />
  );
  return (
    <FormScreen
      title={t(id ? 'finance.budget.edit' : 'finance.budget.new')}
      trailing={deleteButton}
      isDirty={form.isDirty}
      onSave={() =>
        form.accepts(send({ type: 'envelope/save', id, month, ...form.values, marks: money.marks() }))
      }
    >
      <Field
        {...form.field('name')}
        label={t('finance.name')}
        placeholder={t('finance.budget.nameHint')}
        limit={FINANCE_LIMITS.name}
        autoFocus={!id}
      />
      <MoneyField
        {...form.field('allocated')}
        label={t('finance.budget.allocated')}
        hint={t('finance.budget.allocatedHint', { month: formats.month(month) })}
      />
      {books.budgetMethod === 'zeroBased' && leftToAssign > 0 && (
        <Banner
          icon="calculator"
          text={t('finance.budget.unassigned', { amount: money.format(leftToAssign) })}
          action={{
            label: t('finance.budget.assignRest'),
            onPress: () => form.set({ allocated: money.typed((allocated ?? 0) + leftToAssign) }),
          }}
        />
      )}
    </FormScreen>
  );
}
