import { photoNameFor } from '../../domain/body/photoName';
import { allRows, groupByMonth } from '../../domain/common/byMonth';
import type { Services } from '../../services/types';
import type { OwnRecords } from './entities';
import type { CheckedBackup } from './inspectBackup';
import { photoNamesIn, removePhotosExcept } from './photos';
import { type Report, stretch } from './progress';

/** Swaps the person's records for these, or rejects and changes nothing. */
export type SwapRecords = (records: OwnRecords) => Promise<void>;

type PhotoNeeds = Pick<Services, 'photos' | 'newId'>;

const sameBytes = (a: Uint8Array, b: Uint8Array): boolean =>
  a.length === b.length && a.every((byte, index) => byte === b[index]);

/** Overwrites nothing: a photo whose name is taken by a different one gets a new name. */
async function addPhotos(
  backup: CheckedBackup,
  { photos, newId }: PhotoNeeds,
  report: Report,
): Promise<OwnRecords['measurements']> {
  const storedAs = new Map<string | null, string>();
  for (const [name, read] of backup.photos) {
    const bytes = await read();
    const present = await photos.readBytes(name);
    const isThere = present !== null && sameBytes(present, bytes);
    const freeName = present === null || isThere ? name : photoNameFor(newId());
    if (!isThere) await photos.writeBytes(freeName, bytes);
    storedAs.set(name, freeName);
    await report(storedAs.size / backup.photos.size);
  }
  const entries = allRows(backup.records.measurements).map((entry) => ({
    ...entry,
    photoName: storedAs.get(entry.photoName) ?? entry.photoName,
  }));
  return groupByMonth(entries, ({ date }) => date);
}

/**
 * New photos go in beside the old, the records swap in one step, and only then do the old photos go.
 * Wherever it stops, each record has its photo, and at worst some files are left that nothing names.
 */
export async function restoreBackup(
  backup: CheckedBackup,
  swap: SwapRecords,
  services: PhotoNeeds,
  report: Report,
): Promise<void> {
  const { kind, exported, records } = backup;
  let kept = await services.photos.list();
  try {
    const measurements = await addPhotos(backup, services, stretch(report, 0, 0.8));
    await report(0.9);
    await swap({ ...records, measurements, lastBackups: { ...records.lastBackups, [kind]: exported.day } });
    kept = photoNamesIn({ measurements });
  } finally {
    // Spare files only take room, so failing to remove them changes nothing about the outcome.
    await removePhotosExcept(services.photos, kept).catch(() => undefined);
  }
}
