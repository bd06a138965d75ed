import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Section } from '../../../components/common';
import type { Month } from '../../../domain/calendar/month';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { CategoryBars } from '../reports/CategoryBars';

export function MonthSpending({ month }: { month: Month }): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <Section
      title={t('finance.reports.spentIn', { month: formats.monthName(month) })}
      action={{ label: t('finance.reports.title'), onPress: () => navigation.navigate('MoneyReports') }}
    >
      <CategoryBars month={month} atMost={5} />
    </Section>
  );
}
