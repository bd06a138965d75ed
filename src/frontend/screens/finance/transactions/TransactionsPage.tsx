import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip, SearchField } from '../../../components/common';
import { Body, Toolbar } from '../../../components/layout';
import { SearchSheet } from '../../../components/sheets';
import type { Month } from '../../../domain/calendar/month';
import { monthsOf } from '../../../domain/common/byMonth';
import { searchTransactions } from '../../../domain/finance/search';
import { useLater } from '../../../hooks/useLater';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';
import { NewTransactionButton } from './NewTransactionButton';
import { NoTransactions } from './NoTransactions';
import { BATCH, TransactionList } from './TransactionList';

interface MonthFilterProps {
  months: readonly Month[];
  value: Month | null;
  onChoose: (month: Month | null) => void;
}

function MonthFilter({ months, value, onChoose }: MonthFilterProps): ReactNode {
  const formats = useFormats();
  const [isChoosing, setIsChoosing] = useState(false);
  const title = t('finance.transactions.month');
  const wordsFor = (month: Month | null, width?: 'short'): string =>
    month ? formats.month(month, width) : t('finance.transactions.allMonths');
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={`${title}, ${wordsFor(value)}`}
        text={wordsFor(value, 'short')}
        selected={value !== null}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <SearchSheet
          title={title}
          searchLabel={t('finance.transactions.searchMonths')}
          noMatchText={t('finance.transactions.noMonth')}
          choices={[...months, null].reverse().map((month) => ({ value: month, title: wordsFor(month) }))}
          value={value}
          onChoose={onChoose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function TransactionsPage(): ReactNode {
  const months = useSelect(({ transactions }) => monthsOf(transactions));
  const [query, setQuery] = useState('');
  const [month, setMonth] = useState<Month | null>(null);
  const settledQuery = useLater(query, {
    prepare: (state) =>
      searchTransactions(state, { query, month, currency: state.profile.currency, limit: BATCH }),
  });

  function showEverything(): void {
    setQuery('');
    setMonth(null);
  }

  return (
    <>
      {months.length === 0 ? (
        <Body>
          <NoTransactions page="transactions" />
        </Body>
      ) : (
        <>
          <Toolbar>
            <View style={arrange.row}>
              <View style={arrange.fill}>
                <SearchField label={t('finance.transactions.search')} value={query} onChange={setQuery} />
              </View>
              <MonthFilter months={months} value={month} onChoose={setMonth} />
            </View>
          </Toolbar>
          <TransactionList query={settledQuery} month={month} onShowEverything={showEverything} />
        </>
      )}
      <NewTransactionButton />
    </>
  );
}
