import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { PHOTOS_IN_ZIP, RECORDS_IN_ZIP } from '../../domain/backup/format';
import type { BackupKind } from '../../domain/backup/records';
import type { Services } from '../../services/types';
import type { AppendBytes } from '../../services/types/files';
import type { State } from '../state';
import { photoNamesIn } from './photos';
import { type Report, stretch } from './progress';
import { writeRecords } from './writeRecords';

/** Writes a backup of this state and offers it to the person. */
export async function shareBackup(
  kind: BackupKind,
  state: State,
  { files, photos }: Pick<Services, 'files' | 'photos'>,
  report: Report,
  onWritten?: () => void,
): Promise<void> {
  const stored = new Set(await photos.list());
  const names = photoNamesIn(state).filter((name) => stored.has(name));

  async function writeZip(append: AppendBytes): Promise<void> {
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      append(bytes);
    });
    const recordsShare = names.length > 0 ? 0.3 : 1;

    // Higher levels take a phone several times as long and save little.
    const records = new ZipDeflate(RECORDS_IN_ZIP, { level: 1 });
    zip.add(records);
    await writeRecords(state, names, (bytes) => records.push(bytes), stretch(report, 0, recordsShare));
    records.push(new Uint8Array(), true);

    for (const [index, name] of names.entries()) {
      const bytes = await photos.readBytes(name);
      if (!bytes) throw new Error(`${name} was removed during the backup.`);
      const photo = new ZipPassThrough(PHOTOS_IN_ZIP + name);
      zip.add(photo);
      photo.push(bytes, true);
      await stretch(report, recordsShare, 1)((index + 1) / names.length);
    }
    zip.end();
  }

  const ending = kind === 'full' ? 'zip' : 'json';
  const label = { name: `hardwon-${state.today}.${ending}`, mimeType: `application/${ending}` } as const;
  return files.share(label, async (append) => {
    await (kind === 'full' ? writeZip(append) : writeRecords(state, names, append, report));
    onWritten?.();
  });
}
