import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import type { Money } from '../../../domain/money/money';
import { arrange, extent, space } from '../../../theme';
import { useMoney } from '../useBooks';

interface MoneyLineProps {
  label: string;
  amount: Money;
  onPress?: () => void;
}

/** A line of a statement. An amount that is too long for it drops under its label. */
export function MoneyLine({ label, amount, onPress }: MoneyLineProps): ReactNode {
  const text = useMoney().format(amount);
  const line = (
    <View accessible={!onPress} style={[arrange.spread, styles.line]}>
      <Text kind="caption" color="onHero" style={styles.label}>
        {label}
      </Text>
      <Text kind="label" tabular style={styles.amount}>
        {text}
      </Text>
    </View>
  );
  if (!onPress) return line;
  return (
    <Touchable still label={`${label}, ${text}`} onPress={onPress} style={[arrange.tightRow, styles.target]}>
      <View style={arrange.fill}>{line}</View>
      <Icon name="chevron-forward" size={14} color="onHero" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexShrink: 1, fontSize: 14 },
  amount: { flexShrink: 1, marginLeft: 'auto' },
  target: { minHeight: extent.touch, marginRight: -space.xs },
});
