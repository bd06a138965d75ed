import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from '../../../components/charts';
import { HeroCard, Section, Text } from '../../../components/common';
import { type Effort, bestSetOf, dailyBests, effortsAt, setsDone } from '../../../domain/body/history';
import type { Exercise } from '../../../domain/body/records';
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

function useEfforts({ id, timed }: Exercise): Effort[] {
  const history = useSelect(({ workoutSessions }) => workoutSessions);
  return effortsAt(history, id, timed);
}

export function ExerciseHero({ exercise }: { exercise: Exercise }): ReactNode {
  const formats = useFormats();
  const words = useBodyWords();
  const today = useToday();
  const efforts = useEfforts(exercise);
  const best = bestSetOf(efforts);
  const latest = efforts.at(-1);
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
            { label: t('body.set.sets'), value: formats.number(setsDone({ exercises: efforts })) },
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
  const efforts = useEfforts(exercise);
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
