import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components/common';
import type { Month } from '../../../domain/calendar/month';
import type { EnvelopeStanding } from '../../../domain/finance/budget';
import { t } from '../../../i18n';
import { space } from '../../../theme';
import { MoneyBar } from '../components/MoneyBar';
import { useMoney } from '../useBooks';

export function EnvelopeRow(props: EnvelopeStanding & { month: Month }): ReactNode {
  const { envelope, allocated, spent, remaining, month } = props;
  const navigation = useNavigation();
  const { format } = useMoney();
  const color = remaining < 0 ? 'bad' : undefined;
  const detail = t('finance.budget.spentOf', { spent: format(spent), allocated: format(allocated) });
  const amount = format(Math.abs(remaining));
  const standing = t(remaining < 0 ? 'finance.budget.overspent' : 'finance.budget.left');
  return (
    <View>
      <Row
        title={envelope.name}
        detail={detail}
        label={`${envelope.name}, ${amount} ${standing}, ${detail}`}
        value={
          <View style={styles.standing}>
            <Text kind="label" tabular color={color}>
              {amount}
            </Text>
            <Text kind="caption" color={color ?? 'muted'}>
              {standing}
            </Text>
          </View>
        }
        onPress={
          envelope.closed
            ? undefined
            : () => navigation.navigate('EnvelopeEditor', { id: envelope.id, month })
        }
      />
      <View style={styles.bar}>
        <MoneyBar part={spent} whole={allocated} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { alignItems: 'flex-end' },
  bar: { paddingHorizontal: space.lg, paddingBottom: 14 },
});
