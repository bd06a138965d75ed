import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { BoardScreen } from './board/BoardScreen';
import { TaskCardScreen } from './card/TaskCardScreen';
import { DueTasks } from './DueTasks';
import { openNewTask } from './openNewTask';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TaskCard: { id: string; isNew?: boolean };
    }
  }
}

export const tasksArea: Area = {
  routes: { TaskCard: TaskCardScreen },
  tab: {
    name: 'Tasks',
    title: t('tasks.title'),
    icon: 'checkbox-outline',
    activeIcon: 'checkbox',
    screen: BoardScreen,
  },
  quickAction: {
    label: t('tasks.new'),
    icon: 'checkbox',
    open: (navigation, { send }) => openNewTask(navigation, send, { dueToday: true }),
  },
  homeSection: DueTasks,
};
