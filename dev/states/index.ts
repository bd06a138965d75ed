import { NO_RECORDS, type Records } from '../../src/frontend/application/state';
import type { Clock } from '../../src/frontend/services/types/system';
import { livedBody } from './body';
import { dueContribution, livedFinance } from './finance';
import { livedFocus, oneMinuteWork } from './focus';
import { livedHabits, ninetyXp, oneDailyHabit } from './habits';
import { livedProfile, newProfile } from './profile';
import { livedProgress } from './progress';
import { type Chapter, createStory } from './story';
import { livedTasks, oneHighTask } from './tasks';

const LIVED: readonly Chapter[] = [
  livedProfile,
  livedHabits,
  livedTasks,
  livedFocus,
  livedBody,
  livedFinance,
  livedProgress,
];

const START_STATES: Readonly<Record<string, readonly Chapter[]>> = {
  empty: [newProfile],
  sample: LIVED,
  heavy: LIVED,
  'check-2': [newProfile, oneDailyHabit],
  'check-3': [newProfile, oneHighTask],
  'check-4': [newProfile, oneDailyHabit, ninetyXp],
  'check-5': [newProfile, oneHighTask, oneMinuteWork],
  'check-8': [newProfile, dueContribution],
};

export function buildStartState(name: string, clock: Clock, seed = 1): Records {
  const chapters = START_STATES[name];
  if (!chapters)
    throw new Error(`There is no start state "${name}". Try ${Object.keys(START_STATES).join(', ')}.`);
  const story = createStory(name === 'heavy' ? 'heavy' : 'sample', clock, seed);
  return chapters.reduce((records, chapter) => chapter(records, story), NO_RECORDS);
}
