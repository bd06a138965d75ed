import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsSettled } from '../../../components/common';
import { Body, Screen } from '../../../components/layout';
import { hasSetsLeft } from '../../../domain/body/liveWorkout';
import { useScreenAwake } from '../../../hooks/useScreenAwake';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { EndButton, WhatNext } from './Ending';
import { ExerciseInHand } from './ExerciseInHand';
import { ExerciseQueue } from './ExerciseQueue';
import { RestCountdown } from './RestCountdown';
import { SetList } from './SetList';
import { SetLogger } from './SetLogger';

/** Everything that a set needs is in the bar at the bottom, where the main button never moves. */
export function LiveWorkoutScreen(): ReactNode {
  const live = useSelect(({ liveWorkout }) => liveWorkout);
  const exercise = live?.exercises[live.current];
  useScreenAwake(live !== null);
  // Held above the body, which starts afresh with each exercise and would make the queue blink.
  const isSettled = useIsSettled();
  if (!live || !exercise) return <Screen title={t('body.summary.title')} />;

  const controls = (
    <View style={[arrange.fill, arrange.stack]}>
      {live.rest && <RestCountdown {...live.rest} />}
      {hasSetsLeft(exercise) ? (
        <SetLogger key={`${live.current} ${exercise.sets.length}`} exercise={exercise} />
      ) : (
        <WhatNext live={live} />
      )}
    </View>
  );
  return (
    <Screen title={live.name} trailing={<EndButton live={live} />} actions={controls}>
      <Body key={live.current}>
        <ExerciseInHand live={live} exercise={exercise} />
        <SetList exercise={exercise} />
        {isSettled && <ExerciseQueue live={live} />}
      </Body>
    </Screen>
  );
}
