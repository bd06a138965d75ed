export const coreAchievements = {} as const;
