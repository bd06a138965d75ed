import { type Day, type Weekday, dayOfMonth, weekdayOf } from '../calendar/day';
import { type Month, addMonths, daysInMonth, firstDayOf, monthOf } from '../calendar/month';
import { memoByIdentity, memoByValue, memoLatest } from '../common/memo';
import { type Habit, startOf } from './habit';
import { type DayBits, type HabitLogs, bitOf, ticksIn } from './logs';

interface Standing {
  streak: number;
  best: number;
  /** From 0 to 1, unrounded. */
  strength: number;
}

const NO_STANDING: Standing = { streak: 0, best: 0, strength: 0 };

interface MonthShape {
  length: number;
  firstWeekday: Weekday;
  next: Month;
}

const shapeOf = memoByValue((month: Month): MonthShape => ({
  length: daysInMonth(month),
  firstWeekday: weekdayOf(firstDayOf(month)),
  next: addMonths(month, 1),
}));

const firstDays = (count: number): DayBits => 2 ** count - 1;
// The 1st, 8th, 15th, 22nd and 29th.
const EVERY_SEVENTH_DAY = 0x10204081;

function scheduledIn({ schedules }: Habit, month: Month): DayBits {
  const { length, firstWeekday } = shapeOf(month);
  let scheduled = 0;
  for (const { from, weekdays, paused } of schedules) {
    if (monthOf(from) > month) break;
    const earlier = monthOf(from) === month ? firstDays(dayOfMonth(from) - 1) : 0;
    let days = 0;
    if (!paused)
      for (const weekday of weekdays) days |= EVERY_SEVENTH_DAY << ((weekday - firstWeekday + 7) % 7);
    scheduled = (scheduled & earlier) | (days & ~earlier);
  }
  return scheduled & firstDays(length);
}

/** Each counted day keeps 90% of the strength, and a tick adds 10 points. */
function advance({ streak, best, strength }: Standing, counted: DayBits, ticks: DayBits): Standing {
  for (let left = counted; left !== 0; left &= left - 1) {
    const done = (ticks & left & -left) !== 0;
    streak = done ? streak + 1 : 0;
    if (streak > best) best = streak;
    strength = strength * 0.9 + (done ? 0.1 : 0);
  }
  return { streak, best, strength };
}

/** Kept until a month before `end` changes, so that a tick of today goes over no earlier month. */
const knownBefore = memoByValue((end: Month) => {
  const sharedBy = memoLatest<unknown[], WeakMap<Habit, Standing>>(() => new WeakMap());
  return memoLatest(({ byMonth }: HabitLogs) => {
    const earlier = Object.entries(byMonth).filter(([month]) => month < end);
    return sharedBy(...earlier.flat());
  });
});

function standingBefore(habit: Habit, logs: HabitLogs, end: Month): Standing {
  const known = knownBefore(end)(logs);
  let standing = known.get(habit);
  if (standing) return standing;
  standing = NO_STANDING;
  for (let month = monthOf(startOf(habit)); month < end; month = shapeOf(month).next)
    standing = advance(standing, scheduledIn(habit, month), ticksIn(logs, habit.id, month));
  known.set(habit, standing);
  return standing;
}

/** Streak and strength as of `day`. Today counts only once it is ticked, since it can still be done. */
export function standingOn(habit: Habit, logs: HabitLogs, day: Day, today: Day = day): Standing {
  const month = monthOf(day);
  const ticks = ticksIn(logs, habit.id, month);
  const stillOpen = day === today && (ticks & bitOf(day)) === 0;
  const counted = scheduledIn(habit, month) & firstDays(dayOfMonth(day) - Number(stillOpen));
  return advance(standingBefore(habit, logs, month), counted, ticks);
}

const latestStandingOf = memoByIdentity((habit: Habit) =>
  memoLatest((logs: HabitLogs, today: Day) => standingOn(habit, logs, today)),
);

/** Every row and locked achievement asks after each action, and gets the same object until a tick. */
export const standingToday = (habit: Habit, logs: HabitLogs, today: Day): Standing =>
  latestStandingOf(habit)(logs, today);
