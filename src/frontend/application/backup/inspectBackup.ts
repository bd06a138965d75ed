import { BackupFault, type BackupRefusal, requireWithin } from '../../domain/backup/fault';
import { BACKUP_LIMITS_MB, RECORDS_IN_ZIP } from '../../domain/backup/format';
import type { BackupKind } from '../../domain/backup/records';
import { type Report, stretch } from './progress';
import { type RecordsFile, readRecords } from './readRecords';
import { type ByteSource, isZip, listZip, readZipEntry } from './zipReader';

/** A file in which everything was found sound. Its photos are read again when they are needed. */
export interface CheckedBackup extends Pick<RecordsFile, 'exported' | 'records'> {
  kind: BackupKind;
  photos: ReadonlyMap<string, () => Promise<Uint8Array>>;
}

const inMemory = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  readAt: async (offset, length) => bytes.subarray(offset, offset + length),
});

async function inspectZip(file: ByteSource, report: Report): Promise<CheckedBackup> {
  requireWithin(file.size, BACKUP_LIMITS_MB.zip);
  const entries = await listZip(file);
  const recordsEntry = entries.get(RECORDS_IN_ZIP);
  if (!recordsEntry) throw new BackupFault('backupForeign');
  const recordsShare = entries.size > 1 ? 0.4 : 1;
  const { exported, records, photoNames } = await readRecords(
    inMemory(await readZipEntry(file, recordsEntry, BACKUP_LIMITS_MB.records)),
    stretch(report, 0, recordsShare),
  );

  const photos = new Map<string, () => Promise<Uint8Array>>();
  for (const name of photoNames) {
    const entry = entries.get(name);
    if (!entry) throw new BackupFault('backupEntryMissing', { name });
    const unpack = (): Promise<Uint8Array> => readZipEntry(file, entry, BACKUP_LIMITS_MB.photo);
    await unpack();
    photos.set(name, unpack);
    await stretch(report, recordsShare, 1)(photos.size / photoNames.length);
  }
  return { kind: 'full', exported, records, photos };
}

/** Reads the whole file and changes nothing. The content tells a zip from JSON, whatever the name says. */
export async function inspectBackup(
  file: ByteSource,
  report: Report,
): Promise<CheckedBackup | BackupRefusal> {
  try {
    if (await isZip(file)) return await inspectZip(file, report);
    const { exported, records } = await readRecords(file, report);
    return { kind: 'records', exported, records, photos: new Map() };
  } catch (error) {
    if (error instanceof BackupFault) return error.refusal;
    throw error;
  }
}
