import { enableScreens } from 'react-native-screens';
import { createSystemServices } from '../../src/frontend/services/device/system';
import type { Services } from '../../src/frontend/services/types';
import { createBrowserAlerts } from './alerts';
import { createBrowserBackupServices } from './backup';
import { fetchChunksAfterStart } from './chunks';
import { createBrowserCommunityServices } from './community';
import { createBrowserDisplay } from './display';
import { keepFocusInFront } from './focus';
import { leaveQuickActionsByKey, toggleWithSpace } from './keyboard';
import { createBrowserPhotoServices } from './photos';
import { createBrowserRepository } from './repository';

/** The phone's own services where they work in a browser, and stand-ins for the rest. */
export function createBrowserServices(): Services {
  // As on a phone, a tab that is out of sight leaves the page and the keyboard's order.
  enableScreens();
  toggleWithSpace();
  leaveQuickActionsByKey();
  keepFocusInFront();
  fetchChunksAfterStart();
  const system = createSystemServices();
  return {
    ...system,
    repository: createBrowserRepository(system.clock),
    alerts: createBrowserAlerts(),
    display: createBrowserDisplay(),
    vibrate: () => undefined,
    ...createBrowserPhotoServices(),
    ...createBrowserCommunityServices(),
    ...createBrowserBackupServices(),
  };
}
