export const financeHandlers = {};
