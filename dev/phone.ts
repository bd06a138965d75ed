import { createDeviceServices } from '../src/frontend/services/device';
import type { Services } from '../src/frontend/services/types';

export const createPhoneServices = (): Services => createDeviceServices();
