import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { safeToSpend } from '../../../domain/finance/safeToSpend';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';
import { MoneyHero } from '../components/MoneyHero';
import { MoneyLine } from '../components/MoneyLine';
import { useBooks } from '../useBooks';
import { BREAKDOWN_PARTS, type BreakdownPart } from './breakdown';
import { BreakdownSheet } from './BreakdownSheet';

export function SafeToSpendCard(): ReactNode {
  const formats = useFormats();
  const books = useBooks();
  const [openPart, setOpenPart] = useState<BreakdownPart>();
  const safe = safeToSpend(books);
  const titleOf = (part: BreakdownPart): string =>
    t(`finance.safe.${part === 'bills' && !safe.isUntilPayday ? 'billsThisMonth' : part}`);
  return (
    <MoneyHero
      caption={t('finance.safe.until', { date: formats.longDate(safe.until, books.today) })}
      amount={safe.amount}
      whenNegative={t('finance.safe.short')}
    >
      <View style={styles.lines}>
        {BREAKDOWN_PARTS.map((part) => (
          <MoneyLine
            key={part}
            label={titleOf(part)}
            amount={part === 'balances' ? safe.balances : -safe.reserved[part]}
            onPress={() => setOpenPart(part)}
          />
        ))}
        {openPart && (
          <BreakdownSheet part={openPart} title={titleOf(openPart)} onClose={() => setOpenPart(undefined)} />
        )}
      </View>
    </MoneyHero>
  );
}

const styles = StyleSheet.create({ lines: { marginTop: -space.xs, marginBottom: -space.md } });
