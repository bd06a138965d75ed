import type { ReactNode } from 'react';
import { Button } from '../../../components/common';
import { type HabitHistory, statusOn } from '../../../domain/habits/history';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';

export function TickTodayButton({ history }: { history: HabitHistory }): ReactNode {
  const send = useSend();
  const { habit, today } = history;
  const status = statusOn(history, today);
  const isDone = status === 'done';
  return (
    <Button
      role="checkbox"
      aria-checked={isDone}
      look={status === 'open' ? 'primary' : 'secondary'}
      icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
      label={isDone ? t('habits.detail.doneToday') : t('habits.detail.tickToday', { xp: XP_FOR.habit })}
      onPress={() => send({ type: 'habit/tick', id: habit.id, day: today, done: !isDone })}
      style={arrange.fill}
    />
  );
}
