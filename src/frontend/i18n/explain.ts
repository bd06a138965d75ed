import type { Refusal } from '../domain/common/refusal';
import { t } from '.';
import type { english } from './english';

export type WordedRefusal = Refusal<keyof typeof english.refusals>;

export type WordedOutcome = WordedRefusal | { refused?: undefined };

/** The words for a refusal. A code that has none in the catalogue is a type error here. */
export function explain(refusal: WordedRefusal): string;
export function explain(refusal: WordedRefusal | undefined): string | undefined;
export function explain(refusal: WordedRefusal | undefined): string | undefined {
  return refusal && t(`refusals.${refusal.refused}`, { defaultValue: refusal.refused, ...refusal.values });
}
