import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PlusButton } from '../../../components/layout';
import { t } from '../../../i18n';

export function NewTransactionButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <PlusButton
      label={t('finance.transactions.new')}
      onPress={() => navigation.navigate('TransactionEditor')}
    />
  );
}
