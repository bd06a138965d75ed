import { loadOnDemand } from '../../components/common/loadOnDemand';
import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { DueTasks } from './DueTasks';
import { openNewTask } from './openNewTask';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TaskCard: { id: string; isNew?: boolean };
    }
  }
}

const { part, preload } = loadOnDemand(() => import('./screens'));

export const tasksArea: Area = {
  preload,
  routes: { TaskCard: part('TaskCardScreen') },
  tab: {
    name: 'Tasks',
    title: t('tasks.title'),
    icon: 'checkbox-outline',
    activeIcon: 'checkbox',
    screen: part('BoardScreen'),
  },
  quickAction: {
    label: t('tasks.new'),
    icon: 'checkbox',
    open: (navigation, { send }) => openNewTask(navigation, send, { dueToday: true }),
  },
  homeSection: DueTasks,
};
