import { Linking } from 'react-native';
import { APP_RETURN_URL, type ReturnError } from '../../../contract/kinds';
import type { PlatformIdentity } from '../types/community';

const CANCELLED: ReturnError = 'cancelled';

/**
 * Google's page opens in the system browser, and our server sends the browser back to the app.
 * Nothing tells the app that the page was abandoned, so an attempt waits until the next one replaces it.
 */
export function createGoogleIdentity(): PlatformIdentity {
  let abandon: (() => void) | undefined;
  return {
    provider: 'google',
    identify({ nonce, url: page }) {
      abandon?.();
      let listening: { remove(): void } | undefined;
      return new Promise<string | null>((resolve, fail) => {
        if (!page) throw new Error('The server named no page to open.');
        abandon = () => resolve(null);
        listening = Linking.addEventListener('url', ({ url: link }) => {
          if (!link.startsWith(APP_RETURN_URL)) return;
          const answer = new URL(link).searchParams;
          // Any app or page can open this link, so only the answer to this attempt counts.
          if (answer.get('nonce') !== nonce) return;
          const token = answer.get('identityToken');
          if (token || answer.get('error') === CANCELLED) resolve(token);
          else fail(new Error('Google did not confirm the sign-in.'));
        });
        Linking.openURL(page).catch(fail);
      }).finally(() => listening?.remove());
    },
  };
}
