import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, Rows, Text } from '../../../components/common';
import { Sheet } from '../../../components/sheets';
import { safeToSpend } from '../../../domain/finance/safeToSpend';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { MoneyRow } from '../components/MoneyRow';
import { useBooks, useMoney } from '../useBooks';
import { BREAKDOWN, type BreakdownPart } from './breakdown';

interface BreakdownSheetProps {
  part: BreakdownPart;
  title: string;
  onClose: () => void;
}

export function BreakdownSheet({ part, title, onClose }: BreakdownSheetProps): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const books = useBooks();
  const lines = BREAKDOWN[part](books, formats, useMoney());
  const date = formats.longDate(safeToSpend(books).lastDay, books.today);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{t(`finance.safe.about.${part}`, { date })}</Text>
      <Rows>
        {lines.map(({ open, ...line }, index) => (
          <MoneyRow
            key={index}
            {...line}
            chevron
            onPress={() => {
              onClose();
              open(navigation);
            }}
          />
        ))}
        {lines.length === 0 && <Row icon="checkmark-circle-outline" title={t('finance.safe.nothing')} />}
      </Rows>
    </Sheet>
  );
}
