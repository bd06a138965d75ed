import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, Section } from '../../../components/common';
import { DayList } from '../../../components/layout/DayList';
import type { Day } from '../../../domain/calendar/day';
import { underDays } from '../../../domain/calendar/dayLines';
import type { Month } from '../../../domain/calendar/month';
import { findTransactions } from '../../../domain/finance/search';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';
import { useBooks, useMoney } from '../useBooks';
import { TransactionRow } from './TransactionRow';

export const BATCH = 60;

function DayHeading({ day, isTop }: { day: Day; isTop: boolean }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  return (
    <View style={[styles.heading, !isTop && styles.apart]}>
      <Section
        title={formats.nearDay(day, today)}
        aside={day > today ? t('finance.transactions.ahead') : undefined}
      />
    </View>
  );
}

interface TransactionListProps {
  query: string;
  month: Month | null;
  onShowEverything: () => void;
}

export function TransactionList({ query, month, onShowEverything }: TransactionListProps): ReactNode {
  const books = useBooks();
  const { currency } = useMoney();
  const filter = `${month} ${query}`;
  const [scrolled, setScrolled] = useState({ filter, limit: BATCH });
  const limit = scrolled.filter === filter ? scrolled.limit : BATCH;
  const found = findTransactions(books, { query, month, currency, limit });
  return (
    <DayList
      data={underDays(found)}
      restartsWith={filter}
      headingFor={(day, isTop) => <DayHeading day={day} isTop={isTop} />}
      rowFor={(transaction) => <TransactionRow transaction={transaction} />}
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={3}
      onEndReached={() => found.length === limit && setScrolled({ filter, limit: limit + BATCH })}
      ListEmptyComponent={
        <BlankSlate
          icon="search"
          title={t('common.nothingFound')}
          body={t('finance.transactions.noMatch.body')}
          action={{
            look: 'secondary',
            label: t('finance.transactions.noMatch.action'),
            onPress: onShowEverything,
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: space.sm }, apart: { paddingTop: space.md } });
