import { textLength } from '../../../contract/textLength';
import { type Refusal, refuse } from '../common/refusal';

export function checkLength(text: string, max: number, field: string): Refusal<'tooLong'> | undefined {
  const count = textLength(text) - max;
  return count > 0 ? refuse('tooLong', field, { max, count }) : undefined;
}

export const checkRequired = (
  text: string,
  max: number,
  field: string,
): Refusal<'required' | 'tooLong'> | undefined =>
  text.trim() === '' ? refuse('required', field) : checkLength(text, max, field);

/** Search ignores letter case and accents: "cafe" finds "Café". */
export const searchable = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

/** Tells whether `searchable` text holds every word of the query, in any order. */
export function matcherFor(query: string): (searchableText: string) => boolean {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => text.includes(word));
}
