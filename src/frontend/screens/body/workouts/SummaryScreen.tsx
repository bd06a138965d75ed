import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, HeroCard, Icon, Section, Text } from '../../../components/common';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { Body, Screen } from '../../../components/layout';
import { recordSetIn } from '../../../domain/body/efforts';
import type { PerformedExercise, WorkoutSession } from '../../../domain/body/records';
import { findRow } from '../../../domain/common/byMonth';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import type { RouteProps } from '../../../navigation/area';
import { arrange, radius, space, tone } from '../../../theme';
import { HeroName } from '../components/HeroName';
import { useBodyWords } from '../useBodyWords';
import { WorkoutTotals } from './WorkoutTotals';

function ExerciseResult({
  session,
  exercise,
}: {
  session: WorkoutSession;
  exercise: PerformedExercise;
}): ReactNode {
  const words = useBodyWords();
  const history = useSelect(({ workoutSessions }) => workoutSessions);
  const record = recordSetIn(history, session, exercise);
  return (
    <Card accessible>
      <View style={arrange.spread}>
        <Text kind="strong" style={arrange.shrink}>
          {exercise.name}
        </Text>
        {record !== undefined && (
          <View style={arrange.tightRow}>
            <Icon name="trophy" size={14} color="gold" />
            <Text kind="chip" color="gold">
              {t('body.summary.record')}
            </Text>
          </View>
        )}
      </View>
      <View style={arrange.wrap}>
        {exercise.sets.map((set, index) => (
          <View key={index} style={[styles.set, index === record && styles.record]}>
            <Text kind="chip" color={index === record ? 'onAccentSoft' : 'text'}>
              {words.set(set, exercise.timed)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function SummaryScreen({ route }: RouteProps<'WorkoutSummary'>): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const formats = useFormats();
  const today = useToday();
  const { id, justFinished } = route.params;
  const session = useSelect(({ workoutSessions }) => findRow(workoutSessions, id));
  return (
    <Screen
      title={t(justFinished ? 'body.summary.finished' : 'body.summary.title')}
      trailing={
        <DeleteButton
          title={t('body.summary.delete.title')}
          body={t('body.summary.delete.body')}
          confirm={{ label: t('body.summary.delete.confirm') }}
          onDelete={() => send({ type: 'workout/delete', id })}
        />
      }
      actions={
        justFinished && (
          <Button label={t('body.summary.done')} onPress={navigation.goBack} style={arrange.fill} />
        )
      }
    >
      {session && (
        <Body>
          <HeroCard>
            <View accessible>
              <Text kind="caption" color="onHero">
                {`${formats.longDay(session.date, today)} · ${formats.time(session.time)}`}
              </Text>
              <HeroName name={session.name} />
            </View>
            <WorkoutTotals sessions={[session]} />
          </HeroCard>
          <Section title={t('body.sections.exercises')}>
            {session.exercises.map((exercise, index) => (
              <ExerciseResult key={index} session={session} exercise={exercise} />
            ))}
          </Section>
        </Body>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  set: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: tone.raised,
  },
  record: { backgroundColor: tone.accentSoft },
});
