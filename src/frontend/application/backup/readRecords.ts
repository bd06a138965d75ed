import { z } from 'zod';
import { photoName } from '../../domain/backup/entities/body';
import { day, time, wholeFrom } from '../../domain/backup/entities/fields';
import { checked } from '../../domain/backup/entity';
import { BackupFault, requireWithin } from '../../domain/backup/fault';
import { BACKUP_APP, BACKUP_LIMITS_MB, BACKUP_VERSION } from '../../domain/backup/format';
import type { WallClock } from '../../domain/calendar/wallClock';
import { totalXp } from '../../domain/xp/ledger';
import { ENTITIES, type OwnRecords } from './entities';
import { checkLinks } from './links';
import { type Report, stretch } from './progress';
import type { ByteSource } from './zipReader';

export interface RecordsFile {
  exported: WallClock;
  records: OwnRecords;
  /** The photos that the phone held when the file was made. */
  photoNames: readonly string[];
}

const BYTES_AT_ONCE = 2 ** 18;

const ours = z.looseObject({ app: z.literal(BACKUP_APP) });

/** For a file that does not parse. Any of the names will do, since an editor may have moved them. */
const looksLikeOurs = (text: string): boolean =>
  [BACKUP_APP, ...ENTITIES.map(([, { name }]) => name)].some((name) => text.includes(`"${name}"`));

async function readText(file: ByteSource, report: Report): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let offset = 0; offset < file.size; offset += BYTES_AT_ONCE) {
    await report(offset / file.size);
    const bytes = await file.readAt(offset, BYTES_AT_ONCE);
    try {
      pieces.push(decoder.decode(bytes, { stream: true }));
    } catch {
      throw new BackupFault('backupNotText');
    }
  }
  return pieces.join('').trim();
}

function parseText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (text === '') throw new BackupFault('backupEmpty');
    if (!looksLikeOurs(text)) throw new BackupFault('backupForeign');
    throw new BackupFault(text.startsWith('{') && !text.endsWith('}') ? 'backupCutOff' : 'backupNotJson');
  }
}

/** Checks every row, and throws a `BackupFault` at the first thing wrong. */
export async function readRecords(source: ByteSource, report: Report): Promise<RecordsFile> {
  requireWithin(source.size, BACKUP_LIMITS_MB.records);
  const { data: file } = ours.safeParse(parseText(await readText(source, stretch(report, 0, 0.5))));
  if (!file) throw new BackupFault('backupForeign');
  if (checked(wholeFrom(1), file.version, 'version') > BACKUP_VERSION) throw new BackupFault('backupNewer');

  const collections: Partial<Record<keyof OwnRecords, unknown>> = {};
  for (const [index, [key, { name, fromFile }]] of ENTITIES.entries()) {
    await stretch(report, 0.5, 1)(index / ENTITIES.length);
    collections[key] = fromFile(file[name]);
  }
  const records = collections as OwnRecords;
  checkLinks(records);

  const stated = checked(z.object({ totalXp: z.int() }), file.Profile, 'Profile').totalXp;
  const counted = totalXp(records.xpEvents);
  if (stated !== counted) throw new BackupFault('backupXpDiffers', { stated, counted });

  return {
    exported: checked(z.object({ day, time }), file.exported, 'exported'),
    records,
    photoNames: checked(z.array(photoName), file.photos, 'photos'),
  };
}
