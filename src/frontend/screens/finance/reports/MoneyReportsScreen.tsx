import { type ReactNode, useState } from 'react';
import { MonthSwitch } from '../../../components/calendar/MonthSwitch';
import { BelowFold, Section } from '../../../components/common';
import { Body, Screen } from '../../../components/layout';
import { monthOf } from '../../../domain/calendar/month';
import { monthsOf } from '../../../domain/common/byMonth';
import { firstMonthOf, summaryOf } from '../../../domain/finance/reports';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { MoneyHero } from '../components/MoneyHero';
import { MoneyLine } from '../components/MoneyLine';
import { NoTransactions } from '../transactions/NoTransactions';
import { useBooks } from '../useBooks';
import { CategoryBars } from './CategoryBars';
import { CategoryTrend, IncomeAndExpenses } from './MonthlyCharts';

const MONTHS_CHARTED = 12;

function MonthReport(): ReactNode {
  const formats = useFormats();
  const books = useBooks();
  const [month, setMonth] = useState(monthOf(books.today));
  const { income, expense, toGoals } = summaryOf(books, month);
  return (
    <>
      <MonthSwitch
        month={month}
        onChange={setMonth}
        first={firstMonthOf(books)}
        last={monthOf(books.today)}
      />
      <MoneyHero caption={t('finance.reports.net')} amount={income - expense}>
        <MoneyLine label={t('finance.reports.income')} amount={income} />
        <MoneyLine label={t('finance.reports.expenses')} amount={-expense} />
        {toGoals !== 0 && (
          <MoneyLine
            label={t(toGoals > 0 ? 'finance.reports.toGoals' : 'finance.reports.fromGoals')}
            amount={Math.abs(toGoals)}
          />
        )}
      </MoneyHero>
      <Section title={t('finance.reports.spentIn', { month: formats.monthName(month) })}>
        <CategoryBars month={month} />
        <IncomeAndExpenses lastMonth={month} count={MONTHS_CHARTED} />
      </Section>
      <BelowFold>
        <CategoryTrend lastMonth={month} count={MONTHS_CHARTED} />
      </BelowFold>
    </>
  );
}

export function MoneyReportsScreen(): ReactNode {
  const { transactions } = useBooks();
  return (
    <Screen title={t('finance.reports.title')}>
      <Body>{monthsOf(transactions).length > 0 ? <MonthReport /> : <NoTransactions page="reports" />}</Body>
    </Screen>
  );
}
