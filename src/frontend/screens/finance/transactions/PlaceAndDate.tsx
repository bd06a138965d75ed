import type { ReactNode } from 'react';
import type { Form } from '../../../components/form/useForm';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { AccountPick } from '../components/AccountPick';
import { DayRow, PickRows } from '../components/PickRows';
import type { TransactionValues } from './startingValues';

const TITLES = {
  accountId: 'finance.account',
  fromId: 'finance.from',
  toId: 'finance.transactions.to',
} as const;

export function PlaceAndDate({ form }: { form: Form<TransactionValues> }): ReactNode {
  const today = useToday();
  const { values } = form;
  const isTransfer = values.kind === 'transfer';
  const places: (keyof typeof TITLES)[] = isTransfer ? ['fromId', 'toId'] : ['accountId'];
  return (
    <PickRows
      error={form.errorOf('accountId') ?? form.errorOf('toId') ?? form.errorOf('date')}
      hint={values.date > today ? t('finance.transactions.aheadHint') : undefined}
    >
      {places.map((place) => (
        <AccountPick
          key={place}
          orGoal={isTransfer}
          title={t(TITLES[place])}
          value={values[place]}
          onChoose={(id) => form.set({ [place]: id })}
        />
      ))}
      <DayRow
        title={t('finance.transactions.date')}
        value={values.date}
        onChoose={(date) => form.set({ date })}
      />
    </PickRows>
  );
}
