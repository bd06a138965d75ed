import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, IconTile, Row, Rows, Section, Text } from '../../../components/common';
import { addMonths } from '../../../domain/calendar/month';
import { type DueBill, isCleared, nextBills } from '../../../domain/finance/bills';
import { isDueSoon } from '../../../domain/finance/safeToSpend';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';
import { iconForName } from '../iconForName';
import { useBooks, useMoney } from '../useBooks';
import { billDueWords } from './billDueWords';
import { PayBillSheet } from './PayBillSheet';

const TILES = {
  overdue: { name: 'alert-circle', color: 'bad' },
  paid: { name: 'checkmark-circle', color: 'good' },
} as const;

function BillRow({ due, onPay }: { due: DueBill; onPay: () => void }): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const books = useBooks();
  const { bill, month, dueOn } = due;
  const amount = useMoney().format(bill.amount);
  const isOverdue = dueOn < books.today;
  const isPayable = isDueSoon(books, due);
  const isPaid = !isPayable && isCleared(books, bill, addMonths(month, -1));
  const tile = isPaid ? TILES.paid : isOverdue ? TILES.overdue : undefined;
  const status = isPaid
    ? t('finance.bills.cleared', { date: formats.date(dueOn) })
    : billDueWords(dueOn, books.today, formats);
  const payButton = (
    <Chip
      label={t('finance.bills.payNamed', { name: bill.name })}
      text={t('finance.bills.pay')}
      onPress={onPay}
      style={styles.pay}
    />
  );
  return (
    <Row
      leading={<IconTile name={iconForName(bill.name) ?? 'receipt'} {...tile} />}
      title={bill.name}
      label={[bill.name, amount, status].join(', ')}
      detail={<Text kind="caption" color={isOverdue ? 'bad' : 'muted'}>{`${amount} · ${status}`}</Text>}
      after={isPayable && payButton}
      onPress={() => navigation.navigate('BillEditor', { id: bill.id })}
    />
  );
}

export function BillsSection(): ReactNode {
  const navigation = useNavigation();
  const bills = nextBills(useBooks());
  const [paying, setPaying] = useState<DueBill>();
  const addBill = (): void => navigation.navigate('BillEditor');
  return (
    <>
      <Section
        title={t('finance.bills.title')}
        action={{ label: t('finance.bills.add'), text: t('finance.add'), onPress: addBill }}
      >
        <Rows>
          {bills.map((due) => (
            <BillRow key={due.bill.id} due={due} onPay={() => setPaying(due)} />
          ))}
          {bills.length === 0 && (
            <Row
              chevron
              leading={<IconTile name="receipt" />}
              title={t('finance.bills.none')}
              detail={t('finance.bills.noneHint')}
              onPress={addBill}
            />
          )}
        </Rows>
      </Section>
      {paying && <PayBillSheet due={paying} onClose={() => setPaying(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ pay: { minWidth: 56, marginRight: space.md } });
