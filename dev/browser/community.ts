import type { CommunityServices } from '../../src/frontend/services/types/community';

export const createBrowserCommunityServices = (): CommunityServices => ({});
