import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Row, Rows } from '../../../components/common';
import type { Month } from '../../../domain/calendar/month';
import { sumOf } from '../../../domain/common/lists';
import { spendingIn } from '../../../domain/finance/reports';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { MoneyBar } from '../components/MoneyBar';
import { MoneyLine } from '../components/MoneyLine';
import { useBooks } from '../useBooks';

export const categoryWords = (name: string): string => name || t('finance.transactions.noCategory');

/** Past `atMost` bars, the smallest categories share the last one. */
export function CategoryBars({ month, atMost }: { month: Month; atMost?: number }): ReactNode {
  const spending = spendingIn(useBooks(), [month]);
  if (spending.length === 0) {
    return (
      <Rows>
        <Row leading={<IconTile name="pricetag" color="muted" />} title={t('finance.reports.nothingSpent')} />
      </Rows>
    );
  }
  const bars =
    atMost && spending.length > atMost
      ? [
          ...spending.slice(0, atMost - 1),
          {
            name: t('finance.reports.others'),
            amount: sumOf(spending.slice(atMost - 1), ({ amount }) => amount),
          },
        ]
      : spending;
  const largest = Math.max(...bars.map(({ amount }) => amount));
  return (
    <Card style={arrange.stack}>
      {bars.map(({ name, amount }, index) => (
        <View key={index} style={styles.bar}>
          <MoneyLine label={categoryWords(name)} amount={amount} />
          <MoneyBar label={categoryWords(name)} part={amount} whole={largest} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { gap: 6 } });
