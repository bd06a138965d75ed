import type { Month } from '../../domain/calendar/month';
import type { ByMonth } from '../../domain/common/byMonth';
import type { XpEvent } from '../../domain/xp/ledger';
import { type Documents, UnreadableStore } from '../../services/types/repository';
import { NO_RECORDS, type Records } from '../state';
import { packXp, unpackXp } from './packedXp';

const COLLECTIONS = Object.keys(NO_RECORDS) as (keyof Records)[];

const isByMonth = (value: unknown): value is ByMonth<unknown> =>
  typeof value === 'object' && value !== null && 'byMonth' in value;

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
        changes.set(`${name}/${month}`, name === 'xpEvents' && shard ? packXp(shard as XpEvent[]) : shard);
      }
    } else {
      changes.set(name, current);
    }
  }
  return changes;
}

export const toDocuments = (records: Records): Documents => changedDocuments(NO_RECORDS, records);

const kindOf = (value: unknown): string =>
  value === null ? 'null' : Array.isArray(value) ? 'list' : typeof value;

/** Only the outermost shape: checking every row would cost each start three times the parse. */
function hasShapeOf(blank: unknown, isShard: boolean, value: unknown): boolean {
  if (blank === null || blank === undefined) return true;
  if (isByMonth(blank)) return isShard && value !== null && typeof value === 'object';
  return !isShard && kindOf(value) === kindOf(blank);
}

export function toRecords(documents: Documents): Records {
  const whole: Record<string, unknown> = {};
  const monthly: Record<string, { byMonth: Record<string, unknown> }> = {};
  for (const [key, value] of documents) {
    const [name = key, month] = key.split('/');
    if (!hasShapeOf(NO_RECORDS[name as keyof Records], month !== undefined, value))
      throw new UnreadableStore('damaged', `${key} has the wrong shape.`);
    if (month === undefined) whole[name] = value;
    else
      (monthly[name] ??= { byMonth: {} }).byMonth[month] =
        name === 'xpEvents' ? unpackXp(value, month as Month) : value;
  }
  return { ...NO_RECORDS, ...whole, ...monthly };
}
