import type { Month } from '../../domain/calendar/month';
import type { ByMonth } from '../../domain/common/byMonth';
import type { XpEvent } from '../../domain/xp/ledger';
import {
  type Documents,
  type StoredTexts,
  UnreadableStore,
  parseStored,
} from '../../services/types/repository';
import { NO_RECORDS, type Records } from '../state';
import { packXp, unpackXp } from './packedXp';

const COLLECTIONS = Object.keys(NO_RECORDS) as (keyof Records)[];

const isByMonth = (value: unknown): value is ByMonth<unknown> =>
  typeof value === 'object' && value !== null && 'byMonth' in value;

// The write comes after the tap has been drawn.
const packedWhenWritten = (events: readonly XpEvent[]): object => ({ toJSON: () => packXp(events) });

/** Records are immutable, so a changed document is one whose identity changed. */
export function changedDocuments(before: Records, after: Records): Documents {
  const changes: Documents = new Map();
  for (const name of COLLECTIONS) {
    const old: unknown = before[name];
    const current: unknown = after[name];
    if (old === current) continue;
    if (isByMonth(old) && isByMonth(current)) {
      for (const month of Object.keys({ ...old.byMonth, ...current.byMonth }) as Month[]) {
        const shard = current.byMonth[month];
        if (old.byMonth[month] === shard) continue;
        changes.set(
          `${name}/${month}`,
          name === 'xpEvents' && shard ? packedWhenWritten(shard as XpEvent[]) : shard,
        );
      }
    } else {
      changes.set(name, current);
    }
  }
  return changes;
}

export const toDocuments = (records: Records): Documents => changedDocuments(NO_RECORDS, records);

/** `tasks/2027-01` is one month of a collection, and `profile` a whole one. */
export const placeOf = (name: string): [keyof Records, Month?] => name.split('/') as [keyof Records, Month?];

const kindOf = (value: unknown): string =>
  value === null ? 'null' : Array.isArray(value) ? 'list' : typeof value;

/** Only the outermost shape: checking every row would cost each start three times the parse. */
function hasShapeOf(blank: unknown, isShard: boolean, value: unknown): boolean {
  if (blank === null) return true;
  if (isByMonth(blank)) return isShard && value !== null && typeof value === 'object';
  return !isShard && kindOf(value) === kindOf(blank);
}

export function readDocument(name: string, text: string): unknown {
  const [collection, month] = placeOf(name);
  const value = parseStored(name, text);
  if (!hasShapeOf(NO_RECORDS[collection], month !== undefined, value))
    throw new UnreadableStore('damaged', `${name} has the wrong shape.`);
  return collection === 'xpEvents' && month ? unpackXp(value, month) : value;
}

export function toRecords(texts: StoredTexts, read = readDocument): Records {
  const whole: Record<string, unknown> = {};
  const monthly: Record<string, { byMonth: Record<string, unknown> }> = {};
  for (const [name, text] of texts) {
    const [collection, month] = placeOf(name);
    if (!(collection in NO_RECORDS)) continue;
    if (month === undefined) whole[collection] = read(name, text);
    else (monthly[collection] ??= { byMonth: {} }).byMonth[month] = read(name, text);
  }
  return { ...NO_RECORDS, ...whole, ...monthly };
}
