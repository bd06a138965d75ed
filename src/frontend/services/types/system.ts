import type { Weekday } from '../../domain/calendar/day';
import type { WallClock } from '../../domain/calendar/wallClock';
import type { Units } from '../../domain/profile/profile';
import type { NumberMarks } from '../../domain/text/typedNumber';

/** The only source of the time, and of the time zone the phone is in now. */
export interface Clock {
  now(): number;
  wallClockAt(instant: number): WallClock;
  instantOf(when: WallClock): number;
}

export interface Lifecycle {
  onChange(listener: (inFront: boolean) => void): () => void;
}

/** The phone's regional settings. */
export interface Region {
  locale: string;
  currency: string | null;
  units: Units;
  firstWeekday: Weekday;
  /** `null` leaves it to the locale. */
  uses24Hours: boolean | null;
  marks: NumberMarks;
}

export type Haptic = 'tick' | 'lift' | 'success';

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Tells the platform that a drag owns the finger until the returned function is called. */
  claimTouch(): () => void;
}

export interface SystemPages {
  openNotifications(): Promise<void>;
  /** Absent where alerts are on time without it. */
  openExactAlarms?: () => Promise<void>;
}

export interface About {
  version: string;
  /** The operator's e-mail or web address. */
  contact: string | null;
}
