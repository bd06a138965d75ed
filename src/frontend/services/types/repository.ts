/** JSON values by name, such as `profile` or `tasks/2027-01`. In a write, `undefined` removes one. */
export type Documents = Map<string, unknown>;

export interface Repository {
  /** Empty only on a fresh install. Data that cannot be read rejects with `UnreadableStore`. */
  load(): Promise<Documents>;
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
