import { type ReactNode, useState } from 'react';
import { Segments } from '../../components/common';
import { Toolbar } from '../../components/layout';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { ExerciseList } from './exercises/ExerciseList';
import { MeasurementList } from './measurements/MeasurementList';
import { WorkoutList } from './workouts/WorkoutList';

const SECTIONS = ['measurements', 'workouts', 'exercises'] as const;
const LISTS = { measurements: MeasurementList, workouts: WorkoutList, exercises: ExerciseList };

export function BodyScreen(): ReactNode {
  const { store } = useRuntime();
  const [section, setSection] = useState<keyof typeof LISTS>(() =>
    store.getState().liveWorkout ? 'workouts' : 'measurements',
  );
  const List = LISTS[section];
  return (
    <>
      <Toolbar>
        <Segments
          role="tab"
          label={t('body.title')}
          segments={SECTIONS.map((value) => ({ value, label: t(`body.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      <List />
    </>
  );
}
