import { Platform } from 'react-native';
import { createCommunityClient } from '../http/communityClient';
import type { CommunityServices } from '../types/community';
import { appleIdentity } from './appleIdentity';
import { watchConnection } from './connection';
import { createGoogleIdentity } from './googleIdentity';
import { secureTokenVault } from './tokenVault';

export const createCommunityServices = (): CommunityServices => ({
  community: createCommunityClient(process.env.EXPO_PUBLIC_SERVER_URL, secureTokenVault),
  tokenVault: secureTokenVault,
  online: watchConnection(),
  platformIdentity: Platform.OS === 'ios' ? appleIdentity : createGoogleIdentity(),
});
