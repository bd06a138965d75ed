import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, RowSlice, Section } from '../../../components/common';
import { ListBody } from '../../../components/layout';
import type { Day } from '../../../domain/calendar/day';
import type { Month } from '../../../domain/calendar/month';
import type { Transaction } from '../../../domain/finance/records';
import { findTransactions } from '../../../domain/finance/search';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';
import { useBooks, useMoney } from '../useBooks';
import { TransactionRow } from './TransactionRow';

const BATCH = 200;

type ListLine = Day | { transaction: Transaction; first: boolean; last: boolean };

const underDays = (rows: readonly Transaction[]): ListLine[] =>
  rows.flatMap((transaction, index): ListLine[] => {
    const { date } = transaction;
    const line = { transaction, first: rows[index - 1]?.date !== date, last: rows[index + 1]?.date !== date };
    return line.first ? [date, line] : [line];
  });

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

const drawLine = ({ item, index }: { item: ListLine; index: number }): ReactElement =>
  typeof item === 'string' ? (
    <DayHeading day={item} isTop={index === 0} />
  ) : (
    <RowSlice first={item.first} last={item.last}>
      <TransactionRow transaction={item.transaction} />
    </RowSlice>
  );

interface TransactionListProps {
  query: string;
  month: Month | null;
  onShowEverything: () => void;
}

export function TransactionList({ query, month, onShowEverything }: TransactionListProps): ReactNode {
  const books = useBooks();
  const { currency } = useMoney();
  const [limit, setLimit] = useState(BATCH);
  const found = findTransactions(books, { query, month, currency, limit });
  return (
    <ListBody
      data={underDays(found)}
      renderItem={drawLine}
      keyExtractor={(line) => (typeof line === 'string' ? line : line.transaction.id)}
      getItemType={(line) => typeof line}
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={3}
      onEndReached={() => found.length === limit && setLimit(limit + BATCH)}
      ListEmptyComponent={
        <BlankSlate
          icon="search"
          title={t('finance.transactions.noMatch.title')}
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
