import { type ReactNode, useState } from 'react';
import { Banner } from '../../../components/common';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { useBooks, useMoney } from '../useBooks';
import { PaydaySheet } from './PaydaySheet';

export function PaydayQuestion(): ReactNode {
  const formats = useFormats();
  const money = useMoney();
  const { incomePlan: plan, today } = useBooks();
  const [isAnswering, setIsAnswering] = useState(false);
  if (!plan || plan.nextPayday > today) return null;
  const words = { amount: money.format(plan.expectedAmount), date: formats.longDate(plan.nextPayday, today) };
  return (
    <>
      <Banner
        icon="cash"
        text={t('finance.pay.ask', words)}
        action={{ look: 'primary', label: t('finance.pay.answer'), onPress: () => setIsAnswering(true) }}
      />
      {isAnswering && <PaydaySheet plan={plan} onClose={() => setIsAnswering(false)} />}
    </>
  );
}
