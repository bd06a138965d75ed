import Constants from 'expo-constants';
import { createDeviceServices } from '../src/frontend/services/device';
import type { Services } from '../src/frontend/services/types';
import { createDevCommunity, devServerOn } from './community';

/** The phone's own services, with Community on the computer that the app was loaded from. */
export function createPhoneServices(): Services {
  const device = createDeviceServices();
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return { ...device, community: createDevCommunity(devServerOn(hostname), device.tokenVault) };
}
