import type { ReactNode } from 'react';
import type { Payment } from '../../../application/handlers/finance/change';
import type { Outcome } from '../../../application/store';
import { Button, type ButtonProps, Text } from '../../../components/common';
import { useForm } from '../../../components/form/useForm';
import { Sheet } from '../../../components/sheets';
import { usualAccountId } from '../../../domain/finance/accounts';
import type { Money } from '../../../domain/money/money';
import { t } from '../../../i18n';
import { useBooks, useMoney } from '../useBooks';
import { AccountPick } from './AccountPick';
import { MoneyField } from './MoneyField';
import { PickRows } from './PickRows';

interface PaymentSheetProps {
  title: string;
  about: string;
  amount?: Money;
  accountId?: string;
  confirmLabel: string;
  onConfirm: (payment: Payment) => Outcome;
  /** Answers that move no money. */
  otherAnswers?: readonly ButtonProps[];
  onClose: () => void;
}

/** Asks how much and which account, for a bill, a payday or a goal. */
export function PaymentSheet(props: PaymentSheetProps): ReactNode {
  const { title, about, amount, confirmLabel, onConfirm, otherAnswers = [], onClose } = props;
  const books = useBooks();
  const money = useMoney();
  const form = useForm({ amount: money.typed(amount), accountId: usualAccountId(books, props.accountId) });

  function confirm(): void {
    if (form.accepts(onConfirm({ ...form.values, marks: money.marks() }))) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={confirmLabel} onPress={confirm} />}>
      <Text color="muted">{about}</Text>
      <MoneyField {...form.field('amount')} label={t('finance.amount')} autoFocus={amount === undefined} />
      <PickRows error={form.errorOf('accountId')}>
        <AccountPick
          title={t('finance.account')}
          value={form.values.accountId}
          onChoose={(accountId) => form.set({ accountId })}
        />
      </PickRows>
      {otherAnswers.map(({ label, onPress }) => (
        <Button
          key={label}
          small
          look="secondary"
          label={label}
          onPress={() => {
            onClose();
            onPress?.();
          }}
        />
      ))}
    </Sheet>
  );
}
