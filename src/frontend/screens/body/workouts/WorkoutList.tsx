import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { BlankSlate, Button, Section } from '../../../components/common';
import { Body, PlusButton } from '../../../components/layout';
import { countRows, latestRows } from '../../../domain/common/byMonth';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { HistoryList } from '../components/HistoryList';
import { PastWorkoutRow } from './PastWorkoutRow';
import { ResumeCard } from './ResumeCard';
import { TemplateCard } from './TemplateCard';
import { WeekCard } from './WeekCard';
import { WeeksChart } from './WeeksChart';

const WORKOUTS_AT_A_TIME = 60;

export function WorkoutList(): ReactNode {
  const navigation = useNavigation();
  const templates = useSelect(({ workoutTemplates }) => workoutTemplates);
  const history = useSelect(({ workoutSessions }) => workoutSessions);
  const [limit, setLimit] = useState(WORKOUTS_AT_A_TIME);
  const past = latestRows(history, limit);
  const isUnderWay = useSelect(({ liveWorkout }) => liveWorkout !== null);
  const build = {
    label: t('body.template.empty.action'),
    onPress: () => navigation.navigate('WorkoutBuilder'),
  };
  return (
    <>
      {templates.length + past.length === 0 && !isUnderWay ? (
        <Body>
          <BlankSlate
            icon="barbell"
            title={t('body.template.empty.title')}
            body={t('body.template.empty.body')}
            action={build}
          />
        </Body>
      ) : (
        <HistoryList
          records={past}
          count={t('body.week.workouts', { count: countRows(history) })}
          onEndReached={past.length === limit ? () => setLimit(limit + WORKOUTS_AT_A_TIME) : undefined}
          rowFor={(session) => <PastWorkoutRow session={session} />}
        >
          {isUnderWay ? <ResumeCard /> : <WeekCard />}
          <Section title={t('body.template.list')}>
            {templates.map((template) => (
              <TemplateCard key={template.id} template={template} />
            ))}
            {templates.length === 0 && <Button look="secondary" icon="add" {...build} />}
          </Section>
          {past.length > 0 && <WeeksChart />}
        </HistoryList>
      )}
      <PlusButton label={t('body.template.new')} onPress={build.onPress} />
    </>
  );
}
