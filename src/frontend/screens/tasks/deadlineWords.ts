import type { WallClock } from '../../domain/calendar/wallClock';
import { distanceTo, isOverdue } from '../../domain/tasks/deadline';
import type { Deadline, Task } from '../../domain/tasks/task';
import { t } from '../../i18n';
import type { Formats } from '../../i18n/formats';

/** "in 6 hours", "tomorrow" or "Overdue · 2 days". */
export function distanceWords(deadline: Deadline, now: WallClock): string {
  const { passed, unit, count } = distanceTo(deadline, now);
  const distance = t(`tasks.deadline.${unit}`, { count });
  const isOneDay = unit === 'day' && count === 1;
  if (passed) {
    const since = isOneDay
      ? t('tasks.deadline.yesterday')
      : count === 0
        ? t('tasks.deadline.justNow')
        : distance;
    return t('tasks.deadline.overdue', { distance: since });
  }
  if (count === 0) return t('tasks.deadline.today');
  return isOneDay ? t('tasks.deadline.tomorrow') : t('tasks.deadline.ahead', { distance });
}

/** A deadline as lists show it: its day and time, or how late it is. Empty without one. */
export function dueWords(task: Task, now: WallClock, formats: Formats): { due: string; isLate: boolean } {
  const { deadline } = task;
  if (!deadline) return { due: '', isLate: false };
  if (isOverdue(task, now)) return { due: distanceWords(deadline, now), isLate: true };
  const day = formats.nearDay(deadline.day, now.day);
  return { due: deadline.time ? `${day}, ${formats.time(deadline.time)}` : day, isLate: false };
}
