import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Segments } from '../../components/common';
import { Toolbar } from '../../components/layout';
import { t } from '../../i18n';
import type { Routes } from '../../navigation/area';
import { BudgetPage } from './budget/BudgetPage';
import { GoalsPage } from './goals/GoalsPage';
import { OverviewPage } from './overview/OverviewPage';
import { TransactionsPage } from './transactions/TransactionsPage';

const PAGES = {
  overview: OverviewPage,
  transactions: TransactionsPage,
  budget: BudgetPage,
  goals: GoalsPage,
};
const PAGE_NAMES = Object.keys(PAGES) as (keyof typeof PAGES)[];

export function FinanceScreen(): ReactNode {
  const { params } = useRoute<RouteProp<Pick<Routes, 'Finance'>>>();
  // Only a link from another screen goes through the route, since that redraws every navigator.
  const [name, setName] = useState(params?.page ?? 'overview');
  const [link, setLink] = useState(params);
  if (params && params !== link) {
    setLink(params);
    setName(params.page);
  }
  const OpenPage = PAGES[name];
  return (
    <>
      <Toolbar>
        <Segments
          role="tab"
          label={t('finance.sections')}
          segments={PAGE_NAMES.map((value) => ({ value, label: t(`finance.tabs.${value}`) }))}
          value={name}
          onChange={setName}
        />
      </Toolbar>
      <OpenPage />
    </>
  );
}
