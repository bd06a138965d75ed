import type { Alerts } from './alerts';
import type { Repository } from './repository';
import type { Clock, Display, Haptic, Lifecycle, Region } from './system';

/** Everything the app needs from outside. An entry point builds it and hands it to `App`. */
export interface Services {
  repository: Repository;
  clock: Clock;
  newId(): string;
  lifecycle: Lifecycle;
  region: Region;
  alerts: Alerts;
  display: Display;
  vibrate(haptic: Haptic): void;
  openLink(address: string): Promise<void>;
}
