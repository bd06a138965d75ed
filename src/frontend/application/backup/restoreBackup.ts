import { photoNameFor } from '../../domain/body/photoName';
import { allRows, groupByMonth } from '../../domain/common/byMonth';
import { NO_RECORDS } from '../state';
import type { DataHolder } from './dataHolder';
import type { OwnRecords } from './entities';
import type { CheckedBackup } from './inspectBackup';
import { photoNamesIn, removePhotosExcept } from './photos';
import { type Report, stretch } from './progress';

const sameBytes = (a: Uint8Array, b: Uint8Array): boolean =>
  a.length === b.length && a.every((byte, index) => byte === b[index]);

/** Touches nothing that the present entries show: a photo whose name is taken gets a new one. */
async function addPhotos(
  backup: CheckedBackup,
  { services: { photos, newId }, current }: DataHolder,
  report: Report,
): Promise<OwnRecords['measurements']> {
  const inUse = new Set(photoNamesIn(current() ?? NO_RECORDS));
  const newNames = new Map<string | null, string>();
  for (const [index, [name, unpack]] of [...backup.photos].entries()) {
    const bytes = await unpack();
    const present = await photos.readBytes(name);
    if (!present || !sameBytes(present, bytes)) {
      if (present || inUse.has(name)) newNames.set(name, photoNameFor(newId()));
      await photos.writeBytes(newNames.get(name) ?? name, bytes);
    }
    await report((index + 1) / backup.photos.size);
  }
  const entries = allRows(backup.records.measurements).map((entry) => ({
    ...entry,
    photoName: newNames.get(entry.photoName) ?? entry.photoName,
  }));
  return groupByMonth(entries, ({ date }) => date);
}

/**
 * New photos go in beside the old, the records swap in one step, and only then do the old photos go.
 * Wherever it stops, each record has its photo, and at worst some files are left that nothing names.
 */
export async function restoreBackup(backup: CheckedBackup, data: DataHolder, report: Report): Promise<void> {
  const { kind, exported, records } = backup;
  const { photos } = data.services;
  let kept = await photos.list();
  try {
    const measurements = await addPhotos(backup, data, stretch(report, 0, 0.8));
    await report(0.9);
    await data.swap({
      ...records,
      measurements,
      lastBackups: { ...records.lastBackups, [kind]: exported.day },
    });
    kept = photoNamesIn({ measurements });
  } finally {
    // Spare files only take room, so failing to remove them changes nothing about the outcome.
    await removePhotosExcept(photos, kept).catch(() => undefined);
  }
}
