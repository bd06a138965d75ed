import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Month } from '../../../domain/calendar/month';
import type { EnvelopeStanding } from '../../../domain/finance/budget';
import { t } from '../../../i18n';
import { space } from '../../../theme';
import { MoneyBar } from '../components/MoneyBar';
import { MoneyRow } from '../components/MoneyRow';
import { useMoney } from '../useBooks';

export function EnvelopeRow(props: EnvelopeStanding & { month: Month }): ReactNode {
  const { envelope, allocated, spent, remaining, month } = props;
  const navigation = useNavigation();
  const { format } = useMoney();
  const color = remaining < 0 ? 'bad' : undefined;
  const openEditor = (): void => navigation.navigate('EnvelopeEditor', { id: envelope.id, month });
  return (
    <View>
      <MoneyRow
        title={envelope.name}
        detail={t('finance.budget.spentOf', { spent: format(spent), allocated: format(allocated) })}
        amount={Math.abs(remaining)}
        amountColor={color}
        caption={t(remaining < 0 ? 'finance.budget.overspent' : 'finance.budget.left')}
        onPress={envelope.closed ? undefined : openEditor}
      />
      <View style={styles.bar}>
        <MoneyBar label={envelope.name} part={spent} whole={allocated} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingBottom: 14 } });
