import type { NumberMarks } from '../text/typedNumber';
import { type Money, decimalsOf } from './money';
import { type MoneyMarks, asTyped } from './typedMoney';

export interface MoneyFormat {
  currency: string;
  /** "$1,240.00" or "−$940.00". */
  format(amount: Money): string;
  /** With a plus before an amount above 0. */
  signed(amount: Money): string;
  /** With no decimals, for a chart's axis. */
  rounded(amount: Money): string;
  /** What a field starts with: empty for no amount. */
  typed(amount: Money | undefined): string;
  /** What `parseMoney` needs to read any of these back. */
  marks(): MoneyMarks;
}

export function createMoneyFormat(locale: string, marks: NumberMarks, currency: string): MoneyFormat {
  const decimals = decimalsOf(currency);
  const writers: Record<string, Intl.NumberFormat> = {};

  // Intl's own decimals differ from ISO 4217 for some currencies, and would hide minor units.
  const writer = (digits: number, display: 'narrowSymbol' | 'symbol'): Intl.NumberFormat =>
    (writers[display + digits] ??= new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: display,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }));

  const write = (amount: Money, digits: number): string =>
    (amount < 0 ? '−' : '') + writer(digits, 'narrowSymbol').format(Math.abs(amount) / 10 ** decimals);

  // Hermes on iOS cannot format to parts, so the sign is what is left of a formatted 1.
  const signOf = (display: 'narrowSymbol' | 'symbol'): string =>
    writer(0, display).format(1).replace((1).toLocaleString(locale), '');

  return {
    currency,
    format: (amount) => write(amount, decimals),
    signed: (amount) => (amount > 0 ? '+' : '') + write(amount, decimals),
    rounded: (amount) => write(amount, 0),
    typed: (amount) => (amount === undefined ? '' : asTyped(amount, currency, marks.decimal)),
    marks: () => ({ ...marks, signs: [signOf('narrowSymbol'), signOf('symbol')] }),
  };
}
