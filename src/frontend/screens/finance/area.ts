import type { Month } from '../../domain/calendar/month';
import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { AccountEditorScreen } from './accounts/AccountEditorScreen';
import { BillEditorScreen } from './bills/BillEditorScreen';
import { EnvelopeEditorScreen } from './budget/EnvelopeEditorScreen';
import { FinanceScreen } from './FinanceScreen';
import { GoalEditorScreen } from './goals/GoalEditorScreen';
import { MoneyOnHome } from './MoneyOnHome';
import { IncomePlanScreen } from './pay/IncomePlanScreen';
import { MoneyReportsScreen } from './reports/MoneyReportsScreen';
import { TransactionEditorScreen } from './transactions/TransactionEditorScreen';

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

export const financeArea: Area = {
  routes: {
    AccountEditor: AccountEditorScreen,
    TransactionEditor: TransactionEditorScreen,
    BillEditor: BillEditorScreen,
    IncomePlan: IncomePlanScreen,
    EnvelopeEditor: EnvelopeEditorScreen,
    FinanceGoalEditor: GoalEditorScreen,
    MoneyReports: MoneyReportsScreen,
  },
  tab: {
    name: 'Finance',
    title: t('finance.title'),
    icon: 'wallet-outline',
    activeIcon: 'wallet',
    screen: FinanceScreen,
  },
  quickAction: {
    label: t('finance.transactions.newExpense'),
    icon: 'wallet',
    open: (navigation) => navigation.navigate('TransactionEditor'),
  },
  homeSection: MoneyOnHome,
};
