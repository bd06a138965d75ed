import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { Records } from '../../src/frontend/application/state';
import { type Day, addDays, daysFrom } from '../../src/frontend/domain/calendar/day';
import type { ClockTime } from '../../src/frontend/domain/calendar/wallClock';
import { allRows, groupByMonth } from '../../src/frontend/domain/common/byMonth';
import type { XpEvent } from '../../src/frontend/domain/xp/ledger';
import type { Clock } from '../../src/frontend/services/types/system';

export type StorySize = 'sample' | 'heavy';

/** What the builders of a start state share: today, the days lived so far, and seeded chance. */
export interface Story {
  size: StorySize;
  now: number;
  today: Day;
  /** Oldest first, ending yesterday. */
  pastDays: readonly Day[];
  instant(day: Day, time: ClockTime): number;
  id(): string;
  between(min: number, max: number): number;
  chance(share: number): boolean;
  pick<Value>(values: readonly Value[]): Value;
}

/** One area's part of a start state. */
export type Chapter = (records: Records, story: Story) => Records;

const DAYS_LIVED: Record<StorySize, number> = { sample: 365, heavy: 3652 };

export function createStory(size: StorySize, clock: Clock, seed: number): Story {
  const generator = mersenne(seed);
  const between = (min: number, max: number): number => uniformInt(generator, min, max);
  const now = clock.now();
  const today = clock.wallClockAt(now).day;
  return {
    size,
    now,
    today,
    pastDays: daysFrom(addDays(today, -DAYS_LIVED[size]), DAYS_LIVED[size]),
    instant: (day, time) => Math.min(now, clock.instantOf({ day, time })),
    id: () => between(36 ** 9, 36 ** 10 - 1).toString(36),
    between,
    chance: (share) => between(1, 1000) <= share * 1000,
    pick: (values) => values[between(0, values.length - 1)] as (typeof values)[number],
  };
}

export function withXpEvents(records: Records, events: readonly XpEvent[]): Records {
  const inOrder = [...allRows(records.xpEvents), ...events].sort((a, b) => a.createdAt - b.createdAt);
  return { ...records, xpEvents: groupByMonth(inOrder, ({ date }) => date) };
}
