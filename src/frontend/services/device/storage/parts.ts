import type { Entry } from './keyValueStore';

// Android cannot read a value past about 2 MB. At 3 bytes a UTF-16 unit, a part stays under 1 MB.
const PART_LENGTH = 300_000;

const partKey = (key: string, index: number): string => (index === 0 ? key : `${key}#${index}`);

/** The keys of each value's parts, by the value's own key. */
export function groupParts(keys: readonly string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const key of keys) {
    const base = key.replace(/#\d+$/, '');
    groups.set(base, [...(groups.get(base) ?? []), key]);
  }
  return groups;
}

/** Splits text over `key`, `key#1`, `key#2`…, never between the two halves of an emoji. */
export function splitIntoParts(key: string, text: string): Entry[] {
  const parts: Entry[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push([partKey(key, parts.length), text.slice(start, end)]);
    start = end;
  }
  return parts;
}

export function joinParts(key: string, values: ReadonlyMap<string, string>): string {
  let text = '';
  for (let index = 0; values.has(partKey(key, index)); index += 1) text += values.get(partKey(key, index));
  return text;
}
