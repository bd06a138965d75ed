import { watchConnection } from '../../src/frontend/services/device/connection';
import type { CommunityServices, TokenVault } from '../../src/frontend/services/types/community';
import { pretendIdentityToken } from '../../test/standIns/community/signIn';
import { createDevCommunity, devServerOn } from '../community';
import { storageName } from './address';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/?$/;

/** `?server=http://127.0.0.1:3000` picks a server. A link must not be able to send a password elsewhere. */
function chosenServer(query: URLSearchParams): string | undefined {
  const asked = query.get('server');
  if (asked === null) return devServerOn(location.hostname);
  if (LOOPBACK_ORIGIN.test(asked)) return asked;
  throw new Error('?server= takes an address on this computer, such as http://127.0.0.1:3000.');
}

const createPageVault = (key: string): TokenVault => ({
  get: async () => localStorage.getItem(key),
  set: async (token) => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key),
});

export function createBrowserCommunityServices(): CommunityServices {
  const query = new URLSearchParams(location.search);
  const serverUrl = chosenServer(query);
  const tokenVault = createPageVault(storageName(`token-${serverUrl ?? 'stand-in'}`));
  return {
    // `?google` makes the stand-in offer a platform sign-in, which skips the provider's page.
    community: createDevCommunity(serverUrl, tokenVault, query.has('google') ? ['google'] : []),
    platformIdentity: {
      provider: 'google',
      identify: async ({ nonce }) => pretendIdentityToken('this-browser', nonce),
    },
    tokenVault,
    online: watchConnection(),
  };
}
