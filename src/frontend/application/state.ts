import { type BackupRecords, NO_BACKUP_RECORDS } from '../domain/backup/records';
import { type BodyRecords, NO_BODY_RECORDS } from '../domain/body/records';
import type { Day } from '../domain/calendar/day';
import type { ClockTime, WallClock } from '../domain/calendar/wallClock';
import { type MonthlyRows, NO_MONTHS } from '../domain/common/byMonth';
import { memoLatest } from '../domain/common/memo';
import { type CommunityRecords, NO_COMMUNITY_RECORDS } from '../domain/community/records';
import { type FinanceRecords, NO_FINANCE_RECORDS } from '../domain/finance/records';
import {
  DEFAULT_FOCUS_SETTINGS,
  type FocusSession,
  type FocusSettings,
  type FocusTimer,
  IDLE_TIMER,
} from '../domain/focus/timer';
import type { Habit } from '../domain/habits/habit';
import type { HabitLogs } from '../domain/habits/logs';
import { BLANK_PROFILE, type Profile } from '../domain/profile/profile';
import { NO_PROGRESS_RECORDS, type ProgressRecords } from '../domain/progress/records';
import type { Task, Tasks } from '../domain/tasks/task';
import type { Ledger } from '../domain/xp/ledger';

/** Everything that is stored. Each key is one document, or one a month where it is a `ByMonth`. */
export interface Records
  extends ProgressRecords, FinanceRecords, BodyRecords, CommunityRecords, BackupRecords {
  profile: Profile;
  xpEvents: Ledger;
  tasks: Tasks;
  /** A new card that has no title yet. */
  taskDraft: Task | null;
  habits: readonly Habit[];
  habitLogs: HabitLogs;
  focusSettings: FocusSettings;
  focusTimer: FocusTimer;
  focusSessions: MonthlyRows<FocusSession>;
}

export const NO_RECORDS: Records = {
  profile: BLANK_PROFILE,
  xpEvents: NO_MONTHS,
  tasks: NO_MONTHS,
  taskDraft: null,
  habits: [],
  habitLogs: NO_MONTHS,
  focusSettings: DEFAULT_FOCUS_SETTINGS,
  focusTimer: IDLE_TIMER,
  focusSessions: NO_MONTHS,
  ...NO_PROGRESS_RECORDS,
  ...NO_FINANCE_RECORDS,
  ...NO_BODY_RECORDS,
  ...NO_COMMUNITY_RECORDS,
  ...NO_BACKUP_RECORDS,
};

/** The records, and the wall clock as of the latest action. */
export interface State extends Records {
  today: Day;
  time: ClockTime;
}

const wallClockAt = memoLatest((day: Day, time: ClockTime): WallClock => ({ day, time }));

export const wallClockOf = ({ today, time }: State): WallClock => wallClockAt(today, time);

/** What comes in with every action, so that handlers need no clock and no randomness. */
export interface Stamp {
  now: number;
  today: Day;
  time: ClockTime;
  /** A fresh id for whatever the action creates. */
  id: string;
}
