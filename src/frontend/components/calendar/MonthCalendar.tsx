import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type Day, dayOfMonth, daysFrom, weekdayOf, weekdaysFrom } from '../../domain/calendar/day';
import { daysInMonth, firstDayOf } from '../../domain/calendar/month';
import { useFormats } from '../../i18n/useFormats';
import { extent, space } from '../../theme';
import { Text } from '../common';
import { type CellFace, GridCell, cellWidth } from './GridCell';
import { MonthSwitch, type MonthSwitchProps, stepMonth } from './MonthSwitch';

export interface DayFace extends CellFace {
  /** Spoken after the date. */
  status?: string;
  disabled?: boolean;
}

interface MonthCalendarProps extends MonthSwitchProps {
  faceOf: (day: Day) => DayFace;
  onPressDay: (day: Day) => void;
  /** Keeps room for six weeks, so that the arrows of a sheet stay under the thumb. */
  steadyHeight?: boolean;
}

const SWIPE_DISTANCE = 48;

export function MonthCalendar({
  faceOf,
  onPressDay,
  steadyHeight,
  ...months
}: MonthCalendarProps): ReactNode {
  const formats = useFormats();
  const weekdays = weekdaysFrom(formats.region.firstWeekday);
  const firstDay = firstDayOf(months.month);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      const next = Math.abs(translationX) >= SWIPE_DISTANCE && stepMonth(months, -Math.sign(translationX));
      if (next) months.onChange(next);
    });

  return (
    <View>
      <MonthSwitch {...months} />
      <View aria-hidden style={styles.grid}>
        {weekdays.map((weekday) => (
          <Text key={weekday} kind="caption" color="muted" centred style={styles.column}>
            {formats.weekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={[styles.grid, steadyHeight && styles.sixWeeks]}>
          {weekdays.slice(0, weekdays.indexOf(weekdayOf(firstDay))).map((weekday) => (
            <View key={weekday} style={styles.column} />
          ))}
          {daysFrom(firstDay, daysInMonth(months.month)).map((day) => {
            const { status, ...face } = faceOf(day);
            const label = [formats.longDay(day, day), status].filter(Boolean).join(', ');
            return (
              <GridCell
                key={day}
                {...face}
                columns={7}
                label={label}
                text={formats.number(dayOfMonth(day))}
                onPress={() => onPressDay(day)}
              />
            );
          })}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  sixWeeks: { minHeight: 6 * extent.touch },
  column: { width: cellWidth(7), marginBottom: space.xs },
});
