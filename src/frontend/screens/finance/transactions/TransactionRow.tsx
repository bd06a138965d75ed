import { useNavigation } from '@react-navigation/native';
import { type ReactNode, memo } from 'react';
import { type IconName, IconTile } from '../../../components/common';
import { categoryOf } from '../../../domain/finance/categories';
import type { Transaction } from '../../../domain/finance/records';
import { endNames } from '../../../domain/finance/transfers';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { MoneyRow } from '../components/MoneyRow';
import { iconForName } from '../iconForName';

const INKS = {
  expense: { icon: 'accent', amount: 'text' },
  income: { icon: 'good', amount: 'good' },
  transfer: { icon: 'low', amount: 'muted' },
} as const;

function iconOf({ type, bill, envelopeId, toAccountId }: Transaction, category: string): IconName {
  if (type === 'income') return 'arrow-down';
  if (type === 'transfer') return toAccountId ? 'swap-horizontal' : 'flag';
  return iconForName(category) ?? (bill ? 'receipt' : envelopeId ? 'mail' : 'pricetag');
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
}: {
  transaction: Transaction;
}): ReactNode {
  const navigation = useNavigation();
  const { id, type, amount, note } = transaction;
  const named = useSelect(({ envelopes, accounts, financeGoals }) => ({ envelopes, accounts, financeGoals }));
  const category = categoryOf(named, transaction);
  const ends = endNames(named, transaction);
  const place = type === 'transfer' ? t('finance.transactions.route', ends) : ends.from;
  return (
    <MoneyRow
      leading={<IconTile name={iconOf(transaction, category)} color={INKS[type].icon} />}
      title={category || t(`finance.transactions.types.${type}`)}
      detail={[note, place].filter(Boolean).join(' · ')}
      detailLines={2}
      amount={type === 'expense' ? -amount : amount}
      amountColor={INKS[type].amount}
      signed={type === 'income'}
      onPress={() => navigation.navigate('TransactionEditor', { id })}
    />
  );
});
