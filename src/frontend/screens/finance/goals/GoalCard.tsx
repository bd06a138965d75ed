import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, Row, Text, cardLook } from '../../../components/common';
import { expectedFinish } from '../../../domain/finance/goals';
import type { FinanceGoal } from '../../../domain/finance/records';
import { savedIn } from '../../../domain/finance/totals';
import { percentOf } from '../../../domain/money/money';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space } from '../../../theme';
import { MoneyBar } from '../components/MoneyBar';
import { useBooks, useMoney } from '../useBooks';
import { GoalMoveButton } from './GoalMoveButton';

export function GoalCard({ goal }: { goal: FinanceGoal }): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const books = useBooks();
  const { format } = useMoney();
  const { id, name, target, auto } = goal;
  const saved = savedIn(books, goal);
  const isReached = saved >= target;
  const finish = expectedFinish(books, goal);

  function pace(): string {
    if (isReached) return t('finance.goals.reached');
    if (!auto) return t('finance.goals.byHand');
    const date = formats.date(auto.nextRun, books.today);
    return t(`finance.goals.rhythm.${auto.frequency}`, { amount: format(auto.amount), date });
  }

  return (
    <View role="group" aria-label={name} style={cardLook.surface}>
      <Row
        chevron
        leading={isReached ? <IconTile name="checkmark-circle" color="good" /> : <IconTile name="flag" />}
        title={name}
        titleKind="strong"
        detail={pace()}
        onPress={() => navigation.navigate('FinanceGoalEditor', { id })}
      />
      <View style={[arrange.tightStack, styles.lower]}>
        <View style={styles.amounts}>
          <Text kind="heading" tabular style={arrange.shrink}>
            {format(saved)}
          </Text>
          <Text kind="caption" color="muted" style={arrange.shrink}>
            {t('finance.goals.savedOf', {
              target: format(target),
              percent: formats.percent(percentOf(saved, target) / 100),
            })}
          </Text>
        </View>
        <MoneyBar thick label={name} part={saved} whole={target} color={isReached ? 'good' : undefined} />
        {auto && !isReached && (
          <Text kind="caption" color="muted">
            {finish
              ? t('finance.goals.finish', { date: formats.longDate(finish, books.today) })
              : t('finance.goals.farOff')}
          </Text>
        )}
        <View style={[arrange.wrap, styles.buttons]}>
          <GoalMoveButton goal={goal} way="add" />
          {saved > 0 && <GoalMoveButton goal={goal} way="withdraw" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lower: { padding: space.lg, paddingTop: space.xs },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  buttons: { marginTop: space.xs },
});
