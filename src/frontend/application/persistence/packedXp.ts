import { type Day, dayOfMonth } from '../../domain/calendar/day';
import type { Month } from '../../domain/calendar/month';
import { XP_SOURCES, type XpEvent, type XpSource } from '../../domain/xp/ledger';
import { UnreadableStore } from '../../services/types/repository';

// XP events outnumber all other records together, and as objects they would be half of what a launch reads.

/** Five values an event: its place in `XP_SOURCES`, the source's id, the XP, the day of the month, the time. */
type PackedXp = readonly (string | number)[];
const VALUES_AN_EVENT = 5;

export function packXp(events: readonly XpEvent[]): PackedXp {
  const packed = [];
  for (const { sourceType, sourceId, xp, date, createdAt } of events) {
    packed.push(XP_SOURCES.indexOf(sourceType), sourceId, xp, dayOfMonth(date), createdAt);
  }
  return packed;
}

export function unpackXp(packed: unknown, month: Month): XpEvent[] {
  if (!Array.isArray(packed) || packed.length % VALUES_AN_EVENT !== 0)
    throw new UnreadableStore('damaged', `The XP of ${month} has the wrong shape.`);
  const days: Day[] = [];
  const events: XpEvent[] = [];
  for (let at = 0; at < packed.length; at += VALUES_AN_EVENT) {
    const day = packed[at + 3] as number;
    events.push({
      sourceType: XP_SOURCES[packed[at] as number] as XpSource,
      sourceId: packed[at + 1] as string,
      xp: packed[at + 2] as number,
      date: (days[day] ??= `${month}-${String(day).padStart(2, '0')}` as Day),
      createdAt: packed[at + 4] as number,
    });
  }
  return events;
}
