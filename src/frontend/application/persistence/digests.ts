import { workoutDigest } from '../../domain/body/efforts';
import type { Memo } from '../../domain/common/memo';
import { moneyDigest } from '../../domain/finance/totals';
import { focusDigest } from '../../domain/focus/statistics';
import { taskDigest } from '../../domain/tasks/digest';
import { xpDigest } from '../../domain/xp/ledger';
import type { Documents, StoredTexts } from '../../services/types/repository';
import type { Records } from '../state';
import { placeOf } from './documents';

/** A digest is what the figures over all time need from one month, as plain JSON. */
export const DIGESTS: { [Name in keyof Records]?: Memo<readonly never[], unknown> } = {
  xpEvents: xpDigest,
  tasks: taskDigest,
  focusSessions: focusDigest,
  transactions: moneyDigest,
  workoutSessions: workoutDigest,
};

/** Raise it with any change to a digest, and the stored ones are made again. */
const DIGEST_VERSION = 1;
const PREFIX = 'digests/';

interface StoredDigest {
  /** Of the month's JSON, so that a cut or lost value is found without parsing it. */
  textLength: number;
  rowCount: number;
  digest: unknown;
}

/** The stored digests by their month's document name. They are kept in one document a year. */
export type DigestIndex = Map<string, StoredDigest>;

function entriesIn(text: string): [string, StoredDigest][] {
  try {
    const { version, months } = JSON.parse(text) as { version: number; months: Record<string, StoredDigest> };
    return version === DIGEST_VERSION ? Object.entries(months) : [];
  } catch {
    // No record is lost with them, so they are no reason to keep the app shut.
    return [];
  }
}

export const readDigestIndex = (texts: StoredTexts): DigestIndex =>
  new Map([...texts].flatMap(([name, text]) => (name.startsWith(PREFIX) ? entriesIn(text) : [])));

const holderOf = (name: string): string => PREFIX + placeOf(name)[1]?.slice(0, 4);

/** The documents to write after these months have entered or left the index. */
export const digestDocuments = (index: DigestIndex, names: readonly string[]): Documents =>
  new Map(
    Array.from(new Set(names.map(holderOf)), (holder) => {
      const months = Object.fromEntries([...index].filter(([name]) => holderOf(name) === holder));
      return [holder, { version: DIGEST_VERSION, months }];
    }),
  );
