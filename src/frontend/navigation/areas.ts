import { bodyArea } from '../screens/body/area';
import { communityArea } from '../screens/community/area';
import { financeArea } from '../screens/finance/area';
import { focusArea } from '../screens/focus/area';
import { habitsArea } from '../screens/habits/area';
import { homeArea } from '../screens/home/area';
import { progressArea } from '../screens/progress/area';
import { settingsArea } from '../screens/settings/area';
import { tasksArea } from '../screens/tasks/area';
import type { Area } from './area';

/** In the order of the tabs and of the header's buttons. */
export const AREAS: readonly Area[] = [
  homeArea,
  habitsArea,
  tasksArea,
  bodyArea,
  financeArea,
  communityArea,
  focusArea,
  progressArea,
  settingsArea,
];
