import type { ReactNode } from 'react';
import { BlankSlate } from '../../../components/common';
import { t } from '../../../i18n';

export function NoExerciseFound({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <BlankSlate
      icon="search"
      title={t('body.exercise.noMatch.title')}
      body={t('body.exercise.noMatch.body')}
      action={{ label: t('body.exercise.noMatch.action'), onPress: onCreate }}
    />
  );
}
