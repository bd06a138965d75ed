import { z } from 'zod';
import { weekdayOf } from '../../calendar/day';
import { findCurrency } from '../../money/currencies';
import { DAILY_GOAL_RANGE, FOCUS_AREAS, type Profile, UNIT_SYSTEMS } from '../../profile/profile';
import { CHALLENGE_TYPES, type Challenge, type UnlockedAchievement } from '../../progress/records';
import { XP_SOURCES, type XpEvent } from '../../xp/ledger';
import { dateOf, listed, monthly, single } from '../entity';
import { areDistinct, day, id, instant, isOldestFirst, schemaOf, wholeFrom, wholeIn } from './fields';

const profile = schemaOf<Profile>()(
  z.object({
    id,
    // A backup can only be made after onboarding.
    createdAt: instant.nullable().refine(Boolean),
    currency: z.string().refine(findCurrency),
    units: z.enum(UNIT_SYSTEMS),
    focusAreas: z.array(z.enum(FOCUS_AREAS)).refine(areDistinct),
    dailyGoals: z.array(z.object({ from: day, xp: wholeIn(DAILY_GOAL_RANGE) })).refine(isOldestFirst),
    highestLevel: wholeFrom(1),
    reminders: z.object({ habits: z.boolean(), tasks: z.boolean() }),
  }),
);

const xpEvent = schemaOf<XpEvent>()(
  z.object({ sourceType: z.enum(XP_SOURCES), sourceId: id, xp: z.int32(), date: day, createdAt: instant }),
);

const challenge = schemaOf<Challenge>()(
  z.object({
    weekStart: day.refine((start) => weekdayOf(start) === 1),
    type: z.enum(CHALLENGE_TYPES),
    target: wholeFrom(1),
    result: wholeFrom(0).nullable(),
  }),
);

const achievement = schemaOf<UnlockedAchievement>()(z.object({ code: id, unlockedAt: instant }));

export const PROGRESS_ENTITIES = {
  profile: single('Profile', profile),
  xpEvents: monthly(listed('XpEvent', xpEvent), dateOf),
  challenges: listed('Challenge', challenge, ({ weekStart }) => weekStart),
  achievements: listed('Achievement', achievement, ({ code }) => code),
  reactionRespect: single('ReactionRespect', z.record(id, wholeFrom(0))),
};
