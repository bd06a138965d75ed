import { focusArea } from '../screens/focus/area';
import { habitsArea } from '../screens/habits/area';
import { homeArea } from '../screens/home/area';
import { tasksArea } from '../screens/tasks/area';
import type { Area } from './area';

/** In the order of the tabs and of the header's buttons. */
export const AREAS: readonly Area[] = [homeArea, habitsArea, tasksArea, focusArea];
