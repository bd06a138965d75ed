import { type Day, dayOfMonth } from '../../domain/calendar/day';
import type { Month } from '../../domain/calendar/month';
import { XP_SOURCES, type XpEvent, type XpSource } from '../../domain/xp/ledger';

// XP events outnumber all other records together, and as objects they would be half of what a launch reads.

/** Five values an event: its place in `XP_SOURCES`, the source's id, the XP, the day of the month, the time. */
export type PackedXp = readonly (string | number)[];

export function packXp(events: readonly XpEvent[]): PackedXp {
  const packed = [];
  for (const { sourceType, sourceId, xp, date, createdAt } of events) {
    packed.push(XP_SOURCES.indexOf(sourceType), sourceId, xp, dayOfMonth(date), createdAt);
  }
  return packed;
}

export function unpackXp(packed: PackedXp, month: Month): XpEvent[] {
  const days: Day[] = [];
  const events: XpEvent[] = [];
  for (let at = 0; at < packed.length; at += 5) {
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
