import type { PhotoStore } from '../../src/frontend/services/types/photos';

/** Photos in a map that a test can fill and read. */
export function createMemoryPhotos(
  files = new Map<string, Uint8Array>(),
): PhotoStore & { files: typeof files } {
  return {
    files,
    isDenied: async () => false,
    pick: async () => 'cancelled',
    uriOf: async (name) => (files.has(name) ? `memory:${name}` : null),
    list: async () => [...files.keys()],
    readBytes: async (name) => files.get(name) ?? null,
    writeBytes: async (name, bytes) => void files.set(name, bytes.slice()),
    remove: async (name) => void files.delete(name),
  };
}
