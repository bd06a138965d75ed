import type { Day } from '../calendar/day';
import type { MonthlyRows } from '../common/byMonth';
import type { FocusSession } from '../focus/timer';
import type { Habit } from '../habits/habit';
import type { HabitLogs } from '../habits/logs';
import type { Profile } from '../profile/profile';
import type { Ledger } from '../xp/ledger';
import type { ProgressRecords } from './records';

/** What challenges and the core achievements are worked out from. */
export interface ProgressFacts extends Pick<ProgressRecords, 'challenges' | 'achievements'> {
  today: Day;
  profile: Profile;
  xpEvents: Ledger;
  habits: readonly Habit[];
  habitLogs: HabitLogs;
  focusSessions: MonthlyRows<FocusSession>;
}

export const PROGRESS_FACT_KEYS = Object.keys({
  challenges: true,
  achievements: true,
  today: true,
  profile: true,
  xpEvents: true,
  habits: true,
  habitLogs: true,
  focusSessions: true,
} satisfies Record<keyof ProgressFacts, true>) as (keyof ProgressFacts)[];
