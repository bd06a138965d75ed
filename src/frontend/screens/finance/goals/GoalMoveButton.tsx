import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { GoalMove } from '../../../application/handlers/finance/goalMoney';
import { Button } from '../../../components/common';
import { runAmount } from '../../../domain/finance/goals';
import type { FinanceGoal } from '../../../domain/finance/records';
import { savedIn } from '../../../domain/finance/totals';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { PaymentSheet } from '../components/PaymentSheet';
import { useBooks, useMoney } from '../useBooks';

export function GoalMoveButton({ goal, way }: { goal: FinanceGoal; way: GoalMove['way'] }): ReactNode {
  const send = useSend();
  const books = useBooks();
  const { format } = useMoney();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`finance.goals.move.${way}.title`, { name: goal.name });
  return (
    <>
      <Button
        small
        look={way === 'makeUp' ? 'primary' : 'secondary'}
        label={title}
        text={t(`finance.goals.move.${way}.button`)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <PaymentSheet
          title={title}
          about={t('finance.goals.holds', {
            saved: format(savedIn(books, goal)),
            target: format(goal.target),
          })}
          amount={way === 'makeUp' ? runAmount(books, goal) : undefined}
          accountId={goal.auto?.sourceAccountId}
          confirmLabel={t(`finance.goals.move.${way}.confirm`)}
          onConfirm={(payment) => send({ type: 'financeGoal/move', id: goal.id, way, ...payment })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
