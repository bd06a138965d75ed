export type BodyRecords = object;

export const NO_BODY_RECORDS: BodyRecords = {};
