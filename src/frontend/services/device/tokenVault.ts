import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../types/community';

const KEY = 'hardwon.communityToken';

// A backup must not carry the sign-in to another phone.
const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenVault: TokenVault = {
  get: () => SecureStore.getItemAsync(KEY),
  set: (token) => SecureStore.setItemAsync(KEY, token, THIS_PHONE_ONLY),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
