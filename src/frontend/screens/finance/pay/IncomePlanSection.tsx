import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { IconTile, Row, Rows, Section } from '../../../components/common';
import { daysBetween } from '../../../domain/calendar/day';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { MoneyRow } from '../components/MoneyRow';
import { useBooks } from '../useBooks';
import { PaydaySheet } from './PaydaySheet';

/** Enough for pay that is brought forward by a long weekend. */
const MOST_DAYS_EARLY = 5;

export function IncomePlanSection(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const { incomePlan: plan, today } = useBooks();
  const [isRecording, setIsRecording] = useState(false);
  const daysToPay = plan ? daysBetween(today, plan.nextPayday) : 0;
  const row = { leading: <IconTile name="calendar" />, onPress: () => navigation.navigate('IncomePlan') };
  return (
    <>
      <Section title={t('finance.pay.title')}>
        <Rows>
          {plan ? (
            <MoneyRow
              {...row}
              title={t('finance.pay.next')}
              detail={[formats.date(plan.nextPayday, today), t(`finance.frequencies.${plan.frequency}`)].join(
                ' · ',
              )}
              amount={plan.expectedAmount}
            />
          ) : (
            <Row {...row} chevron title={t('finance.pay.setUp')} detail={t('finance.pay.setUpHint')} />
          )}
          {daysToPay > 0 && daysToPay <= MOST_DAYS_EARLY && (
            <Row
              chevron
              leading={<IconTile name="cash" />}
              title={t('finance.pay.early')}
              onPress={() => setIsRecording(true)}
            />
          )}
        </Rows>
      </Section>
      {isRecording && plan && <PaydaySheet plan={plan} onClose={() => setIsRecording(false)} />}
    </>
  );
}
