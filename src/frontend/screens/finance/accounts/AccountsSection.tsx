import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Icon, IconTile, Row, Rows, Section } from '../../../components/common';
import { isInUse } from '../../../domain/finance/accounts';
import type { Account } from '../../../domain/finance/records';
import { balanceOf } from '../../../domain/finance/totals';
import { t } from '../../../i18n';
import { MoneyRow } from '../components/MoneyRow';
import { useBooks } from '../useBooks';
import { ACCOUNT_ICONS } from './accountIcons';

export function AccountsSection(): ReactNode {
  const navigation = useNavigation();
  const books = useBooks();
  const [showsClosed, setShowsClosed] = useState(false);
  const inUse = books.accounts.filter((account) => isInUse(books, account));
  const closed = books.accounts.filter((account) => !inUse.includes(account));

  const rowOf = (account: Account): ReactNode => (
    <MoneyRow
      key={account.id}
      leading={<IconTile name={ACCOUNT_ICONS[account.kind]} color={account.closed ? 'muted' : 'accent'} />}
      title={account.name}
      detail={account.closed ? t('finance.accounts.closed') : undefined}
      amount={balanceOf(books, account)}
      onPress={() => navigation.navigate('AccountEditor', { id: account.id })}
    />
  );

  return (
    <Section
      title={t('finance.accounts.title')}
      action={{
        label: t('finance.accounts.add'),
        text: t('finance.add'),
        onPress: () => navigation.navigate('AccountEditor'),
      }}
    >
      <Rows>
        {inUse.map(rowOf)}
        {closed.length > 0 && (
          <Row
            title={t('finance.accounts.closedOnes')}
            titleColor="muted"
            aria-expanded={showsClosed}
            value={<Icon name={showsClosed ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
            onPress={() => setShowsClosed(!showsClosed)}
          />
        )}
        {showsClosed && closed.map(rowOf)}
      </Rows>
    </Section>
  );
}
