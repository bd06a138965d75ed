import Constants from 'expo-constants';
import type { About } from '../types/system';

export const readAbout = (): About => ({
  version: Constants.expoConfig?.version ?? '',
  contact: process.env.EXPO_PUBLIC_CONTACT?.trim() || null,
});
