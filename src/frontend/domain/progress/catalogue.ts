import { BODY_ACHIEVEMENTS } from '../body/achievements';
import { FINANCE_ACHIEVEMENTS } from '../finance/achievements';
import type { AchievementRule } from './achievement';
import type { ProgressFacts } from './facts';
import { currentLevel, focusDays, focusHours, goalDays, lifetime, streakTowards, weeksWon } from './measures';
import type { UnlockedAchievement } from './records';

type Rules = readonly AchievementRule<ProgressFacts>[];

// None of these is within reach of the first 100 XP, so level 2 comes from plain work alone.
// A code is stored with each unlock and must never change.

const HABITS = [
  { code: 'streak14', icon: 'flame', target: 14, measure: streakTowards(14) },
  { code: 'streak30', icon: 'bonfire', target: 30, measure: streakTowards(30) },
  { code: 'streak100', icon: 'link', target: 100, measure: streakTowards(100) },
  { code: 'streak365', icon: 'sunny', target: 365, measure: streakTowards(365) },
  { code: 'ticks100', icon: 'footsteps', target: 100, measure: lifetime('ticks') },
  { code: 'ticks2500', icon: 'leaf', target: 2500, measure: lifetime('ticks') },
] as const satisfies Rules;

const TASKS = [
  { code: 'tasks25', icon: 'checkmark-done-circle', target: 25, measure: lifetime('tasks') },
  { code: 'tasks100', icon: 'hammer', target: 100, measure: lifetime('tasks') },
  { code: 'tasks250', icon: 'layers', target: 250, measure: lifetime('tasks') },
  { code: 'tasks1000', icon: 'rocket', target: 1000, measure: lifetime('tasks') },
  { code: 'highTasks30', icon: 'flag', target: 30, measure: lifetime('highTasks') },
  { code: 'highTasks150', icon: 'thunderstorm', target: 150, measure: lifetime('highTasks') },
] as const satisfies Rules;

const FOCUS = [
  { code: 'sessions25', icon: 'timer', target: 25, measure: lifetime('sessions') },
  { code: 'sessions100', icon: 'headset', target: 100, measure: lifetime('sessions') },
  { code: 'sessions1000', icon: 'diamond', target: 1000, measure: lifetime('sessions') },
  { code: 'focusDays30', icon: 'calendar', target: 30, measure: focusDays },
  { code: 'focusHours100', icon: 'hourglass', target: 100, measure: focusHours },
  { code: 'focusHours1000', icon: 'telescope', target: 1000, measure: focusHours },
] as const satisfies Rules;

const PATH = [
  { code: 'goalDays14', icon: 'flash', target: 14, measure: goalDays },
  { code: 'goalDays100', icon: 'sparkles', target: 100, measure: goalDays },
  { code: 'weeksWon10', icon: 'trophy', target: 10, measure: weeksWon },
  { code: 'level5', icon: 'trail-sign', target: 5, measure: currentLevel },
  { code: 'level15', icon: 'compass', target: 15, measure: currentLevel },
  { code: 'level30', icon: 'star', target: 30, measure: currentLevel },
] as const satisfies Rules;

export const ACHIEVEMENT_GROUPS = [
  { name: 'habits', rules: HABITS },
  { name: 'tasks', rules: TASKS },
  { name: 'focus', rules: FOCUS },
  { name: 'path', rules: PATH },
  { name: 'body', rules: BODY_ACHIEVEMENTS },
  { name: 'finance', rules: FINANCE_ACHIEVEMENTS },
] as const;

/** Codes and icons stay literal, so one without words or without a glyph does not compile. */
export type Achievement = (typeof ACHIEVEMENT_GROUPS)[number]['rules'][number];

export const ACHIEVEMENTS = ACHIEVEMENT_GROUPS.flatMap(({ rules }): readonly Achievement[] => rules);

export const achievementByCode = (code: string): Achievement | undefined =>
  ACHIEVEMENTS.find((achievement) => achievement.code === code);

/** A backup can hold a code that this version does not know, and that one is left out. */
export const rulesOf = (unlocked: readonly UnlockedAchievement[]): Achievement[] =>
  unlocked.flatMap(({ code }) => achievementByCode(code) ?? []);
