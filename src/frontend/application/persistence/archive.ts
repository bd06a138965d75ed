import type { Month } from '../../domain/calendar/month';
import { memoByValue } from '../../domain/common/memo';
import { unreadRows } from '../../domain/common/unreadRows';
import type { Documents, StoredTexts } from '../../services/types/repository';
import type { Records } from '../state';
import { DIGESTS, digestDocuments, readDigestIndex } from './digests';
import { changedDocuments, placeOf, readDocument, toRecords } from './documents';

export interface Archive {
  records: Records;
  /** For the past months that had none, to be stored for the next launch. */
  newDigests: Documents;
  /** What to write for a change. A month loses its digest in the same write, so none is ever out of date. */
  changesBetween(before: Records, after: Records): Documents;
  /** Every document was replaced, and the digests went with them. */
  forgetDigests(): void;
}

/** Parses only what is current. A past month stays text until its rows are needed, and its digest answers for it. */
export function openArchive(
  texts: StoredTexts,
  thisMonth: Month,
  onDamage: (failure: unknown) => void,
): Archive {
  const index = readDigestIndex(texts);
  const digested: string[] = [];

  function readLate(name: string, text: string): never[] {
    try {
      return readDocument(name, text) as never[];
    } catch (failure) {
      onDamage(failure);
      throw failure;
    }
  }

  function readOrPutOff(name: string, text: string): unknown {
    const [collection, month] = placeOf(name);
    const digestOf = DIGESTS[collection];
    if (!digestOf || !month || month >= thisMonth) return readDocument(name, text);

    const stored = index.get(name);
    if (stored?.textLength === text.length) {
      const rows = unreadRows({
        count: stored.rowCount,
        mentions: memoByValue((id) => text.includes(JSON.stringify(id))),
        read: () => readLate(name, text),
      });
      digestOf.remember(rows, stored.digest);
      return rows;
    }
    const rows = readDocument(name, text) as never[];
    index.set(name, { textLength: text.length, rowCount: rows.length, digest: digestOf(rows) });
    digested.push(name);
    return rows;
  }

  const records = toRecords(texts, readOrPutOff);
  return {
    records,
    newDigests: digestDocuments(index, digested),
    changesBetween(before, after) {
      const changes = changedDocuments(before, after);
      const outdated = [...changes.keys()].filter((name) => index.delete(name));
      return new Map([...changes, ...digestDocuments(index, outdated)]);
    },
    forgetDigests: () => index.clear(),
  };
}
