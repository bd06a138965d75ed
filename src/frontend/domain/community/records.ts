export type CommunityRecords = object;

export const NO_COMMUNITY_RECORDS: CommunityRecords = {};
