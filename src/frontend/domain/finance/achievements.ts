import type { AchievementRule } from '../progress/achievement';
import type { FinanceRecords } from './records';

export const FINANCE_ACHIEVEMENTS = [] as const satisfies readonly AchievementRule<FinanceRecords>[];
