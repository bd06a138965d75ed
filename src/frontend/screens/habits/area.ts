import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { TodaysHabits } from './components/TodaysHabits';
import { HabitEditorScreen } from './HabitEditorScreen';
import { HabitsScreen } from './HabitsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HabitEditor: { id: string } | undefined;
    }
  }
}

export const habitsArea: Area = {
  routes: { HabitEditor: HabitEditorScreen },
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
