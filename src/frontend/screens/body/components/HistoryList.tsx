import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowSlice, Section } from '../../../components/common';
import { ListBody } from '../../../components/layout';
import { useLater } from '../../../hooks/useLater';
import { t } from '../../../i18n';
import { space } from '../../../theme';

interface HistoryListProps<Item> extends PropsWithChildren {
  records: readonly Item[];
  /** How many there are, in words. */
  count: string;
  rowFor: (record: Item) => ReactNode;
  onEndReached?: () => void;
}

/** Its children, and below the fold a history of any length. */
export function HistoryList<Item extends { id: string }>(props: HistoryListProps<Item>): ReactNode {
  const { records, count, rowFor, onEndReached, children } = props;
  const isSettled = useLater(true, { atFirst: false });
  return (
    <ListBody
      data={isSettled ? records : []}
      keyExtractor={({ id }) => id}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.top}>
          {children}
          {records.length > 0 && <Section title={t('body.history')} aside={count} />}
        </View>
      }
      renderItem={({ item, index }) => (
        <RowSlice first={index === 0} last={index === records.length - 1}>
          {rowFor(item)}
        </RowSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({ top: { gap: space.md, marginBottom: space.md } });
