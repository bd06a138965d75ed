import type { Day } from '../calendar/day';
import { type Refusal, isRefusal } from '../common/refusal';
import { type NumberMarks, type NumberRefusal, checkRange, parseScaled } from '../text/typedNumber';

export const FOCUS_AREAS = ['habits', 'tasks', 'body', 'finance'] as const;
export type FocusArea = (typeof FOCUS_AREAS)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const DEFAULT_DAILY_GOAL = 100;
export const DAILY_GOAL_RANGE = { min: 10, max: 10_000 };

export interface DailyGoal {
  from: Day;
  xp: number;
}

export interface Profile {
  id: string;
  /** `null` until onboarding is finished. */
  createdAt: number | null;
  currency: string;
  units: Units;
  /** In the order they were picked. */
  focusAreas: readonly FocusArea[];
  /** Oldest first. Past days keep the goal they had. */
  dailyGoals: readonly DailyGoal[];
  /** The highest level celebrated so far. */
  highestLevel: number;
  reminders: { habits: boolean; tasks: boolean };
}

export const BLANK_PROFILE: Profile = {
  id: '',
  createdAt: null,
  currency: 'USD',
  units: 'metric',
  focusAreas: ['habits', 'tasks'],
  dailyGoals: [],
  highestLevel: 1,
  reminders: { habits: true, tasks: true },
};

export const goalOn = (goals: readonly DailyGoal[], day: Day): number =>
  (goals.findLast(({ from }) => from <= day) ?? goals[0])?.xp ?? DEFAULT_DAILY_GOAL;

export const withGoalFrom = (goals: readonly DailyGoal[], from: Day, xp: number): DailyGoal[] => [
  ...goals.filter((goal) => goal.from < from),
  { from, xp },
];

export function readDailyGoal(
  text: string,
  marks: NumberMarks,
): number | NumberRefusal | Refusal<'outOfRange'> {
  const xp = parseScaled(text, 0, marks);
  return isRefusal(xp)
    ? { ...xp, field: 'dailyGoal' }
    : (checkRange(xp, DAILY_GOAL_RANGE, 'dailyGoal') ?? xp);
}

/** Chosen areas come first. Habits and tasks are on Home whether chosen or not. */
export const homeOrder = (chosen: readonly FocusArea[]): FocusArea[] => [
  ...new Set<FocusArea>([...chosen, 'habits', 'tasks']),
];
