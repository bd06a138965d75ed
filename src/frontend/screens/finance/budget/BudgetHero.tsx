import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Icon, Text } from '../../../components/common';
import type { Month } from '../../../domain/calendar/month';
import { sumOf } from '../../../domain/common/lists';
import { type EnvelopeStanding, assignmentOf } from '../../../domain/finance/budget';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { arrange, space } from '../../../theme';
import { MoneyHero } from '../components/MoneyHero';
import { MoneyLine } from '../components/MoneyLine';
import { useBooks } from '../useBooks';

export function EnvelopeTotals({ standings }: { standings: readonly EnvelopeStanding[] }): ReactNode {
  if (standings.length === 0) return null;
  return (
    <MoneyHero
      caption={t('finance.budget.remaining')}
      amount={sumOf(standings, ({ remaining }) => remaining)}
    >
      <MoneyLine
        label={t('finance.budget.allocated')}
        amount={sumOf(standings, ({ allocated }) => allocated)}
      />
      <MoneyLine label={t('finance.budget.spent')} amount={-sumOf(standings, ({ spent }) => spent)} />
    </MoneyHero>
  );
}

function MarkPlanned({ month }: { month: Month }): ReactNode {
  const send = useSend();
  const [reason, setReason] = useState<string>();

  function markPlanned(): void {
    const outcome = send({ type: 'budget/markPlanned', month });
    if (outcome.refused) setReason(explain(outcome));
  }

  return (
    <>
      <Button small label={t('finance.budget.markPlanned')} onPress={markPlanned} style={styles.status} />
      {reason ? <Banner isFault icon="alert-circle" text={reason} /> : null}
    </>
  );
}

const STATUS_ICONS = {
  planned: { name: 'checkmark-circle', color: 'good' },
  needsReview: { name: 'alert-circle', color: 'gold' },
} as const;

export function LeftToAssign({ month }: { month: Month }): ReactNode {
  const { income, isExpected, assigned, leftToAssign, status } = assignmentOf(useBooks(), month);
  return (
    <MoneyHero caption={t('finance.budget.leftToAssign')} amount={leftToAssign}>
      <MoneyLine
        label={t(isExpected ? 'finance.budget.expectedIncome' : 'finance.reports.income')}
        amount={income}
      />
      <MoneyLine label={t('finance.budget.allocated')} amount={-assigned} />
      {status === 'open' ? (
        // The key drops a reason once the figures it was about have changed.
        <MarkPlanned key={`${income} ${assigned}`} month={month} />
      ) : (
        <View role="status" style={[arrange.row, styles.status]}>
          <Icon {...STATUS_ICONS[status]} size={24} />
          <View style={arrange.fill}>
            <Text kind="label">{t(`finance.budget.${status}`)}</Text>
            <Text kind="caption" color="onHero">
              {t(`finance.budget.${status}Hint`)}
            </Text>
          </View>
        </View>
      )}
    </MoneyHero>
  );
}

const styles = StyleSheet.create({ status: { marginTop: space.sm } });
