import type { CommunityApi, TokenVault } from '../types/community';
import { createTransport } from './transport';

export function createCommunityClient(serverUrl: string | undefined, vault: TokenVault): CommunityApi {
  const call = createTransport(serverUrl, vault);
  return {
    about: () => call('GET', '/about'),

    join: (data) => call('POST', '/auth/register', { data }),
    signIn: (data) => call('POST', '/auth/login', { data }),
    requestReset: (email) => call('POST', '/auth/reset/request', { data: { email } }),
    confirmReset: (data) => call('POST', '/auth/reset/confirm', { data }),
    startPlatform: (provider) => call('POST', '/auth/platform/start', { data: { provider } }),
    provePlatform: (data) => call('POST', '/auth/platform', { data }),
    signOut: () => call('POST', '/auth/logout'),

    ownRecord: (date) => call('GET', '/account', { params: { date } }),
    rename: (nickname) => call('PATCH', '/account', { data: { nickname } }),
    closeAccount: () => call('DELETE', '/account'),
    blocks: () => call('GET', '/blocks'),
    setBlocked: (memberId, isBlocked) => call(isBlocked ? 'PUT' : 'DELETE', `/blocks/${memberId}`),

    feed: (cursor) => call('GET', '/posts', { params: { cursor } }),
    createPost: (data) => call('POST', '/posts', { data }),
    replacePost: (data) => call('PUT', '/posts/today', { data }),
    setReaction: (postId, kind, isGiven) =>
      call(isGiven ? 'PUT' : 'DELETE', `/posts/${postId}/reactions/${kind}`),
    report: (postId) => call('POST', `/posts/${postId}/report`),

    queue: () => call('GET', '/moderation/queue'),
    moderate: (postId, verdict) => call('POST', `/moderation/${postId}/${verdict}`),
  };
}
