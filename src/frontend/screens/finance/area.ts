import { loadOnDemand } from '../../components/common/loadOnDemand';
import type { Month } from '../../domain/calendar/month';
import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { MoneyOnHome } from './MoneyOnHome';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** The tab, which another tab can open at one of its pages. */
      Finance: { page: 'overview' | 'transactions' | 'budget' | 'goals' } | undefined;
      AccountEditor: { id: string } | undefined;
      TransactionEditor: { id?: string; emptiesId?: string } | undefined;
      BillEditor: { id: string } | undefined;
      IncomePlan: undefined;
      EnvelopeEditor: { id?: string; month: Month };
      FinanceGoalEditor: { id: string } | undefined;
      MoneyReports: undefined;
    }
  }
}

const { part, preload } = loadOnDemand(() => import('./screens'));

export const financeArea: Area = {
  preload,
  routes: {
    AccountEditor: part('AccountEditorScreen'),
    TransactionEditor: part('TransactionEditorScreen'),
    BillEditor: part('BillEditorScreen'),
    IncomePlan: part('IncomePlanScreen'),
    EnvelopeEditor: part('EnvelopeEditorScreen'),
    FinanceGoalEditor: part('GoalEditorScreen'),
    MoneyReports: part('MoneyReportsScreen'),
  },
  tab: {
    name: 'Finance',
    title: t('finance.title'),
    icon: 'wallet-outline',
    activeIcon: 'wallet',
    screen: part('FinanceScreen'),
  },
  quickAction: {
    label: t('finance.transactions.newExpense'),
    icon: 'wallet',
    open: (navigation) => navigation.navigate('TransactionEditor'),
  },
  homeSection: MoneyOnHome,
};
