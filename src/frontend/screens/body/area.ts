import { loadOnDemand } from '../../components/common/loadOnDemand';
import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { BodyAtHome } from './components/BodyAtHome';
import type { ExerciseQuery } from './exercises/findExercises';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EntryEditor: { id: string } | undefined;
      CompareEntries: undefined;
      Exercise: { id: string };
      /** A new exercise starts from the search that did not find it. */
      ExerciseEditor: { id?: string; sought?: ExerciseQuery };
      WorkoutBuilder: { id: string } | undefined;
      LiveWorkout: undefined;
      WorkoutSummary: { id: string; justFinished?: boolean };
    }
  }
}

const { part, preload } = loadOnDemand(() => import('./screens'));

export const bodyArea: Area = {
  preload,
  routes: {
    EntryEditor: part('EntryEditorScreen'),
    CompareEntries: part('CompareScreen'),
    Exercise: part('ExerciseScreen'),
    ExerciseEditor: part('ExerciseEditorScreen'),
    WorkoutBuilder: part('BuilderScreen'),
    LiveWorkout: part('LiveWorkoutScreen'),
    WorkoutSummary: part('SummaryScreen'),
  },
  tab: {
    name: 'Body',
    title: t('body.title'),
    icon: 'barbell-outline',
    activeIcon: 'barbell',
    screen: part('BodyScreen'),
  },
  quickAction: {
    label: t('body.home.logWeight'),
    icon: 'scale',
    open: (navigation) => navigation.navigate('EntryEditor'),
  },
  homeSection: BodyAtHome,
};
