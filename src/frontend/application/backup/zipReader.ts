import { ZipPassThrough, inflateSync, strFromU8 } from 'fflate';
import { BackupFault, requireWithin } from '../../domain/backup/fault';
import type { ChosenFile } from '../../services/types/files';

// fflate reads a zip either whole, which photos can make larger than memory, or by scanning for four-byte
// marks, which a few hundred photos are likely to hold by chance. Neither way checks a checksum.
// So entries are found through the zip's own directory. Offsets are those of PKWARE's APPNOTE, 4.3.

export type ByteSource = Pick<ChosenFile, 'size' | 'readAt'>;

interface ZipEntry {
  /** Without its folders: a zip that was unpacked and packed again often gains one. */
  name: string;
  isDeflated: boolean;
  checksum: number;
  packedSize: number;
  size: number;
  headerAt: number;
}

const END = { mark: 0x06054b50, length: 22, longestComment: 0xffff };
const LISTING = { mark: 0x02014b50, length: 46 };
const HEADER_LENGTH = 30;
const LONGEST_DIRECTORY = 16e6;

async function viewOf(file: ByteSource, offset: number, length: number): Promise<DataView> {
  const bytes = await file.readAt(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export const isZip = async (file: ByteSource): Promise<boolean> =>
  strFromU8(await file.readAt(0, 2), true) === 'PK';

async function readDirectory(file: ByteSource): Promise<DataView> {
  const tailLength = Math.min(file.size, END.length + END.longestComment);
  const tail = await viewOf(file, file.size - tailLength, tailLength);
  for (let at = tail.byteLength - END.length; at >= 0; at -= 1) {
    if (tail.getUint32(at, true) !== END.mark) continue;
    const length = tail.getUint32(at + 12, true);
    const offset = tail.getUint32(at + 16, true);
    if (length <= LONGEST_DIRECTORY && offset + length < file.size) return viewOf(file, offset, length);
  }
  throw new BackupFault('backupCutOff');
}

export async function listZip(file: ByteSource): Promise<Map<string, ZipEntry>> {
  const directory = await readDirectory(file);
  const entries = new Map<string, ZipEntry>();
  let at = 0;
  const short = (offset: number): number => directory.getUint16(at + offset, true);
  const long = (offset: number): number => directory.getUint32(at + offset, true);
  while (at + LISTING.length <= directory.byteLength) {
    const next = at + LISTING.length + short(28) + short(30) + short(32);
    const isLocked = (short(8) & 1) === 1;
    if (long(0) !== LISTING.mark || next > directory.byteLength || isLocked)
      throw new BackupFault('backupZipUnreadable');
    const path = new Uint8Array(directory.buffer, directory.byteOffset + at + LISTING.length, short(28));
    const name = strFromU8(path, true).replace(/^.*[/\\]/, '');
    entries.set(name, {
      name,
      isDeflated: short(10) !== 0,
      checksum: long(16),
      packedSize: long(20),
      size: long(24),
      headerAt: long(42),
    });
    at = next;
  }
  return entries;
}

/** fflate gives its CRC-32 only as a property of an entry. */
function checksumOf(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

function unpacked({ isDeflated, size }: ZipEntry, packed: Uint8Array): Uint8Array | undefined {
  try {
    return isDeflated ? inflateSync(packed, { out: new Uint8Array(size) }) : packed;
  } catch {
    return undefined;
  }
}

export async function readZipEntry(file: ByteSource, entry: ZipEntry, maxMb: number): Promise<Uint8Array> {
  const { name, headerAt, packedSize, size, checksum } = entry;
  if (headerAt + HEADER_LENGTH + packedSize <= file.size) {
    requireWithin(Math.max(size, packedSize), maxMb);
    const header = await viewOf(file, headerAt, HEADER_LENGTH);
    const start = headerAt + HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
    const bytes = unpacked(entry, await file.readAt(start, packedSize));
    if (bytes && checksumOf(bytes) === checksum) return bytes;
  }
  throw new BackupFault('backupEntryDamaged', { name });
}
