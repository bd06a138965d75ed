import { type Refusal, isRefusal, refuse } from '../common/refusal';

/** The marks that the person's locale writes numbers with. */
export interface NumberMarks {
  decimal: string;
  group: string;
}

export type NumberRefusal = Refusal<
  'required' | 'notANumber' | 'ambiguousNumber' | 'tooManyDecimals' | 'numberTooLarge'
>;

const GROUPED = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Arabic-Indic, Persian, Devanagari, Bengali, Thai, Tibetan and Burmese keypads type their own digits.
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040];

function plainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = DIGIT_ZEROS.find((each) => code >= each && code <= each + 9);
  return zero === undefined ? character : String(code - zero);
}

/** The same text in ASCII digits and marks, without the invisible characters that a paste brings along. */
export const plainNumerals = (text: string): string =>
  text
    // Full-width forms only: normalising everything would read "10²" as 102.
    .replace(/[\uff01-\uffee]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u1049]/g, plainDigit)
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/\u060c/g, ',')
    .replace(/[\s'’\u066c]+/g, ' ');

/** Where the decimals begin, or -1 when the last mark only groups thousands. */
function decimalMarkIndex(digits: string, decimals: number, marks: NumberMarks): number | NumberRefusal {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits.charAt(index);
  if (index < 0 || digits.indexOf(mark) !== index) return -1;
  if (!COULD_BE_THOUSANDS.test(digits)) return index;
  if (mark === plainNumerals(marks.group)) return -1;
  const readsAsDecimal = mark === plainNumerals(marks.decimal) && (decimals >= 3 || !digits.endsWith('0'));
  return readsAsDecimal
    ? index
    : refuse('ambiguousNumber', undefined, { typed: digits, whole: digits.replace(mark, '') });
}

/** Reads a number as people type it into whole units of 10^-decimals, with no float: "12,50" is 1250. */
export function parseScaled(text: string, decimals: number, marks: NumberMarks): number | NumberRefusal {
  const typed = plainNumerals(text).trim();
  if (typed === '') return refuse('required');
  const digits = typed.replace(/^[-+] ?/, '');
  const markIndex = decimalMarkIndex(digits, decimals, marks);
  if (isRefusal(markIndex)) return markIndex;

  const whole = markIndex < 0 ? digits : digits.slice(0, markIndex);
  const fraction = markIndex < 0 ? '' : digits.slice(markIndex + 1);
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  if (!wellFormed || whole + fraction === '') return refuse('notANumber');
  if (/[1-9]/.test(fraction.slice(decimals)))
    return refuse('tooManyDecimals', undefined, { count: decimals });

  const scaled = Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (!Number.isSafeInteger(scaled)) return refuse('numberTooLarge');
  return typed.startsWith('-') && scaled > 0 ? -scaled : scaled;
}

export interface NumberRange {
  min: number;
  max: number;
}

export const checkRange = (
  value: number,
  { min, max }: NumberRange,
  field: string,
): Refusal<'outOfRange'> | undefined =>
  value >= min && value <= max ? undefined : refuse('outOfRange', field, { min, max });
