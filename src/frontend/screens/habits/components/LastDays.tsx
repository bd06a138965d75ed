import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { historyOf } from '../../../application/selectors/habits';
import { Text } from '../../../components/common';
import { weekdayOf } from '../../../domain/calendar/day';
import { type Habit, editableDays } from '../../../domain/habits/habit';
import { statusOn } from '../../../domain/habits/history';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space, tone } from '../../../theme';
import { DAY_FACES } from '../dayFaces';

/** The past week at a glance. A screen reader gets the same days from the habit's calendar. */
export function LastDays({ habit }: { habit: Habit }): ReactNode {
  const formats = useFormats();
  const days = editableDays(useToday());
  const statuses = useSelect((state) => days.map((day) => statusOn(historyOf(state, habit), day)));
  return (
    <View aria-hidden style={[arrange.tightRow, styles.strip]}>
      {days.map((day, index) => (
        <Text
          key={day}
          kind="tiny"
          centred
          maxFontSizeMultiplier={1.2}
          style={[styles.mark, faces[statuses[index] ?? 'blank']]}
        >
          {formats.weekday(weekdayOf(day), 'narrow')}
        </Text>
      ))}
    </View>
  );
}

const faces = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(
    Object.entries(DAY_FACES).map(([status, { ground, ink, edge }]) => [
      status,
      { color: tone[ink], backgroundColor: tone[ground], borderColor: tone[edge] },
    ]),
  ),
);

const styles = StyleSheet.create({
  strip: { marginTop: space.sm, marginBottom: space.xs },
  mark: { flexShrink: 1, width: 20, paddingVertical: 2, borderRadius: 6, borderWidth: 1, overflow: 'hidden' },
});
