import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Payment } from '../../../application/handlers/finance/change';
import type { Outcome } from '../../../application/store';
import { Button, type ButtonProps, Text } from '../../../components/common';
import { useForm } from '../../../components/form/useForm';
import { Sheet } from '../../../components/sheets';
import { usualAccountId } from '../../../domain/finance/accounts';
import type { Money } from '../../../domain/money/money';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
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
  const { title, about, amount, confirmLabel, onConfirm, otherAnswers, onClose } = props;
  const books = useBooks();
  const money = useMoney();
  const form = useForm({ amount: money.typed(amount), accountId: usualAccountId(books, props.accountId) });

  function confirm(): void {
    if (form.accepts(onConfirm({ ...form.values, marks: money.marks() }))) onClose();
  }

  // Several buttons scroll with the form, since pinned above a keyboard they would leave it no room.
  const confirmButton = <Button label={confirmLabel} onPress={confirm} />;
  return (
    <Sheet title={title} onClose={onClose} footer={!otherAnswers && confirmButton}>
      <Text color="muted">{about}</Text>
      <MoneyField {...form.field('amount')} label={t('finance.amount')} autoFocus={amount === undefined} />
      <PickRows error={form.errorOf('accountId')}>
        <AccountPick
          title={t('finance.account')}
          value={form.values.accountId}
          onChoose={(accountId) => form.set({ accountId })}
        />
      </PickRows>
      {otherAnswers && (
        <View style={arrange.tightStack}>
          {confirmButton}
          {otherAnswers.map(({ label, onPress }) => (
            <Button
              key={label}
              look="secondary"
              label={label}
              onPress={() => {
                onClose();
                onPress?.();
              }}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
