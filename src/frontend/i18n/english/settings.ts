export const settings = {} as const;

export const settingsRefusals = {} as const;
