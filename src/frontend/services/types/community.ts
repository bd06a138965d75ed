export type CommunityServices = object;
