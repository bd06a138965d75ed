import { WEEKDAYS, type Weekday, weekdaysFrom } from '../../domain/calendar/day';
import { sameItems } from '../../domain/common/memo';
import { t } from '../../i18n';
import type { Formats } from '../../i18n/formats';

export const WORKING_WEEK = WEEKDAYS.slice(0, 5);

/** "Every day", "Monday to Friday" or "Tue, Thu". */
export function scheduleWords(weekdays: readonly Weekday[], formats: Formats): string {
  if (sameItems(weekdays, WEEKDAYS)) return t('habits.editor.everyDay');
  if (sameItems(weekdays, WORKING_WEEK)) return t('habits.workingWeek');
  return weekdaysFrom(formats.region.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formats.weekday(weekday, weekdays.length > 1 ? 'short' : 'long'))
    .join(', ');
}
