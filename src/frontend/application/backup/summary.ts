import { countRows } from '../../domain/common/byMonth';
import { totalXp } from '../../domain/xp/ledger';
import type { OwnRecords } from './entities';
import type { CheckedBackup } from './inspectBackup';
import { photoNamesIn } from './photos';

export const COUNTED = [
  'xp',
  'habits',
  'tasks',
  'focusSessions',
  'measurements',
  'workouts',
  'transactions',
  'photos',
] as const;

export type Counts = Record<(typeof COUNTED)[number], number>;

export interface RestoreSummary {
  inFile: Counts;
  /** Absent when the phone has no readable records of its own. */
  onPhone?: Counts;
  /** Entries whose photo is neither in the file nor on the phone. */
  photosMissing: number;
  /** Photos on the phone that no restored entry names. */
  photosRemoved: number;
}

const countsOf = (records: OwnRecords, photos: number): Counts => ({
  xp: totalXp(records.xpEvents),
  habits: records.habits.length,
  tasks: countRows(records.tasks),
  focusSessions: countRows(records.focusSessions),
  measurements: countRows(records.measurements),
  workouts: countRows(records.workoutSessions),
  transactions: countRows(records.transactions),
  photos,
});

/** What a restore would bring, beside what it would replace. */
export function summariseRestore(
  { records, photos }: CheckedBackup,
  current: OwnRecords | undefined,
  storedPhotos: readonly string[],
): RestoreSummary {
  const stored = new Set(storedPhotos);
  const named = photoNamesIn(records);
  return {
    inFile: countsOf(records, photos.size),
    onPhone: current && countsOf(current, stored.size),
    photosMissing: named.filter((name) => !photos.has(name) && !stored.has(name)).length,
    photosRemoved: stored.size - named.filter((name) => stored.has(name)).length,
  };
}
