import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlankSlate } from '../../../components/common';
import { Body } from '../../../components/layout';
import { t } from '../../../i18n';

export function NoAccounts(): ReactNode {
  const navigation = useNavigation();
  return (
    <Body>
      <BlankSlate
        icon="wallet"
        title={t('finance.accounts.empty.title')}
        body={t('finance.accounts.empty.body')}
        action={{ label: t('finance.accounts.add'), onPress: () => navigation.navigate('AccountEditor') }}
      />
    </Body>
  );
}
