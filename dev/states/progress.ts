import { markHighestLevel } from '../../src/frontend/application/handlers/profile';
import {
  dueAchievement,
  openChallenge,
  settleChallenges,
  withUnlocked,
} from '../../src/frontend/application/handlers/progress';
import { levelOf } from '../../src/frontend/application/selectors/rewards';
import type { State } from '../../src/frontend/application/state';
import { type Day, weekdayOf } from '../../src/frontend/domain/calendar/day';
import { monthOf } from '../../src/frontend/domain/calendar/month';
import type { ByMonth } from '../../src/frontend/domain/common/byMonth';
import type { Achievement } from '../../src/frontend/domain/progress/catalogue';
import { pastChallenges } from '../../src/frontend/domain/progress/challenge';
import { XP_FOR, type XpEvent, tallyOn } from '../../src/frontend/domain/xp/ledger';
import { type Chapter, type Story, withXpEvents } from './story';

/** Plays the app's own weekly steps on the first day and on each Monday since. */
function withChallenges(state: State, story: Story): State {
  const played = [...story.pastDays, story.today]
    .filter((day, index) => index === 0 || weekdayOf(day) === 1)
    .reduce(
      (current, today) =>
        openChallenge(settleChallenges({ ...current, today }, { now: story.instant(today, '06:00') })),
      state,
    );
  return { ...played, today: story.today };
}

function tableUpTo({ byMonth }: ByMonth<unknown>, day: Day): ByMonth<unknown> {
  const shards = Object.entries(byMonth)
    .filter(([month]) => month <= monthOf(day))
    .map(([month, shard]) => [
      month,
      month === monthOf(day) && Array.isArray(shard)
        ? shard.filter(({ date = day }: { date?: Day }) => date <= day)
        : shard,
    ]);
  return { byMonth: Object.fromEntries(shards) };
}

/** The state with whatever is dated after the day left out. */
function rewoundTo(state: State, today: Day): State {
  const tables = Object.entries(state)
    .filter(([, value]) => value?.byMonth)
    .map(([name, table]) => [name, tableUpTo(table, today)]);
  return { ...state, ...Object.fromEntries(tables), today, challenges: pastChallenges({ ...state, today }) };
}

function dayReached(state: State, { measure, target }: Achievement, { pastDays, today }: Story): Day {
  let [low, high] = [0, pastDays.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (measure(rewoundTo(state, pastDays[middle] ?? today)) >= target) high = middle;
    else low = middle + 1;
  }
  return pastDays[low] ?? today;
}

function withAchievements(state: State, story: Story): State {
  const due = dueAchievement(state);
  if (!due)
    return { ...state, achievements: [...state.achievements].sort((a, b) => a.unlockedAt - b.unlockedAt) };
  const day = dayReached(state, due, story);
  const unlocked = withUnlocked({ ...state, today: day }, due, { now: story.instant(day, '22:00') });
  return withAchievements({ ...unlocked, today: story.today }, story);
}

const XP_TO_NEXT_LEVEL = 30;

/** Adds the early ticks of a habit since deleted, until one high task would reach the next level. */
function nearNextLevel(state: State, story: Story): State {
  const { into, needed } = levelOf(state);
  const count = Math.floor((needed - into - XP_TO_NEXT_LEVEL) / XP_FOR.habit);
  if (count <= 0) return state;
  const sourceId = story.id();
  const ticks = story.pastDays
    .filter((day) => tallyOn(state.xpEvents, day).ticks > 0)
    .slice(0, count)
    .map((date): XpEvent => {
      return {
        sourceType: 'habit',
        sourceId,
        xp: XP_FOR.habit,
        date,
        createdAt: story.instant(date, '07:30'),
      };
    });
  return nearNextLevel(withAchievements({ ...state, ...withXpEvents(state, ticks) }, story), story);
}

/** Pays all that the other chapters earned, so that opening the state earns nothing more. */
export const livedProgress: Chapter = (records, story) => {
  const paid = withAchievements(
    withChallenges({ ...records, today: story.today, time: '00:00' }, story),
    story,
  );
  const { today, time, ...lived } = markHighestLevel(
    story.size === 'sample' ? nearNextLevel(paid, story) : paid,
  );
  return lived;
};
