import { useNavigation } from '@react-navigation/native';
import { type ReactNode, memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, IconTile, Row, type RowProps, Tick } from '../../../components/common';
import type { Habit } from '../../../domain/habits/habit';
import { isTicked } from '../../../domain/habits/logs';
import { standingToday } from '../../../domain/habits/standing';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';
import { LastDays } from './LastDays';

function StandingRow({ habit, ...row }: { habit: Habit } & Partial<RowProps>): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const { streak, strength } = useSelect(({ habitLogs, today }) => standingToday(habit, habitLogs, today));
  return (
    <Row
      {...row}
      title={habit.name}
      detail={`${t('habits.streak', { count: streak })} · ${formats.percent(strength)}`}
      onPress={() => navigation.navigate('HabitDetail', { id: habit.id })}
    />
  );
}

function TodaysTick({ habit: { id, name } }: { habit: Habit }): ReactNode {
  const send = useSend();
  const day = useToday();
  const isDone = useSelect(({ habitLogs }) => isTicked(habitLogs, id, day));
  return (
    <Tick label={name} checked={isDone} onChange={(done) => send({ type: 'habit/tick', id, day, done })} />
  );
}

export const HabitRow = memo(function HabitRow({
  habit,
  showsLastDays,
}: {
  habit: Habit;
  showsLastDays?: boolean;
}): ReactNode {
  return (
    <StandingRow
      habit={habit}
      before={<TodaysTick habit={habit} />}
      below={showsLastDays && <LastDays habit={habit} />}
      value={<IconTile name={habit.icon} />}
    />
  );
});

export function PausedHabitRow({ habit }: { habit: Habit }): ReactNode {
  const send = useSend();
  const resume = (
    <IconButton
      look="raised"
      icon="play"
      size={18}
      color="accent"
      style={styles.resume}
      label={t('habits.pause.resumeNamed', { name: habit.name })}
      onPress={() => send({ type: 'habit/resume', id: habit.id })}
    />
  );
  return <StandingRow habit={habit} leading={<IconTile name={habit.icon} color="muted" />} after={resume} />;
}

const styles = StyleSheet.create({ resume: { marginRight: space.sm } });
