import { type Refusal, isRefusal, refuse } from '../common/refusal';
import { type NumberMarks, type NumberRefusal, parseScaled, plainNumerals } from '../text/typedNumber';
import { LARGEST_FACE_VALUE, type Money, decimalsOf, largestAmount } from './money';

export interface MoneyMarks extends NumberMarks {
  /** How the locale writes the currency, such as "$" and "US$". */
  signs: readonly string[];
  /** The marks that go with a sign: Austria writes 1 000 but € 1.000. */
  besideSign: NumberMarks;
}

export type MoneyRefusal = NumberRefusal | Refusal<'amountTooLarge'>;

const comparable = (text: string): string => plainNumerals(text).trim().toUpperCase();

/** Takes the currency off either end. Another currency's sign stays, so "€5" is never read as $5. */
function withoutCurrency(text: string, signs: readonly string[]): string {
  const typed = comparable(text);
  const [polarity = ''] = /^[-+] ?/.exec(typed) ?? [];
  const rest = typed.slice(polarity.length);
  const longestFirst = signs.map(comparable).sort((a, b) => b.length - a.length);
  const sign = longestFirst.find((each) => rest.startsWith(each) || rest.endsWith(each)) ?? '';
  return polarity + (rest.startsWith(sign) ? rest.slice(sign.length) : rest.slice(0, -sign.length)).trim();
}

/** Reads an amount of any sign, typed or pasted: "−$1,234.50" is -123450. */
export function parseMoney(text: string, currency: string, marks: MoneyMarks): Money | MoneyRefusal {
  const bare = withoutCurrency(text, [currency, ...marks.signs]);
  const amount = parseScaled(
    bare,
    decimalsOf(currency),
    bare === comparable(text) ? marks : marks.besideSign,
  );
  const isTooLarge = isRefusal(amount)
    ? amount.refused === 'numberTooLarge'
    : Math.abs(amount) > largestAmount(currency);
  return isTooLarge ? refuse('amountTooLarge', undefined, { max: LARGEST_FACE_VALUE }) : amount;
}

/** An amount as a field holds it, with no grouping and no currency: 123450 is "1234.50", and 5000 is "50". */
export function asTyped(amount: Money, currency: string, decimalMark: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  const whole = digits.slice(0, digits.length - decimals);
  const fraction = digits.slice(whole.length);
  return (amount < 0 ? '-' : '') + whole + (Number(fraction) > 0 ? decimalMark + fraction : '');
}

/** For keypads that have no minus key. */
export function withOppositeSign(text: string): string {
  const bare = text.trim().replace(/^[-+−–]\s*/, '');
  return comparable(text).startsWith('-') ? bare : `-${bare}`;
}
