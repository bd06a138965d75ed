import type { ReactNode } from 'react';
import { Row } from '../../../components/common';
import { type Habit, isPaused } from '../../../domain/habits/habit';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';

export function PauseRow({ habit }: { habit: Habit }): ReactNode {
  const send = useSend();
  const command = isPaused(habit) ? 'resume' : 'pause';
  return (
    <Row
      icon={command === 'pause' ? 'pause-circle-outline' : 'play-circle-outline'}
      title={t(`habits.pause.${command}`)}
      titleColor="accent"
      detail={t(`habits.pause.${command}Hint`)}
      onPress={() => send({ type: `habit/${command}`, id: habit.id })}
    />
  );
}
