import { type ComponentProps, type ReactNode, useState } from 'react';
import { BarChart } from '../../../components/charts';
import { Rows, Section } from '../../../components/common';
import type { Month } from '../../../domain/calendar/month';
import { withName } from '../../../domain/finance/lookup';
import { monthsUpTo, spendingIn, summaryOf } from '../../../domain/finance/reports';
import { type Money, decimalsOf } from '../../../domain/money/money';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { PickRow } from '../components/PickRows';
import { useBooks, useMoney } from '../useBooks';
import { categoryWords } from './CategoryBars';

interface MonthlyChartProps extends Pick<ComponentProps<typeof BarChart>, 'title' | 'series'> {
  months: readonly Month[];
  amountsOf: (month: Month) => Money[];
}

function MonthlyChart({ months, amountsOf, ...chart }: MonthlyChartProps): ReactNode {
  const formats = useFormats();
  const money = useMoney();
  const groups = months.map((month) => ({
    tick: formats.monthName(month, 'short'),
    name: formats.month(month, 'short'),
    values: amountsOf(month),
  }));
  return (
    <BarChart
      {...chart}
      groups={groups.some(({ values }) => values.some(Boolean)) ? groups : []}
      formatValue={money.format}
      formatTick={money.rounded}
      smallestStep={10 ** decimalsOf(money.currency)}
    />
  );
}

interface MonthSpan {
  lastMonth: Month;
  count: number;
}

export function IncomeAndExpenses({ lastMonth, count }: MonthSpan): ReactNode {
  const books = useBooks();
  return (
    <MonthlyChart
      title={t('finance.reports.incomeAndExpenses')}
      series={[
        { name: t('finance.reports.income'), color: 'good' },
        { name: t('finance.reports.expenses'), color: 'accent' },
      ]}
      months={monthsUpTo(books, lastMonth, count)}
      amountsOf={(month) => [summaryOf(books, month).income, summaryOf(books, month).expense]}
    />
  );
}

export function CategoryTrend({ lastMonth, count }: MonthSpan): ReactNode {
  const books = useBooks();
  const [picked, setPicked] = useState<string>();
  const months = monthsUpTo(books, lastMonth, count);
  const categories = spendingIn(books, months);
  const shown = (picked !== undefined && withName(categories, picked)) || categories[0];
  if (!shown) return null;
  return (
    <Section title={t('finance.reports.trend')}>
      <Rows>
        <PickRow
          icon="pricetag-outline"
          title={t('finance.transactions.category')}
          choices={categories.map(({ name }) => ({ value: name, title: categoryWords(name) }))}
          value={shown.name}
          onChoose={setPicked}
        />
      </Rows>
      <MonthlyChart
        title={t('finance.reports.trendOf', { name: categoryWords(shown.name) })}
        months={months}
        amountsOf={(month) => [withName(spendingIn(books, [month]), shown.name)?.amount ?? 0]}
      />
    </Section>
  );
}
