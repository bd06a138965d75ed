export const community = {} as const;

export const communityRefusals = {} as const;
