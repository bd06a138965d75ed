import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, IconButton, Text } from '../../../components/common';
import { latestBestSet } from '../../../domain/body/liveWorkout';
import type { LiveExercise, LiveWorkout } from '../../../domain/body/records';
import { findById } from '../../../domain/common/lists';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { arrange, space } from '../../../theme';
import { HeroName } from '../components/HeroName';
import { useLibrary } from '../exercises/useLibrary';
import { useBodyWords } from '../useBodyWords';
import { SetsProgress } from './SetsProgress';

function LastTime({ exerciseId, timed }: Pick<LiveExercise, 'exerciseId' | 'timed'>): ReactNode {
  const words = useBodyWords();
  const history = useSelect(({ workoutSessions }) => workoutSessions);
  const best = latestBestSet(history, exerciseId, timed);
  return (
    <Text kind="caption" color="onHero">
      {best ? t('body.live.lastTime', { set: words.set(best, timed) }) : t('body.live.firstTime')}
    </Text>
  );
}

function TechniqueButton({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const library = useLibrary();
  if (library && !findById(library, id)) return null;
  return (
    <IconButton
      icon="information-circle-outline"
      size={26}
      color="onHero"
      label={t('body.exercise.steps')}
      onPress={() => navigation.navigate('Exercise', { id })}
      style={styles.technique}
    />
  );
}

export function ExerciseInHand({ live, exercise }: { live: LiveWorkout; exercise: LiveExercise }): ReactNode {
  return (
    <HeroCard style={arrange.stack}>
      <View style={styles.name}>
        <View style={arrange.spread}>
          <View style={arrange.fill}>
            <HeroName name={exercise.name} />
          </View>
          <TechniqueButton id={exercise.exerciseId} />
        </View>
        <LastTime exerciseId={exercise.exerciseId} timed={exercise.timed} />
      </View>
      <SetsProgress live={live} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  name: { gap: space.xs },
  technique: { alignSelf: 'flex-start', marginVertical: -space.xs, marginHorizontal: -space.sm },
});
