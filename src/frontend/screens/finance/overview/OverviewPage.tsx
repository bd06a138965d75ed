import type { ReactNode } from 'react';
import { BelowFold } from '../../../components/common';
import { Body } from '../../../components/layout';
import { monthOf } from '../../../domain/calendar/month';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { AccountsSection } from '../accounts/AccountsSection';
import { NoAccounts } from '../accounts/NoAccounts';
import { BillsSection } from '../bills/BillsSection';
import { SkippedNotices } from '../goals/SkippedNotices';
import { IncomePlanSection } from '../pay/IncomePlanSection';
import { PaydayQuestion } from '../pay/PaydayQuestion';
import { IncomeAndExpenses } from '../reports/MonthlyCharts';
import { NewTransactionButton } from '../transactions/NewTransactionButton';
import { MonthSpending } from './MonthSpending';
import { SafeToSpendCard } from './SafeToSpendCard';

export function OverviewPage(): ReactNode {
  const hasAccounts = useSelect(({ accounts }) => accounts.length > 0);
  const month = monthOf(useToday());
  if (!hasAccounts) return <NoAccounts />;
  return (
    <>
      <Body>
        <PaydayQuestion />
        <SafeToSpendCard />
        <SkippedNotices />
        <AccountsSection />
        <MonthSpending month={month} />
        <BelowFold>
          <BillsSection />
          <IncomePlanSection />
          <IncomeAndExpenses lastMonth={month} count={6} />
        </BelowFold>
      </Body>
      <NewTransactionButton />
    </>
  );
}
