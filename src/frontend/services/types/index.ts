import type { Alerts } from './alerts';
import type { CommunityServices } from './community';
import type { FileExchange } from './files';
import type { PhotoStore } from './photos';
import type { Repository } from './repository';
import type { About, Clock, Display, Haptic, Lifecycle, Region, SystemPages } from './system';

/** Everything the app needs from outside. An entry point builds it and hands it to `App`. */
export interface Services extends CommunityServices {
  repository: Repository;
  photos: PhotoStore;
  files: FileExchange;
  clock: Clock;
  newId(): string;
  lifecycle: Lifecycle;
  region: Region;
  alerts: Alerts;
  display: Display;
  systemPages: SystemPages;
  about: About;
  vibrate(haptic: Haptic): void;
  openLink(address: string): Promise<void>;
}
