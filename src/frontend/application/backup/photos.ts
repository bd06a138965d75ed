import type { BodyRecords } from '../../domain/body/records';
import { allRows } from '../../domain/common/byMonth';
import type { PhotoStore } from '../../services/types/photos';

export const photoNamesIn = ({ measurements }: Pick<BodyRecords, 'measurements'>): string[] =>
  allRows(measurements).flatMap(({ photoName }) => photoName ?? []);

export async function removePhotosExcept(photos: PhotoStore, names: readonly string[]): Promise<void> {
  const kept = new Set(names);
  for (const name of await photos.list()) if (!kept.has(name)) await photos.remove(name);
}
