import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlankSlate } from '../../../components/common';
import { t } from '../../../i18n';

export function NoTransactions({ page }: { page: 'transactions' | 'reports' }): ReactNode {
  const navigation = useNavigation();
  return (
    <BlankSlate
      icon={page === 'reports' ? 'bar-chart' : 'swap-vertical'}
      title={t(`finance.${page}.empty.title`)}
      body={t(`finance.${page}.empty.body`)}
      action={{
        label: t('finance.transactions.empty.action'),
        onPress: () => navigation.navigate('TransactionEditor'),
      }}
    />
  );
}
