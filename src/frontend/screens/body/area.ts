import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { BodyScreen } from './BodyScreen';
import { BodyAtHome } from './components/BodyAtHome';
import { ExerciseEditorScreen } from './exercises/ExerciseEditorScreen';
import { ExerciseScreen } from './exercises/ExerciseScreen';
import type { ExerciseQuery } from './exercises/findExercises';
import { LiveWorkoutScreen } from './live/LiveWorkoutScreen';
import { CompareScreen } from './measurements/CompareScreen';
import { EntryEditorScreen } from './measurements/EntryEditorScreen';
import { BuilderScreen } from './workouts/BuilderScreen';
import { SummaryScreen } from './workouts/SummaryScreen';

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

export const bodyArea: Area = {
  routes: {
    EntryEditor: EntryEditorScreen,
    CompareEntries: CompareScreen,
    Exercise: ExerciseScreen,
    ExerciseEditor: ExerciseEditorScreen,
    WorkoutBuilder: BuilderScreen,
    LiveWorkout: LiveWorkoutScreen,
    WorkoutSummary: SummaryScreen,
  },
  tab: {
    name: 'Body',
    title: t('body.title'),
    icon: 'barbell-outline',
    activeIcon: 'barbell',
    screen: BodyScreen,
  },
  quickAction: {
    label: t('body.home.logWeight'),
    icon: 'scale',
    open: (navigation) => navigation.navigate('EntryEditor'),
  },
  homeSection: BodyAtHome,
};
