import type { Day } from '../../domain/calendar/day';
import type { FocusSession } from '../../domain/focus/timer';
import { XP_FOR } from '../../domain/xp/ledger';
import { t } from '../../i18n';
import type { Formats } from '../../i18n/formats';

export const sessionStart = ({ date, time }: FocusSession, today: Day, formats: Formats): string =>
  `${formats.nearDay(date, today)}, ${formats.time(time)}`;

export function sessionLength({ actualSec, completed }: FocusSession, formats: Formats): string {
  const time = formats.timeSpent(actualSec);
  return completed ? time : t('tasks.focus.stopped', { time });
}

export const sessionsEarned = (count: number, formats: Formats): string =>
  t('tasks.focus.sessions', { count, xp: formats.signed(count * XP_FOR.focus) });
