import type { Documents, Repository } from '../../src/frontend/services/types/repository';

/** Holds documents as JSON text, so that a restart loses whatever JSON cannot carry. */
export function createMemoryRepository(): Repository {
  const texts = new Map<string, string>();

  async function write(changes: Documents) {
    for (const [name, value] of changes) {
      if (value === undefined) texts.delete(name);
      else texts.set(name, JSON.stringify(value));
    }
  }

  return {
    load: async () => new Map(texts),
    sweep: async () => undefined,
    write,
    replace(documents) {
      texts.clear();
      return write(documents);
    },
    dump: async () => Object.fromEntries(texts),
  };
}
