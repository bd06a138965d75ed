import { sumOf } from '../common/lists';
import type { ProgressRecords } from './records';

export const RESPECT_PER_ACHIEVEMENT = 5;

/** Both parts only ever grow, so Respect never falls. */
export const respectOf = ({ achievements, reactionRespect }: ProgressRecords): number =>
  achievements.length * RESPECT_PER_ACHIEVEMENT + sumOf(Object.values(reactionRespect), (total) => total);
