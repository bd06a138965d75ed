import type { AchievementRule } from '../progress/achievement';
import type { BodyRecords } from './records';

export const BODY_ACHIEVEMENTS = [] as const satisfies readonly AchievementRule<BodyRecords>[];
