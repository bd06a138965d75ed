import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type DayFace, MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { Card, Text } from '../../../components/common';
import { Legend } from '../../../components/common/Legend';
import { announceIfRefused } from '../../../components/feedback/snack';
import type { Day } from '../../../domain/calendar/day';
import { type Month, monthOf } from '../../../domain/calendar/month';
import { EDITABLE_DAYS, editableDays, startOf } from '../../../domain/habits/habit';
import { type HabitHistory, statusOn } from '../../../domain/habits/history';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { space } from '../../../theme';
import { DAY_FACES } from '../dayFaces';

interface HabitCalendarProps {
  history: HabitHistory;
  month: Month;
  onChange: (month: Month) => void;
}

export function HabitCalendar({ history, month, onChange }: HabitCalendarProps): ReactNode {
  const send = useSend();
  const { habit, today } = history;
  const editable = editableDays(today);
  const [earliest = today] = [startOf(habit), ...editable].sort();

  function faceOf(day: Day): DayFace {
    const status = statusOn(history, day);
    if (status !== 'blank') return { ...DAY_FACES[status], status: t(`habits.status.${status}`) };
    // A blank day has an outline only while it can be filled in.
    return editable.includes(day) ? DAY_FACES.blank : { ink: DAY_FACES.blank.ink };
  }

  function toggleDay(day: Day): void {
    announceIfRefused(
      send({ type: 'habit/tick', id: habit.id, day, done: statusOn(history, day) !== 'done' }),
    );
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={month}
        onChange={onChange}
        first={monthOf(earliest)}
        last={monthOf(today)}
        faceOf={faceOf}
        onPressDay={toggleDay}
      />
      <Legend
        keys={[
          { name: t('habits.status.done'), color: DAY_FACES.done.edge },
          { name: t('habits.status.missed'), color: DAY_FACES.missed.edge, mark: 'outlined' },
          { name: t('habits.status.unscheduled'), color: DAY_FACES.unscheduled.edge },
        ]}
      />
      <Text kind="caption" color="muted" centred>
        {t('habits.detail.calendarHint', { days: EDITABLE_DAYS })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs, paddingHorizontal: space.md } });
