import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { readAbout } from './about';
import { createDeviceAlerts } from './alerts';
import { createCommunityServices } from './community';
import { deviceDisplay } from './display';
import { deviceFiles } from './files';
import { vibrate } from './haptics';
import { devicePhotos } from './photos';
import { createJournalledRepository } from './storage/journalledRepository';
import { createSystemServices } from './system';
import { createSystemPages } from './systemPages';

export const createDeviceServices = (): Services => ({
  ...createSystemServices(),
  repository: createJournalledRepository(AsyncStorage),
  photos: devicePhotos,
  files: deviceFiles,
  alerts: createDeviceAlerts(),
  display: deviceDisplay,
  systemPages: createSystemPages(),
  about: readAbout(),
  vibrate,
  ...createCommunityServices(),
});
