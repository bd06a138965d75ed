import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile, Row, Rows, Section } from '../../components/common';
import { skippedContributions } from '../../domain/finance/goals';
import { safeToSpend } from '../../domain/finance/safeToSpend';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { useFormats } from '../../i18n/useFormats';
import { useIsNarrow } from '../../theme/useRoom';
import { MoneyRow } from './components/MoneyRow';
import { useBooks } from './useBooks';

function SafeToSpendRow(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const books = useBooks();
  const isNarrow = useIsNarrow();
  const { amount, until, isUntilPayday } = safeToSpend(books);

  function detail(): string {
    if (books.incomePlan && !isUntilPayday) return t('finance.homePayday');
    if (skippedContributions(books).length > 0) return t('finance.homeSkipped');
    return t('finance.safe.untilShort', { date: formats.longDate(until, books.today) });
  }

  return (
    <MoneyRow
      leading={<IconTile name="wallet" />}
      title={t('finance.safe.title')}
      detail={detail()}
      amount={amount}
      amountKind={isNarrow ? 'label' : 'heading'}
      onPress={() => navigation.navigate('Finance', { page: 'overview' })}
    />
  );
}

export function MoneyOnHome(): ReactNode {
  const navigation = useNavigation();
  const hasAccounts = useSelect(({ accounts }) => accounts.length > 0);
  return (
    <Section title={t('finance.title')}>
      <Rows>
        {hasAccounts ? (
          <SafeToSpendRow />
        ) : (
          <Row
            chevron
            leading={<IconTile name="wallet" />}
            title={t('finance.accounts.empty.title')}
            detail={t('finance.homeHint')}
            onPress={() => navigation.navigate('AccountEditor')}
          />
        )}
      </Rows>
    </Section>
  );
}
