import { type NumberMarks, plainNumerals } from '../text/typedNumber';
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

  // Hermes on iOS cannot format to parts, so they are read off a written amount.
  function partsOf(display: 'narrowSymbol' | 'symbol'): NumberMarks & { sign: string } {
    const written = plainNumerals(writer(1, display).format(12_345.6));
    const [digits = '', group = marks.group, decimal = marks.decimal] = /12(\D?)345(\D)6/.exec(written) ?? [];
    return { group, decimal, sign: written.replace(digits, '') };
  }

  function moneyMarks(): MoneyMarks {
    const { sign, ...besideSign } = partsOf('narrowSymbol');
    return { ...marks, besideSign, signs: [sign, partsOf('symbol').sign] };
  }

  return {
    currency,
    format: (amount) => write(amount, decimals),
    signed: (amount) => (amount > 0 ? '+' : '') + write(amount, decimals),
    rounded: (amount) => write(amount, 0),
    typed: (amount) => (amount === undefined ? '' : asTyped(amount, currency, marks.decimal)),
    marks: moneyMarks,
  };
}
