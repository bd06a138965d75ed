import type { IconName } from '../../../components/common';
import type { Account } from '../../../domain/finance/records';

export const ACCOUNT_ICONS = {
  bank: 'business',
  cash: 'cash',
  card: 'card',
  savings: 'server',
} as const satisfies Record<Account['kind'], IconName>;
