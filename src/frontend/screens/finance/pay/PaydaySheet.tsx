import type { ReactNode } from 'react';
import { recentTransactions } from '../../../domain/finance/history';
import type { IncomePlan } from '../../../domain/finance/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { PaymentSheet } from '../components/PaymentSheet';
import { useBooks } from '../useBooks';

export function PaydaySheet({ plan, onClose }: { plan: IncomePlan; onClose: () => void }): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const books = useBooks();
  const payday = plan.nextPayday;
  const category = t('finance.pay.category');
  return (
    <PaymentSheet
      title={t('finance.pay.sheet', { date: formats.longDate(payday, books.today) })}
      about={t('finance.pay.sheetHint')}
      amount={plan.expectedAmount}
      accountId={recentTransactions(books).find((each) => each.category === category)?.accountId}
      confirmLabel={t('finance.pay.record')}
      onConfirm={(payment) => send({ type: 'payday/receive', payday, category, ...payment })}
      otherAnswers={[true, false].map((arrived) => ({
        label: t(arrived ? 'finance.pay.alreadyIn' : 'finance.pay.skip'),
        onPress: () => send({ type: 'payday/pass', payday, arrived }),
      }))}
      onClose={onClose}
    />
  );
}
