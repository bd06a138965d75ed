import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from '../../../components/charts';
import { HeroCard, Section, Text } from '../../../components/common';
import {
  dailyBests,
  effortsAt,
  effortsByMonth,
  latestEffortAt,
  totalEffortAt,
} from '../../../domain/body/efforts';
import type { Exercise } from '../../../domain/body/records';
import { NO_MONTHS } from '../../../domain/common/byMonth';
import { useLater } from '../../../hooks/useLater';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';
import { HeroFacts } from '../components/HeroFacts';
import { HeroName } from '../components/HeroName';
import { MuscleMap } from '../components/MuscleMap';
import { useBodyWords } from '../useBodyWords';
import { repsInWords } from '../workoutWords';
import { kindOf } from './findExercises';

export function ExerciseHero({ exercise }: { exercise: Exercise }): ReactNode {
  const formats = useFormats();
  const words = useBodyWords();
  const today = useToday();
  const history = useSelect(({ workoutSessions }) => workoutSessions);
  const { best, setCount } = totalEffortAt(history, exercise.id, exercise.timed);
  const latest = latestEffortAt(history, exercise.id, exercise.timed);
  return (
    <HeroCard>
      <View style={arrange.spread}>
        <View style={[arrange.fill, arrange.tightStack]}>
          <HeroName name={exercise.name} />
          <Text kind="label" color="onHero">
            {kindOf(exercise)}
          </Text>
        </View>
        <MuscleMap group={exercise.muscleGroup} height={160} />
      </View>
      {best && latest && (
        <HeroFacts
          facts={[
            { label: t('body.exercise.best'), value: words.set(best, exercise.timed) },
            { label: t('body.set.sets'), value: formats.number(setCount) },
            { label: t('body.exercise.lastDone'), value: formats.date(latest.date, today) },
          ]}
        />
      )}
    </HeroCard>
  );
}

/** Follows the weight, or the reps for as long as the exercise is done without any. */
export function ExerciseChart({ exercise }: { exercise: Exercise }): ReactNode {
  const formats = useFormats();
  const words = useBodyWords();
  const today = useToday();
  const { id, timed } = exercise;
  const stored = useSelect(({ workoutSessions }) => workoutSessions);
  const history = useLater(stored, { atFirst: NO_MONTHS, prepare: () => effortsByMonth(stored, id, timed) });
  const efforts = effortsAt(history, id, timed);
  if (efforts.length === 0) return null;

  const weights = dailyBests(efforts, 'weightKg').map(({ day, value }) => ({
    day,
    value: words.converted(value),
  }));
  const isLoaded = Boolean(weights.at(-1)?.value);
  const unloaded = exercise.timed ? 'seconds' : 'reps';
  return (
    <Section title={t('body.exercise.progress')}>
      <LineChart
        title={t(`body.exercise.chart.${isLoaded ? 'weight' : unloaded}`, { unit: words.unit() })}
        points={isLoaded ? weights : dailyBests(efforts, 'reps')}
        today={today}
        formatValue={(value) => (isLoaded ? words.withUnit(value) : repsInWords(value, exercise.timed))}
        formatTick={(value) => formats.number(value)}
      />
    </Section>
  );
}
