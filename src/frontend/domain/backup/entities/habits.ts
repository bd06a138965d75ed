import { z } from 'zod';
import { type Day, WEEKDAYS, daysFrom } from '../../calendar/day';
import { type Month, daysInMonth, firstDayOf, monthOf } from '../../calendar/month';
import { monthsOf } from '../../common/byMonth';
import { HABIT_ICONS, HABIT_LIMITS, type Habit } from '../../habits/habit';
import { type DayBits, type HabitLogs, bitOf } from '../../habits/logs';
import { type Entity, idOf, listed } from '../entity';
import { areDistinct, day, id, instant, isOldestFirst, nameUpTo, schemaOf, textUpTo, time } from './fields';

const schedule = z.object({
  from: day,
  weekdays: z.array(z.literal(WEEKDAYS)).min(1).refine(areDistinct),
  paused: z.boolean(),
});

const habit = schemaOf<Habit>()(
  z.object({
    id,
    name: nameUpTo(HABIT_LIMITS.name),
    icon: z.enum(HABIT_ICONS),
    schedules: z.tuple([schedule], schedule).refine(isOldestFirst),
    reminderTime: time.nullable(),
    message: textUpTo(HABIT_LIMITS.message),
    createdAt: instant,
  }),
);

interface HabitLog {
  habitId: string;
  date: Day;
  done: boolean;
}

const logRows = listed<HabitLog>(
  'HabitLog',
  z.object({ habitId: id, date: day, done: z.boolean() }),
  ({ habitId, date }) => date + habitId,
);

function logsIn(logs: HabitLogs, month: Month): HabitLog[] {
  const ticks = Object.entries(logs.byMonth[month] ?? {});
  return daysFrom(firstDayOf(month), daysInMonth(month)).flatMap((date) =>
    ticks.filter(([, days]) => days & bitOf(date)).map(([habitId]) => ({ habitId, date, done: true })),
  );
}

/** The app keeps a month of ticks as bits. The file spells each one out. */
const habitLogs: Entity<HabitLogs> = {
  name: logRows.name,
  toFile: (logs) => monthsOf(logs).flatMap((month) => logsIn(logs, month)),
  fromFile(raw) {
    const byMonth: Record<Month, Record<string, DayBits>> = {};
    for (const { habitId, date } of logRows.fromFile(raw).filter(({ done }) => done)) {
      const ticks = (byMonth[monthOf(date)] ??= {});
      ticks[habitId] = (ticks[habitId] ?? 0) | bitOf(date);
    }
    return { byMonth };
  },
};

export const HABIT_ENTITIES = { habits: listed('Habit', habit, idOf), habitLogs };
