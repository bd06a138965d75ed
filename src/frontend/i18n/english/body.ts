export const body = {} as const;

export const bodyRefusals = {} as const;

export const bodyAchievements = {} as const;
