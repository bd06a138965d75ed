import type { ReactNode } from 'react';
import { Banner, Field, Segments } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { Screen } from '../../../components/layout';
import { findRow } from '../../../domain/common/byMonth';
import { findById } from '../../../domain/common/lists';
import { stillOpen } from '../../../domain/finance/lookup';
import { FINANCE_LIMITS, TRANSACTION_TYPES, type Transaction } from '../../../domain/finance/records';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import type { RouteProps, Routes } from '../../../navigation/area';
import { NoAccounts } from '../accounts/NoAccounts';
import { MoneyField } from '../components/MoneyField';
import { useBooks, useMoney } from '../useBooks';
import { CategoryChoice } from './CategoryChoice';
import { DeleteTransaction } from './DeleteTransaction';
import { PlaceAndDate } from './PlaceAndDate';
import { emptyingValues, startingValues } from './startingValues';

function PaidBillNotice({ id, month }: NonNullable<Transaction['bill']>): ReactNode {
  const formats = useFormats();
  const name = useSelect(({ plannedBills }) => findById(plannedBills, id)?.name);
  if (!name) return null;
  return (
    <Banner icon="receipt" text={t('finance.transactions.paysBill', { name, month: formats.month(month) })} />
  );
}

function TransactionEditor({ id, emptiesId }: NonNullable<Routes['TransactionEditor']>): ReactNode {
  const send = useSend();
  const books = useBooks();
  const money = useMoney();
  const old = id ? findRow(books.transactions, id) : undefined;
  const emptied = findById(books.accounts, emptiesId);
  const form = useForm(emptied ? emptyingValues(books, money, emptied) : startingValues(books, money, old));
  const { kind, category, envelopeId } = form.values;

  function submit(): boolean {
    const isSaved = form.accepts(
      send({ type: 'transaction/save', id, ...form.values, marks: money.marks() }),
    );
    if (isSaved) announce(t(`finance.transactions.saved.${kind}`));
    return isSaved;
  }

  return (
    <FormScreen
      title={t(id ? 'finance.transactions.edit' : 'finance.transactions.new')}
      trailing={old && <DeleteTransaction transaction={old} />}
      isDirty={form.isDirty}
      onSave={submit}
    >
      {old?.bill && <PaidBillNotice {...old.bill} />}
      <Segments
        equalWidths
        label={t('finance.transactions.type')}
        segments={TRANSACTION_TYPES.map((value) => ({
          value,
          label: t(`finance.transactions.types.${value}`),
        }))}
        value={kind}
        onChange={(chosen) => chosen !== kind && form.set({ kind: chosen, category: '', envelopeId: null })}
      />
      <MoneyField
        {...form.field('amount')}
        kind="title"
        label={t('finance.amount')}
        autoFocus={!id && !emptiesId}
      />
      {kind !== 'transfer' && (
        <CategoryChoice
          key={kind}
          type={kind}
          value={{ category, envelopeId }}
          onChange={form.set}
          error={form.errorOf('category')}
        />
      )}
      <PlaceAndDate form={form} />
      <Field {...form.field('note')} label={t('finance.transactions.note')} limit={FINANCE_LIMITS.note} />
    </FormScreen>
  );
}

export function TransactionEditorScreen({ route }: RouteProps<'TransactionEditor'>): ReactNode {
  const hasAccount = useSelect(({ accounts }) => stillOpen(accounts).length > 0);
  if (hasAccount || route.params?.id) return <TransactionEditor {...route.params} />;
  return (
    <Screen title={t('finance.transactions.new')}>
      <NoAccounts />
    </Screen>
  );
}
