import { type Day, WEEKDAYS, type Weekday, addDays } from '../../src/frontend/domain/calendar/day';
import { type Month, monthOf } from '../../src/frontend/domain/calendar/month';
import { clockTime } from '../../src/frontend/domain/calendar/wallClock';
import {
  type Habit,
  type HabitIcon,
  isScheduledOn,
  pausedFrom,
} from '../../src/frontend/domain/habits/habit';
import { bitOf } from '../../src/frontend/domain/habits/logs';
import { XP_FOR, type XpEvent } from '../../src/frontend/domain/xp/ledger';
import { type Chapter, type Story, withXpEvents } from './story';

type HabitIdea = [name: string, icon: HabitIcon, weekdays?: readonly Weekday[]];

// prettier-ignore
const IDEAS: readonly HabitIdea[] = [
  ['Read 20 pages', 'book'], ['Cold shower', 'snow'], ['Evening walk', 'walk'], ['Deep work', 'bulb', [1, 2, 3, 4, 5]],
  ['Lift weights', 'barbell', [1, 3, 6]], ['Practise Spanish', 'language', [2, 4]], ['Review spending', 'wallet', [7]],
  ['Call the family', 'people', [7]], ['Drink two litres', 'water'], ['Lights out by eleven', 'moon'],
  ['Morning daylight', 'sunny'], ['Meditate', 'leaf'], ['Eat some fruit', 'nutrition'], ['Cycle to work', 'bicycle'],
  ['Stretch', 'heart'], ['Write the journal', 'pencil'], ['Play the guitar', 'musical-notes'],
  ['Tidy for ten minutes', 'home'], ['No sugar', 'ban'], ['Walk the dog', 'paw'],
];

const habitFrom = ([name, icon, weekdays = WEEKDAYS]: HabitIdea, from: Day, story: Story): Habit => ({
  id: story.id(),
  name,
  icon,
  schedules: [{ from, weekdays, paused: false }],
  reminderTime: null,
  message: '',
  createdAt: story.instant(from, '06:00'),
});

const REMINDERS: Readonly<Record<string, Partial<Habit>>> = {
  'Read 20 pages': { reminderTime: '21:30', message: 'Twenty pages a night is two books a month.' },
  'Evening walk': { reminderTime: '19:00' },
  'Deep work': { reminderTime: '08:45', message: 'The hard thing first, before the inbox.' },
};

const tickEvent = (sourceId: string, date: Day, story: Story): XpEvent => {
  const createdAt = story.instant(date, clockTime(story.between(6, 21), story.between(0, 59)));
  return { sourceType: 'habit', sourceId, xp: XP_FOR.habit, date, createdAt };
};

export const livedHabits: Chapter = (records, story) => {
  const { today, pastDays } = story;
  const ideas =
    story.size === 'heavy' ? IDEAS.map(([name, icon]): HabitIdea => [name, icon]) : IDEAS.slice(0, 8);
  const habits = ideas.map((idea, index): Habit => {
    const habit = { ...habitFrom(idea, pastDays[0] ?? today, story), ...REMINDERS[idea[0]] };
    if (story.size === 'heavy') return { ...habit, reminderTime: habit.reminderTime ?? clockTime(20, index) };
    return habit.name === 'Practise Spanish' ? pausedFrom(habit, addDays(today, -18)) : habit;
  });
  const byMonth: Record<Month, Record<string, number>> = {};
  const events = habits.flatMap((habit, index) => {
    const keptSince = pastDays.at(-story.between(4, 14)) ?? today;
    const days = pastDays.filter(
      (day) => isScheduledOn(habit, day) && (day >= keptSince || story.chance(0.84)),
    );
    if (index < 2) days.push(today);
    for (const day of days) {
      const ticks = (byMonth[monthOf(day)] ??= {});
      ticks[habit.id] = (ticks[habit.id] ?? 0) | bitOf(day);
    }
    return days.map((day) => tickEvent(habit.id, day, story));
  });
  return withXpEvents({ ...records, habits, habitLogs: { byMonth } }, events);
};

export const oneDailyHabit: Chapter = (records, story) => ({
  ...records,
  habits: [habitFrom(['Read', 'book'], story.today, story)],
});

/** Nine ticks of a habit that has since been deleted. */
export const ninetyXp: Chapter = (records, story) => {
  const habitId = story.id();
  return withXpEvents(
    records,
    story.pastDays.slice(-30, -21).map((day) => tickEvent(habitId, day, story)),
  );
};
