import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Row, type RowProps, Text } from '../../../components/common';
import type { Money } from '../../../domain/money/money';
import type { Lettering, Tone } from '../../../theme';
import { useMoney } from '../useBooks';

interface MoneyRowProps extends Omit<RowProps, 'value' | 'below' | 'detail'> {
  detail?: string;
  amount: Money;
  amountKind?: Lettering;
  /** Left out, it is red below 0. */
  amountColor?: Tone;
  signed?: boolean;
  /** A word under the amount, such as "left". */
  caption?: string;
}

/** With less of the window than this for each of its characters, an amount would crowd out the title. */
const WIDTH_PER_CHARACTER = 30;

export function MoneyRow({
  amount,
  amountKind = 'label',
  amountColor,
  signed,
  caption,
  ...row
}: MoneyRowProps): ReactNode {
  const money = useMoney();
  const { width, fontScale } = useWindowDimensions();
  const text = signed ? money.signed(amount) : money.format(amount);
  const fitsBeside = text.length * fontScale * WIDTH_PER_CHARACTER <= width;
  const figure = (
    <View style={fitsBeside && styles.beside}>
      <Text kind={amountKind} tabular color={amountColor ?? (amount < 0 ? 'bad' : 'text')}>
        {text}
      </Text>
      {caption ? (
        <Text kind="caption" color={amountColor ?? 'muted'}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
  return (
    <Row
      {...row}
      label={[row.title, caption ? `${text} ${caption}` : text, row.detail].filter(Boolean).join(', ')}
      value={fitsBeside && figure}
      below={!fitsBeside && figure}
    />
  );
}

const styles = StyleSheet.create({ beside: { alignItems: 'flex-end' } });
