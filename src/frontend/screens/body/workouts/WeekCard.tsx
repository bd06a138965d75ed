import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, Text, TickMark } from '../../../components/common';
import { workoutsInWeek } from '../../../domain/body/history';
import { weekOf, weekdayOf } from '../../../domain/calendar/day';
import { daysOfWeek } from '../../../domain/calendar/spans';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space } from '../../../theme';
import { WorkoutTotals } from './WorkoutTotals';

export function WeekCard(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const sessions = useSelect(({ workoutSessions }) => workoutsInWeek(workoutSessions, weekOf(today)));
  return (
    <HeroCard>
      <View accessible>
        <Text kind="caption" color="onHero">
          {t('body.week.title')}
        </Text>
        <Text kind="title">{t('body.week.workouts', { count: sessions.length })}</Text>
      </View>
      <View style={styles.days}>
        {daysOfWeek(weekOf(today)).map((day) => {
          const trained = sessions.some(({ date }) => date === day);
          const label = t(trained ? 'body.week.trained' : 'body.week.untrained', {
            day: formats.weekday(weekdayOf(day), 'long'),
          });
          return (
            <View key={day} accessible role="img" aria-label={label} style={[arrange.centre, styles.day]}>
              <TickMark checked={trained} />
              <Text kind="chip" color={day === today ? 'gold' : 'onHero'}>
                {formats.weekday(weekdayOf(day), 'narrow')}
              </Text>
            </View>
          );
        })}
      </View>
      {sessions.length > 0 && <WorkoutTotals sessions={sessions} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', justifyContent: 'space-between', marginTop: space.xs },
  day: { gap: space.xs },
});
