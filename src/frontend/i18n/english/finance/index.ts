import { iconWords, reports, transactions } from './history';
import { accounts, bills, pay, safe } from './overview';
import { budget, goals } from './planning';

export { financeAchievements } from './achievements';
export { financeRefusals } from './refusals';

export const finance = {
  title: 'Finance',
  sections: 'Finance sections',
  tabs: { overview: 'Overview', transactions: 'Transactions', budget: 'Budget', goals: 'Goals' },
  homeHint: 'See what is safe to spend',
  homePayday: 'Payday: did your pay arrive?',
  homeSkipped: 'A goal contribution was skipped',
  add: 'Add',
  name: 'Name',
  amount: 'Amount',
  account: 'Account',
  from: 'From',
  choose: 'Choose',
  deleteNamed: 'Delete “{{name}}”?',
  frequencies: { off: 'Off', weekly: 'Weekly', fortnightly: 'Fortnightly', monthly: 'Monthly' },
  currency: {
    title: 'Currency',
    ask: 'Switch to {{currency}}?',
    confirm: 'Round and switch',
    changed: 'Amounts are now in {{currency}}. Nothing was converted.',
  },
  safe,
  accounts,
  bills,
  pay,
  transactions,
  budget,
  goals,
  reports,
  iconWords,
} as const;
