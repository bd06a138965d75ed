export { AccountEditorScreen } from './accounts/AccountEditorScreen';
export { BillEditorScreen } from './bills/BillEditorScreen';
export { EnvelopeEditorScreen } from './budget/EnvelopeEditorScreen';
export { FinanceScreen } from './FinanceScreen';
export { GoalEditorScreen } from './goals/GoalEditorScreen';
export { IncomePlanScreen } from './pay/IncomePlanScreen';
export { MoneyReportsScreen } from './reports/MoneyReportsScreen';
export { TransactionEditorScreen } from './transactions/TransactionEditorScreen';
