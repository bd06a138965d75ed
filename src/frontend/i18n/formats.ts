import { type Day, type Weekday, addDays, daysBetween } from '../domain/calendar/day';
import { type Month, firstDayOf } from '../domain/calendar/month';
import { type ClockTime, wallMs } from '../domain/calendar/wallClock';
import { memoByValue, memoLatest } from '../domain/common/memo';
import type { Region } from '../services/types/system';
import { t } from '.';

/** Dates, times and numbers in the phone's locale. A day shows its year when that is not today's. */
export interface Formats {
  region: Region;
  number(value: number, maxDecimals?: number): string;
  /** "+40", "−2.3" or "0". */
  signed(value: number, maxDecimals?: number): string;
  /** 0.651 is "65%". */
  percent(share: number): string;
  time(time: ClockTime): string;
  /** "17" or "5 PM". */
  hour(time: ClockTime): string;
  /** "Friday, 8 January". */
  longDay(day: Day, today: Day): string;
  /** "Fri 8 Jan", or "8 Jan 2026". */
  shortDay(day: Day, today: Day): string;
  /** "8 Jan". */
  date(day: Day, today?: Day): string;
  /** "8 January". */
  longDate(day: Day, today?: Day): string;
  /** "Today", "Tomorrow", "Yesterday", or else the short day. */
  nearDay(day: Day, today: Day): string;
  /** "January 2027". */
  month(month: Month, width?: 'short' | 'long'): string;
  monthName(month: Month, width?: 'short' | 'long'): string;
  weekday(weekday: Weekday, width: 'narrow' | 'short' | 'long'): string;
  /** "1 h 5 min". */
  timeSpent(seconds: number): string;
  /** "17:42". */
  countdown(ms: number): string;
}

const A_SUNDAY: Day = '2023-12-31';
const SHORT_DATE = { day: 'numeric', month: 'short' } as const;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Said in the tag, because Hermes on iOS does not know this calendar by the name that the option takes. */
const inGregorian = (locale: string): string => locale.replace(/-u(?=-)|(?=-x-)|$/, '-u-ca-gregory');

/** Intl is slow on phones, so a format is built on first use and remembers what it has written. */
function dateWriter(locale: string, options: Intl.DateTimeFormatOptions): (utcMs: number) => string {
  const format = memoLatest(
    () => new Intl.DateTimeFormat(inGregorian(locale), { ...options, timeZone: 'UTC' }),
  );
  return memoByValue((utcMs: number) => format().format(utcMs));
}

function dayWriter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
  inOtherYears = options,
): (day: Day, today?: Day) => string {
  const plain = dateWriter(locale, options);
  const withYear = dateWriter(locale, { ...inOtherYears, year: 'numeric' });
  return (day, today = day) => (day.slice(0, 4) === today.slice(0, 4) ? plain : withYear)(Date.parse(day));
}

function timeWriter(locale: string, options: Intl.DateTimeFormatOptions): (time: ClockTime) => string {
  const write = dateWriter(locale, options);
  // Hermes on Android writes the hour after midnight as 24, whichever cycle it is asked for.
  return (time) => write(wallMs({ day: A_SUNDAY, time })).replace(/^24/, '00');
}

export function createFormats(region: Region): Formats {
  const { locale, uses24Hours } = region;
  const hourCycle = uses24Hours === null ? undefined : uses24Hours ? 'h23' : 'h12';
  const hour = timeWriter(locale, { hour: 'numeric', hourCycle });
  const shortDay = dayWriter(locale, { weekday: 'short', ...SHORT_DATE }, SHORT_DATE);
  const monthAndYear = {
    short: dayWriter(locale, { month: 'short', year: 'numeric' }),
    long: dayWriter(locale, { month: 'long', year: 'numeric' }),
  };
  const monthNames = {
    short: dayWriter(locale, { month: 'short' }),
    long: dayWriter(locale, { month: 'long' }),
  };
  const weekdayNames = {
    narrow: dayWriter(locale, { weekday: 'narrow' }),
    short: dayWriter(locale, { weekday: 'short' }),
    long: dayWriter(locale, { weekday: 'long' }),
  };
  const numberFormats: Intl.NumberFormat[] = [];

  function withSign(value: number, maxDecimals: number, plus: string): string {
    numberFormats[maxDecimals] ??= new Intl.NumberFormat(locale, { maximumFractionDigits: maxDecimals });
    // Rounded here, since iOS would round a half to the even digit.
    const size = Math.round(Math.abs(value) * 10 ** maxDecimals) / 10 ** maxDecimals;
    return (size === 0 ? '' : value < 0 ? '−' : plus) + numberFormats[maxDecimals].format(size);
  }
  const number = (value: number, maxDecimals = 0): string => withSign(value, maxDecimals, '');

  return {
    region,
    number,
    signed: (value, maxDecimals = 0) => withSign(value, maxDecimals, '+'),
    percent: (share) => `${number(Math.round(share * 100))}%`,
    time: timeWriter(locale, { hour: 'numeric', minute: '2-digit', hourCycle }),
    // A 24-hour clock needs no word beside the number, and "17 Uhr" would not fit a picker's cell.
    hour: (time) => (hour('13:00').includes('13') ? time.slice(0, 2) : hour(time)),
    longDay: dayWriter(locale, { weekday: 'long', day: 'numeric', month: 'long' }),
    shortDay,
    date: dayWriter(locale, SHORT_DATE),
    longDate: dayWriter(locale, { day: 'numeric', month: 'long' }),
    nearDay(day, today) {
      const near = NEAR_DAYS[daysBetween(today, day) + 1];
      return near ? t(`common.${near}`) : shortDay(day, today);
    },
    month: (month, width = 'long') => monthAndYear[width](firstDayOf(month)),
    monthName: (month, width = 'long') => monthNames[width](firstDayOf(month)),
    weekday: (weekday, width) => weekdayNames[width](addDays(A_SUNDAY, weekday)),
    timeSpent(seconds) {
      if (seconds > 0 && seconds < 60) return t('common.seconds', { seconds: number(seconds) });
      const total = Math.round(seconds / 60);
      const parts = { hours: number(Math.floor(total / 60)), minutes: number(total % 60) };
      if (total < 60) return t('common.minutes', parts);
      return t(total % 60 === 0 ? 'common.hours' : 'common.hoursAndMinutes', parts);
    },
    countdown(ms) {
      const seconds = Math.ceil(ms / 1000);
      return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
    },
  };
}
