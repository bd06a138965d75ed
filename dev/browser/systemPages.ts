import type { SystemPages } from '../../src/frontend/services/types/system';
import { address } from './address';

/** In place of a system page: reloads without that entry in `?deny=`. */
async function allow(permission: string): Promise<void> {
  const query = new URLSearchParams(location.search);
  query.set('deny', address.denied.filter((denied) => denied !== permission).join());
  query.delete('reset');
  location.search = query.toString();
}

export const browserSystemPages: SystemPages = {
  openNotifications: () => allow('notifications'),
  openExactAlarms: address.denied.includes('alarms') ? () => allow('alarms') : undefined,
};
