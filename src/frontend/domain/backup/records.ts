import { type Day, daysBetween } from '../calendar/day';

/** `records` is the JSON file, and `full` the zip that adds the photos. */
export type BackupKind = 'records' | 'full';

export interface BackupRecords {
  /** The day on which each kind was last made. */
  lastBackups: Readonly<Partial<Record<BackupKind, Day>>>;
}

export const NO_BACKUP_RECORDS: BackupRecords = { lastBackups: {} };

const RECENT_DAYS = 30;

/** In days, and absent where there is none. */
interface BackupAges {
  latest?: number;
  full?: number;
  isRecent: boolean;
}

export function backupAges({ records, full }: BackupRecords['lastBackups'], today: Day): BackupAges {
  // After a flight west, a backup can be from tomorrow.
  const ageOf = (day: Day | undefined): number | undefined => day && Math.max(0, daysBetween(day, today));
  const latest = ageOf(records && records > (full ?? '') ? records : full);
  return { latest, full: ageOf(full), isRecent: latest !== undefined && latest <= RECENT_DAYS };
}
