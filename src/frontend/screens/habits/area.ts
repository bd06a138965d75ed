import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { TodaysHabits } from './components/TodaysHabits';
import { HabitDetailScreen } from './detail/HabitDetailScreen';
import { HabitEditorScreen } from './editor/HabitEditorScreen';
import { HabitsScreen } from './HabitsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HabitDetail: { id: string };
      HabitEditor: { id: string } | undefined;
    }
  }
}

export const habitsArea: Area = {
  routes: { HabitDetail: HabitDetailScreen, HabitEditor: HabitEditorScreen },
  tab: {
    name: 'Habits',
    title: t('habits.title'),
    icon: 'flame-outline',
    activeIcon: 'flame',
    screen: HabitsScreen,
  },
  quickAction: {
    label: t('habits.new'),
    icon: 'flame',
    open: (navigation) => navigation.navigate('HabitEditor'),
  },
  homeSection: TodaysHabits,
};
