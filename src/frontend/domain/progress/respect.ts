import { sumOf } from '../common/lists';
import { XP_FOR } from '../xp/ledger';
import type { ProgressRecords } from './records';

export const ACHIEVEMENT_REWARD = { xp: XP_FOR.achievement, respect: 5 } as const;

export const respectFromAchievements = ({ achievements }: ProgressRecords): number =>
  achievements.length * ACHIEVEMENT_REWARD.respect;

export const respectFromReactions = ({ reactionRespect }: ProgressRecords): number =>
  sumOf(Object.values(reactionRespect), (total) => total);

/** Both parts only ever grow, so Respect never falls. */
export const respectOf = (records: ProgressRecords): number =>
  respectFromAchievements(records) + respectFromReactions(records);
