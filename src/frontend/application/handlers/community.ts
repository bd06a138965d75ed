export const communityHandlers = {};
