import { findCurrency } from './currencies';

/** Whole minor units of the profile's currency: 1690 is $16.90, and ¥1,690. */
export type Money = number;

/** The most that one amount may be, in major units, so that it still fits after a change of currency. */
export const LARGEST_FACE_VALUE = 10_000_000_000;

const USUAL_DECIMALS = 2;

export const decimalsOf = (currency: string): number => findCurrency(currency)?.decimals ?? USUAL_DECIMALS;

export const largestAmount = (currency: string): Money => LARGEST_FACE_VALUE * 10 ** decimalsOf(currency);

/** Rounded down and capped, so that 100 always means all of it. */
export const percentOf = (part: Money, whole: Money): number =>
  part > 0 ? Math.min(100, Math.floor((100 * part) / whole)) : 0;
