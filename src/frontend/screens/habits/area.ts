import { loadOnDemand } from '../../components/common/loadOnDemand';
import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { TodaysHabits } from './components/TodaysHabits';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HabitDetail: { id: string };
      HabitEditor: { id: string } | undefined;
    }
  }
}

const { part, preload } = loadOnDemand(() => import('./screens'));

export const habitsArea: Area = {
  preload,
  routes: { HabitDetail: part('HabitDetailScreen'), HabitEditor: part('HabitEditorScreen') },
  tab: {
    name: 'Habits',
    title: t('habits.title'),
    icon: 'flame-outline',
    activeIcon: 'flame',
    screen: part('HabitsScreen'),
  },
  quickAction: {
    label: t('habits.new'),
    icon: 'flame',
    open: (navigation) => navigation.navigate('HabitEditor'),
  },
  homeSection: TodaysHabits,
};
