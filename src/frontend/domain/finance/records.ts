export type FinanceRecords = object;

export const NO_FINANCE_RECORDS: FinanceRecords = {};
