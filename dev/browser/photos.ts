import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoStore } from '../../src/frontend/services/types/photos';
import { address, storageName } from './address';

/** Picks and shrinks as a phone does, and keeps the photos in IndexedDB. */
export function createBrowserPhotos(): PhotoStore {
  const database = createStore(storageName('photos'), 'files');
  const isDenied = address.denied.includes('photos');
  const shownFrom = new Map<string, string>();
  const readBytes = async (name: string): Promise<Uint8Array<ArrayBuffer> | null> =>
    (await get<Uint8Array<ArrayBuffer>>(name, database)) ?? null;

  return {
    isDenied: async () => isDenied,
    async pick() {
      if (isDenied) return 'denied';
      const { choosePicture, shrinkToJpeg } = await import('../../src/frontend/services/device/photoPicking');
      const original = await choosePicture();
      if (original === undefined) return 'cancelled';
      const { fileUri, dataUri } = await shrinkToJpeg(original);
      return { bytes: new Uint8Array(await (await fetch(fileUri)).arrayBuffer()), uri: dataUri };
    },
    async uriOf(name) {
      const bytes = shownFrom.has(name) ? null : await readBytes(name);
      if (bytes) shownFrom.set(name, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
      return shownFrom.get(name) ?? null;
    },
    list: () => keys<string>(database),
    readBytes,
    async writeBytes(name, bytes) {
      // A view would take its whole buffer, such as a backup's, into the database.
      await set(name, bytes.slice(), database);
      shownFrom.delete(name);
    },
    async remove(name) {
      await del(name, database);
      shownFrom.delete(name);
    },
  };
}
