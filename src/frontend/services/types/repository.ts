/** JSON values by name, such as `profile` or `tasks/2027-01`. In a write, `undefined` removes one. */
export type Documents = Map<string, unknown>;

/** Each document's JSON by name, not yet parsed. */
export type StoredTexts = ReadonlyMap<string, string>;

export interface Repository {
  /** Empty only on a fresh install, and writes nothing. A store that cannot be read rejects. */
  load(): Promise<StoredTexts>;
  /** Removes the older or half-made copies that `load` came across, once what it gave has opened. */
  sweep(): Promise<void>;
  /** Stores all of the changes or none of them, wherever the app is killed. */
  write(changes: Documents): Promise<void>;
  /** Swaps everything for these documents, all or nothing. */
  replace(documents: Documents): Promise<void>;
  /** The stored text as it is, for rescuing data that does not load. */
  dump(): Promise<Record<string, string>>;
}

export class UnreadableStore extends Error {
  constructor(
    readonly reason: 'damaged' | 'newer',
    detail: string,
  ) {
    super(detail);
  }
}

export function parseStored(name: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnreadableStore('damaged', `${name} is not valid JSON.`);
  }
}
