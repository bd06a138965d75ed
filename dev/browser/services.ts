import { enableScreens } from 'react-native-screens';
import { readAbout } from '../../src/frontend/services/device/about';
import { createSystemServices } from '../../src/frontend/services/device/system';
import type { Services } from '../../src/frontend/services/types';
import { createBrowserAlerts } from './alerts';
import { fetchChunksAfterStart } from './chunks';
import { createBrowserCommunityServices } from './community';
import { createBrowserDisplay } from './display';
import { createBrowserFiles } from './files';
import { keepFocusInFront } from './focus';
import { leaveQuickActionsByKey, toggleWithSpace } from './keyboard';
import { createBrowserPhotos } from './photos';
import { createBrowserRepository } from './repository';
import { browserSystemPages } from './systemPages';

/** The phone's own services where they work in a browser, and stand-ins for the rest. */
export function createBrowserServices(): Services {
  // As on a phone, a tab that is out of sight leaves the page and the keyboard's order.
  enableScreens();
  toggleWithSpace();
  leaveQuickActionsByKey();
  keepFocusInFront();
  fetchChunksAfterStart();
  const system = createSystemServices();
  const { version, contact } = readAbout();
  return {
    ...system,
    repository: createBrowserRepository(system.clock),
    photos: createBrowserPhotos(),
    files: createBrowserFiles(),
    alerts: createBrowserAlerts(),
    display: createBrowserDisplay(),
    systemPages: browserSystemPages,
    about: { version, contact: contact ?? 'support@hardwon.example' },
    vibrate: () => undefined,
    ...createBrowserCommunityServices(),
  };
}
