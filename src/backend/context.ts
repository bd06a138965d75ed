import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { ServerSettings } from './settings';

/** What an entry point hands to the server. */
export interface Surroundings {
  settings: ServerSettings;
  mailer: Mailer;
  now: () => Date;
  /** Reaches Apple and Google. */
  fetch: typeof fetch;
}

/** What the rules work with. */
export interface Context {
  db: Database;
  now: () => Date;
}
