export const finance = {} as const;

export const financeRefusals = {} as const;

export const financeAchievements = {} as const;
