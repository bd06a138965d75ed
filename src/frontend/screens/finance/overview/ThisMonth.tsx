import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Section } from '../../../components/common';
import { monthOf } from '../../../domain/calendar/month';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { CategoryBars } from '../reports/CategoryBars';
import { IncomeAndExpenses } from '../reports/MonthlyCharts';

export function ThisMonth(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const month = monthOf(useToday());
  return (
    <Section
      title={t('finance.reports.spentIn', { month: formats.monthName(month) })}
      action={{ label: t('finance.reports.title'), onPress: () => navigation.navigate('MoneyReports') }}
    >
      <CategoryBars month={month} atMost={5} />
      <IncomeAndExpenses lastMonth={month} count={6} />
    </Section>
  );
}
