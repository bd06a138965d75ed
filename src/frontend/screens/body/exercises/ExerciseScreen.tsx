import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, Icon, Loading, Row, Rows, Section } from '../../../components/common';
import { Body, HeaderButton, Screen } from '../../../components/layout';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import { NumberBadge } from '../components/NumberBadge';
import { ExerciseChart, ExerciseHero } from './ExerciseRecord';
import { useCustomExercise, useLibrary } from './useLibrary';

interface TipsProps {
  title: string;
  tips: readonly string[];
  markFor: (index: number) => ReactNode;
}

function Tips({ title, tips, markFor }: TipsProps): ReactNode {
  if (tips.length === 0) return null;
  return (
    <Section title={title}>
      <Rows>
        {tips.map((tip, index) => (
          <Row key={index} leading={markFor(index)} title={tip} titleKind="body" />
        ))}
      </Rows>
    </Section>
  );
}

export function ExerciseScreen({ route }: RouteProps<'Exercise'>): ReactNode {
  const navigation = useNavigation();
  const { id } = route.params;
  const exercise = useLibrary()?.find((each) => each.id === id);
  const editButton = useCustomExercise(id) && (
    <HeaderButton label={t('common.edit')} onPress={() => navigation.navigate('ExerciseEditor', { id })} />
  );
  return (
    <Screen title={t('body.exercise.title')} trailing={editButton}>
      {exercise ? (
        <Body>
          <ExerciseHero exercise={exercise} />
          {exercise.steps.length + exercise.mistakes.length === 0 && (
            <Banner icon="create-outline" text={t('body.exercise.noNotes')} />
          )}
          <Tips
            title={t('body.exercise.steps')}
            tips={exercise.steps}
            markFor={(index) => <NumberBadge number={index + 1} />}
          />
          <Tips
            title={t('body.exercise.mistakes')}
            tips={exercise.mistakes}
            markFor={() => <Icon name="close-circle-outline" size={28} color="bad" />}
          />
          <ExerciseChart exercise={exercise} />
        </Body>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
