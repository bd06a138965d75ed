export const bodyHandlers = {};
