import { useNavigation } from '@react-navigation/native';
import { type ReactNode, memo } from 'react';
import { IconTile, Row, Tick } from '../../../components/common';
import type { Habit } from '../../../domain/habits/habit';
import { isTicked } from '../../../domain/habits/logs';
import { standingOn } from '../../../domain/habits/standing';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

export const HabitRow = memo(function HabitRow({ habit }: { habit: Habit }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const formats = useFormats();
  const { id, name, icon } = habit;
  const { day, isDone, streak, strength } = useSelect(({ habitLogs, today }) => ({
    day: today,
    isDone: isTicked(habitLogs, id, today),
    ...standingOn(habit, habitLogs, today),
  }));
  return (
    <Row
      before={
        <Tick
          label={name}
          checked={isDone}
          onChange={(done) => send({ type: 'habit/tick', id, day, done })}
        />
      }
      title={name}
      detail={`${t('habits.streak', { count: streak })} · ${formats.percent(strength)}`}
      value={<IconTile name={icon} />}
      onPress={() => navigation.navigate('HabitEditor', { id })}
    />
  );
});
