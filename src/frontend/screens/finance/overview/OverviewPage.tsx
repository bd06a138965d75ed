import type { ReactNode } from 'react';
import { Body } from '../../../components/layout';
import { useSelect } from '../../../hooks/useSelect';
import { AccountsSection } from '../accounts/AccountsSection';
import { NoAccounts } from '../accounts/NoAccounts';
import { BillsSection } from '../bills/BillsSection';
import { SkippedNotices } from '../goals/SkippedNotices';
import { IncomePlanSection, PaydayQuestion } from '../pay/IncomePlanSection';
import { NewTransactionButton } from '../transactions/NewTransactionButton';
import { SafeToSpendCard } from './SafeToSpendCard';
import { ThisMonth } from './ThisMonth';

export function OverviewPage(): ReactNode {
  const hasAccounts = useSelect(({ accounts }) => accounts.length > 0);
  if (!hasAccounts) return <NoAccounts />;
  return (
    <>
      <Body>
        <PaydayQuestion />
        <SafeToSpendCard />
        <SkippedNotices />
        <AccountsSection />
        <BillsSection />
        <IncomePlanSection />
        <ThisMonth />
      </Body>
      <NewTransactionButton />
    </>
  );
}
