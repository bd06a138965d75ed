import { common, commonRefusals } from './common';
import { focus } from './focus';
import { habitRefusals, habits } from './habits';
import { home } from './home';
import { onboarding } from './onboarding';
import { progress } from './progress';
import { taskRefusals, tasks } from './tasks';

export const english = {
  common,
  onboarding,
  home,
  tasks,
  habits,
  focus,
  progress,
  refusals: { ...commonRefusals, ...taskRefusals, ...habitRefusals },
} as const;
