import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { historyOf } from '../../../application/selectors/habits';
import { Text } from '../../../components/common';
import { weekdayOf } from '../../../domain/calendar/day';
import { type Habit, editableDays } from '../../../domain/habits/habit';
import { type DayStatus, statusOn } from '../../../domain/habits/history';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space, tone } from '../../../theme';
import { DAY_FACES } from '../dayFaces';

function DayMark({ letter, status = 'blank' }: { letter: string; status?: DayStatus }): ReactNode {
  const { ground, ink, edge } = DAY_FACES[status];
  return (
    <View style={[arrange.centre, styles.mark, { backgroundColor: tone[ground], borderColor: tone[edge] }]}>
      <Text kind="tiny" color={ink} maxFontSizeMultiplier={1.2}>
        {letter}
      </Text>
    </View>
  );
}

/** The past week at a glance. A screen reader gets the same days from the habit's calendar. */
export function LastDays({ habit }: { habit: Habit }): ReactNode {
  const formats = useFormats();
  const days = editableDays(useToday());
  const statuses = useSelect((state) => days.map((day) => statusOn(historyOf(state, habit), day)));
  return (
    <View aria-hidden style={[arrange.tightRow, styles.strip]}>
      {days.map((day, index) => (
        <DayMark key={day} letter={formats.weekday(weekdayOf(day), 'narrow')} status={statuses[index]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: space.sm, marginBottom: space.xs },
  mark: { flexShrink: 1, width: 20, minHeight: 20, borderRadius: 6, borderWidth: 1 },
});
