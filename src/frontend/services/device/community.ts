import type { CommunityServices } from '../types/community';

export const createCommunityServices = (): CommunityServices => ({});
