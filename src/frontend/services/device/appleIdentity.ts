import { signInAsync } from 'expo-apple-authentication';
import type { PlatformIdentity } from '../types/community';

/** Asks Apple for neither a name nor an e-mail address. */
export const appleIdentity: PlatformIdentity = {
  provider: 'apple',
  async identify({ nonce }) {
    try {
      return (await signInAsync({ nonce })).identityToken;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
