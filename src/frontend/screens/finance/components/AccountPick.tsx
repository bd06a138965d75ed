import type { ReactNode } from 'react';
import type { Choice } from '../../../components/sheets';
import { stillOpen } from '../../../domain/finance/lookup';
import { balanceOf, savedIn } from '../../../domain/finance/totals';
import { t } from '../../../i18n';
import { ACCOUNT_ICONS } from '../accounts/accountIcons';
import { useBooks, useMoney } from '../useBooks';
import { type PickProps, PickRow } from './PickRows';

export function AccountPick({ orGoal, ...pick }: PickProps<string> & { orGoal?: boolean }): ReactNode {
  const books = useBooks();
  const money = useMoney();
  const accounts = stillOpen(books.accounts, pick.value).map((account): Choice<string> => ({
    value: account.id,
    title: account.name,
    detail: money.format(balanceOf(books, account)),
    icon: `${ACCOUNT_ICONS[account.kind]}-outline`,
  }));
  const goals = stillOpen(orGoal ? books.financeGoals : [], pick.value).map((goal): Choice<string> => ({
    value: goal.id,
    title: goal.name,
    detail: t('finance.transactions.goalHolding', { saved: money.format(savedIn(books, goal)) }),
    icon: 'flag-outline',
  }));
  return <PickRow {...pick} icon="wallet-outline" choices={[...accounts, ...goals]} />;
}
