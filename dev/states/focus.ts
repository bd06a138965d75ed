import { type Day, addDays } from '../../src/frontend/domain/calendar/day';
import { type ClockTime, clockTime } from '../../src/frontend/domain/calendar/wallClock';
import { allRows, groupByMonth } from '../../src/frontend/domain/common/byMonth';
import type { FocusSession } from '../../src/frontend/domain/focus/timer';
import { XP_FOR, type XpEvent } from '../../src/frontend/domain/xp/ledger';
import { type Chapter, withXpEvents } from './story';

const COUNTS = { sample: 600, heavy: 15_000 };
const PLANNED_MIN = 25;

export const livedFocus: Chapter = (records, story) => {
  const tasks = allRows(records.tasks);
  const finishedOn = new Map(tasks.map(({ id, award }) => [award?.date, id]));
  const inHand = tasks.find(({ position }) => position === 0)?.id;

  const session = (date: Day, time: ClockTime, minutes: number, taskId?: string): FocusSession => ({
    id: story.id(),
    taskId: taskId ?? null,
    plannedSec: PLANNED_MIN * 60,
    actualSec: minutes * 60,
    completed: minutes === PLANNED_MIN,
    startedAt: story.instant(date, time),
    date,
    time,
  });

  const recent = [
    session(addDays(story.today, -1), '20:10', 10, inHand),
    session(story.today, '09:00', PLANNED_MIN, inHand),
    session(story.today, '09:30', PLANNED_MIN, inHand),
  ];
  const earlier = Array.from({ length: COUNTS[story.size] - recent.length }, () => {
    const day = story.pick(story.pastDays);
    const minutes = story.chance(0.88) ? PLANNED_MIN : story.between(3, 20);
    return session(day, clockTime(story.between(7, 16), story.pick([0, 30])), minutes, finishedOn.get(day));
  });

  const sessions = [...earlier, ...recent].sort((a, b) => a.startedAt - b.startedAt);
  const events = sessions
    .filter(({ completed }) => completed)
    .map(({ id, date, startedAt, actualSec }): XpEvent => {
      const createdAt = Math.min(story.now, startedAt + actualSec * 1000);
      return { sourceType: 'focus', sourceId: id, xp: XP_FOR.focus, date, createdAt };
    });
  return withXpEvents({ ...records, focusSessions: groupByMonth(sessions, ({ date }) => date) }, events);
};

/** Shorter than the settings form allows, so that a whole phase can be watched. */
export const oneMinuteWork: Chapter = (records) => ({
  ...records,
  focusSettings: { ...records.focusSettings, workMin: 1 },
});
