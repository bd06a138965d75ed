import type { Services } from '../services/types';
import { type AlertSync, syncAlerts } from './effects/alerts/sync';
import { keepTime } from './effects/heartbeat';
import { type Store, openStore } from './store';

/** The running app without its screens. */
export interface Runtime {
  store: Store;
  alertPermission: AlertSync['permission'];
  stop(): void;
}

export async function startRuntime(
  services: Services,
  onDamage: (failure: unknown) => void,
): Promise<Runtime> {
  const store = await openStore(services, onDamage);
  const stopKeepingTime = keepTime(store, services);
  const alerts = syncAlerts(store, services);
  return {
    store,
    alertPermission: alerts.permission,
    stop() {
      stopKeepingTime();
      alerts.stop();
      void store.saver.flush();
    },
  };
}
