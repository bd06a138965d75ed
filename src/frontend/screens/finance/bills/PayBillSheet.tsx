import type { ReactNode } from 'react';
import type { Payment } from '../../../application/handlers/finance/change';
import type { Outcome } from '../../../application/store';
import { offerUndo } from '../../../components/feedback/snack';
import type { DueBill } from '../../../domain/finance/bills';
import { recentTransactions } from '../../../domain/finance/history';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { PaymentSheet } from '../components/PaymentSheet';
import { useBooks } from '../useBooks';
import { billDueWords } from './billDueWords';

export function PayBillSheet({ due, onClose }: { due: DueBill; onClose: () => void }): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const books = useBooks();
  const { id, name, amount } = due.bill;
  const { month } = due;

  function pay(payment: Payment): Outcome {
    const outcome = send({ type: 'bill/pay', id, month, ...payment });
    if (!outcome.refused)
      offerUndo(t('finance.bills.paid', { name }), () =>
        send({ type: 'transaction/delete', id: outcome.id }),
      );
    return outcome;
  }

  function settle(): void {
    send({ type: 'bill/settle', id, month, settled: true });
    offerUndo(t('finance.bills.settled', { name }), () =>
      send({ type: 'bill/settle', id, month, settled: false }),
    );
  }

  return (
    <PaymentSheet
      title={t('finance.bills.payNamed', { name })}
      about={billDueWords(due.dueOn, books.today, formats)}
      amount={amount}
      accountId={recentTransactions(books).find(({ bill }) => bill?.id === id)?.accountId}
      confirmLabel={t('finance.bills.confirmPay')}
      onConfirm={pay}
      otherAnswers={[{ label: t('finance.bills.settle'), onPress: settle }]}
      onClose={onClose}
    />
  );
}
