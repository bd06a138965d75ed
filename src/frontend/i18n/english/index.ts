import { coreAchievements } from './achievements';
import { body, bodyAchievements, bodyRefusals } from './body';
import { common, commonRefusals } from './common';
import { community, communityRefusals } from './community';
import { finance, financeAchievements, financeRefusals } from './finance';
import { focus } from './focus';
import { habitRefusals, habits } from './habits';
import { home } from './home';
import { onboarding } from './onboarding';
import { progress } from './progress';
import { settings, settingsRefusals } from './settings';
import { taskRefusals, tasks } from './tasks';

export const english = {
  common,
  onboarding,
  home,
  tasks,
  habits,
  focus,
  progress,
  finance,
  body,
  community,
  settings,
  achievements: { ...coreAchievements, ...bodyAchievements, ...financeAchievements },
  refusals: {
    ...commonRefusals,
    ...taskRefusals,
    ...habitRefusals,
    ...financeRefusals,
    ...bodyRefusals,
    ...communityRefusals,
    ...settingsRefusals,
  },
} as const;
