import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { createDeviceAlerts } from './alerts';
import { createBackupServices } from './backup';
import { createCommunityServices } from './community';
import { deviceDisplay } from './display';
import { vibrate } from './haptics';
import { createPhotoServices } from './photos';
import { createJournalledRepository } from './storage/journalledRepository';
import { createSystemServices } from './system';

export const createDeviceServices = (): Services => ({
  ...createSystemServices(),
  repository: createJournalledRepository(AsyncStorage),
  alerts: createDeviceAlerts(),
  display: deviceDisplay,
  vibrate,
  ...createPhotoServices(),
  ...createCommunityServices(),
  ...createBackupServices(),
});
