import type { Alerts } from './alerts';
import type { BackupServices } from './backup';
import type { CommunityServices } from './community';
import type { PhotoServices } from './photos';
import type { Repository } from './repository';
import type { Clock, Display, Haptic, Lifecycle, Region } from './system';

/** Everything the app needs from outside. An entry point builds it and hands it to `App`. */
export interface Services extends PhotoServices, CommunityServices, BackupServices {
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
