import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/common';
import { type Day, weekdayOf } from '../../../domain/calendar/day';
import { daysOfWeek } from '../../../domain/calendar/spans';
import { countOnDay } from '../../../domain/progress/challenge';
import type { Challenge, ChallengeType } from '../../../domain/progress/records';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, radius, space, tone } from '../../../theme';

function DayShare({ type, day }: { type: ChallengeType; day: Day }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const count = useSelect((state) => countOnDay(state, type, day));
  const weekday = weekdayOf(day);
  const look = count > 0 ? styles.counted : day < today ? styles.over : day === today && styles.today;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`progress.challenge.onDay.${type}`, { day: formats.weekday(weekday, 'long'), count })}
      style={[arrange.fill, styles.day]}
    >
      <View style={[arrange.centre, styles.cell, look]}>
        {count > 0 &&
          (type === 'habitDays' ? (
            <Icon name="checkmark" size={18} color="onAccent" />
          ) : (
            <Text kind="chip" color="onAccent" maxFontSizeMultiplier={1.2}>
              {formats.number(count)}
            </Text>
          ))}
      </View>
      <Text kind="tiny" centred color={day === today ? 'gold' : 'onHero'}>
        {formats.weekday(weekday, 'narrow')}
      </Text>
    </View>
  );
}

/** What each day has added to the challenge. */
export function WeekDays({ type, weekStart }: Pick<Challenge, 'type' | 'weekStart'>): ReactNode {
  return (
    <View style={styles.week}>
      {daysOfWeek(weekStart).map((day) => (
        <DayShare key={day} type={type} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: space.xs, marginTop: space.sm },
  day: { gap: space.xs },
  cell: { minHeight: 32, borderRadius: radius.small, borderWidth: 1, borderColor: tone.track },
  counted: { backgroundColor: tone.accent, borderWidth: 0 },
  over: { backgroundColor: tone.track, borderWidth: 0 },
  today: { borderColor: tone.accent, borderStyle: 'dashed' },
});
