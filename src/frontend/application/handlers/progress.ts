import { NO_BODY_RECORDS } from '../../domain/body/records';
import { addDays, weekOf } from '../../domain/calendar/day';
import { sundayOf } from '../../domain/calendar/spans';
import { insertAt } from '../../domain/common/lists';
import { NO_FINANCE_RECORDS } from '../../domain/finance/records';
import { ACHIEVEMENTS, type Achievement } from '../../domain/progress/catalogue';
import { challengeOn, countInWeek, isWon, pastChallenges } from '../../domain/progress/challenge';
import { planChallenge } from '../../domain/progress/challengePlan';
import { PROGRESS_FACT_KEYS } from '../../domain/progress/facts';
import type { Challenge } from '../../domain/progress/records';
import { XP_FOR, recordXp } from '../../domain/xp/ledger';
import type { Stamp, State } from '../state';

type Moment = Pick<Stamp, 'now'>;

/** Every part of the state that a reward can depend on. */
export const REWARD_INPUTS = [
  ...PROGRESS_FACT_KEYS,
  ...Object.keys({ ...NO_BODY_RECORDS, ...NO_FINANCE_RECORDS }),
] as readonly (keyof State)[];

function closeWeek(state: State, challenge: Challenge, { now }: Moment): State {
  const closed = { ...challenge, result: countInWeek(state, challenge) };
  if (closed.result === challenge.result) return state;
  const challenges = state.challenges.map((each) => (each === challenge ? closed : each));
  if (!isWon(closed)) return { ...state, challenges };
  const xpEvents = recordXp(state.xpEvents, {
    sourceType: 'challenge',
    sourceId: closed.weekStart,
    xp: XP_FOR.challenge,
    date: sundayOf(closed.weekStart),
    createdAt: now,
  });
  return { ...state, challenges, xpEvents };
}

/** A win is final. A miss is counted again for one more week, since its days can still be filled in. */
export function settleChallenges(state: State, moment: Moment): State {
  const thisWeek = weekOf(state.today);
  const lastWeek = weekOf(addDays(thisWeek, -1));
  return state.challenges
    .filter((challenge) =>
      challenge.result === null
        ? challenge.weekStart < thisWeek
        : !isWon(challenge) && challenge.weekStart >= lastWeek,
    )
    .reduce((current, challenge) => closeWeek(current, challenge, moment), state);
}

export function openChallenge(state: State): State {
  if (state.profile.createdAt === null || challengeOn(state.challenges, state.today)) return state;
  // A clock that was once set ahead leaves later weeks in the list.
  const place = pastChallenges(state).length;
  return { ...state, challenges: insertAt(state.challenges, place, planChallenge(state)) };
}

export function dueAchievement(state: State): Achievement | undefined {
  const unlocked = new Set(state.achievements.map(({ code }) => code));
  return ACHIEVEMENTS.find(({ code, target, measure }) => !unlocked.has(code) && measure(state) >= target);
}

export const withUnlocked = (state: State, { code }: Achievement, { now }: Moment): State => ({
  ...state,
  achievements: [...state.achievements, { code, unlockedAt: now }],
  xpEvents: recordXp(state.xpEvents, {
    sourceType: 'achievement',
    sourceId: code,
    xp: XP_FOR.achievement,
    date: state.today,
    createdAt: now,
  }),
});

/** One achievement's XP can bring the next within reach. */
export function unlockAchievements(state: State, moment: Moment): State {
  const due = dueAchievement(state);
  return due ? unlockAchievements(withUnlocked(state, due, moment), moment) : state;
}
