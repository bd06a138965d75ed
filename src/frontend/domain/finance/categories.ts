import { findById } from '../common/lists';
import { recentTransactions } from './history';
import { nameKey, stillOpen, withName } from './lookup';
import type { Books, Transaction } from './records';

/** What a transaction can be filed under: an envelope, or a plain category. */
export interface Filing {
  category: string;
  envelopeId: string | null;
}

/** An envelope's expenses follow it when it is renamed. */
export const categoryOf = (
  { envelopes }: Pick<Books, 'envelopes'>,
  { envelopeId, category }: Transaction,
): string => findById(envelopes, envelopeId)?.name ?? category;

/** An expense filed under an envelope's name goes into that envelope. */
export function filingNamed(books: Books, type: Transaction['type'], category: string): Filing {
  const envelope = type === 'expense' ? withName(stillOpen(books.envelopes), category) : undefined;
  return { category: envelope?.name ?? category, envelopeId: envelope?.id ?? null };
}

/** The most recently used first, then the other envelopes, then the suggestions. */
export function filingsFor(
  books: Books,
  type: Transaction['type'],
  suggestions: readonly string[],
): Filing[] {
  const recent = recentTransactions(books)
    .filter((each) => each.type === type && !each.bill)
    .map((each) => categoryOf(books, each));
  const envelopes = type === 'expense' ? stillOpen(books.envelopes).map(({ name }) => name) : [];
  const filings = new Map<string, Filing>();
  for (const name of new Set([...recent, ...envelopes, ...suggestions])) {
    const key = nameKey(name);
    if (key !== '' && !filings.has(key)) filings.set(key, filingNamed(books, type, name));
  }
  return [...filings.values()];
}
