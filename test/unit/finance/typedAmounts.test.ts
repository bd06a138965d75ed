import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CURRENCIES } from '../../../src/frontend/domain/money/currencies';
import { decimalsOf, largestAmount, percentOf } from '../../../src/frontend/domain/money/money';
import { createMoneyFormat } from '../../../src/frontend/domain/money/moneyFormat';
import { parseMoney, withOppositeSign } from '../../../src/frontend/domain/money/typedMoney';
import { parseScaled } from '../../../src/frontend/domain/text/typedNumber';

function marksOf(locale) {
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.5);
  const part = (name) => parts.find(({ type }) => type === name).value;
  return { decimal: part('decimal'), group: part('group') };
}
const formatFor = (locale, currency) => createMoneyFormat(locale, marksOf(locale), currency);

function resultOf(text, locale, currency) {
  const amount = parseMoney(text, currency, formatFor(locale, currency).marks());
  return amount.refused ?? amount;
}

test.each([
  ['16.90', 'en-US', 'USD', 1690],
  ['12,50', 'en-US', 'USD', 1250],
  ['1,000', 'en-US', 'USD', 100000],
  ['1.234,56', 'en-US', 'USD', 123456],
  ['1.234,56', 'de-DE', 'EUR', 123456],
  ['1,234.56', 'de-DE', 'EUR', 123456],
  ['1.000', 'de-DE', 'EUR', 100000],
  ['16.9', 'de-DE', 'EUR', 1690],
  ['500', 'en-US', 'JPY', 500],
  ['500.00', 'en-US', 'JPY', 500],
  ['1.500', 'en-US', 'KWD', 1500],
  ['1,500', 'en-US', 'KWD', 1500000],
  ['1.15', 'en-US', 'USD', 115],
  ['.5', 'en-US', 'USD', 50],
  ['12.', 'en-US', 'USD', 1200],
  ['0,500', 'en-US', 'USD', 50],
  ['007', 'en-US', 'USD', 700],
  ['-0', 'en-US', 'USD', 0],
  ['1 234,5', 'fr-FR', 'EUR', 123450],
  ["1'234.50", 'de-CH', 'CHF', 123450],
  ['12,34,567.89', 'en-IN', 'INR', 123456789],
  ['\ufeff \u200b12.50\n', 'en-US', 'USD', 1250],
  ['１２．５', 'ja-JP', 'USD', 1250],
  ['12。5', 'zh-CN', 'CNY', 1250],
  ['١٢٫٥', 'en-US', 'USD', 1250],
  ['$5', 'en-GB', 'USD', 500],
  ['US$ 5', 'en-GB', 'USD', 500],
  ['5 usd', 'en-US', 'USD', 500],
  ['$-5', 'en-US', 'USD', -500],
  ['– 5 €', 'de-DE', 'EUR', -500],
  ['10,000,000,000', 'en-US', 'USD', 1e12],
])('%j in %s and %s is stored as %d', (text, locale, currency, stored) => {
  expect(resultOf(text, locale, currency)).toBe(stored);
});

test.each([
  ['500.5', 'en-US', 'JPY', 'tooManyDecimals'],
  ['1.234', 'en-US', 'USD', 'tooManyDecimals'],
  ['0.0001', 'en-US', 'KWD', 'tooManyDecimals'],
  ['1.000', 'en-US', 'USD', 'ambiguousNumber'],
  ['1,250', 'de-DE', 'EUR', 'ambiguousNumber'],
  ['1.234', 'fr-FR', 'KWD', 'ambiguousNumber'],
  ['10000000000.01', 'en-US', 'USD', 'amountTooLarge'],
  ['-10000000001', 'en-US', 'JPY', 'amountTooLarge'],
  ['  ', 'en-US', 'USD', 'required'],
])('%j in %s and %s is refused as %s', (text, locale, currency, code) => {
  expect(resultOf(text, locale, currency)).toBe(code);
});

test.each([
  '€5',
  '5k',
  '1e3',
  '0x10',
  '10²',
  '1½',
  '1.2.3',
  '1,2,3',
  '12 50',
  '1,23.45',
  '--5',
  '-$-5',
  '5-',
  '2+2',
  '.',
  '-',
  'NaN',
])('%j is no number', (text) => expect(resultOf(text, 'en-US', 'USD')).toBe('notANumber'));

test('a huge paste is refused', () => {
  expect(resultOf('9'.repeat(100_000), 'en-US', 'USD')).toBe('amountTooLarge');
  expect(resultOf(`1${',000'.repeat(25_000)}x`, 'en-US', 'USD')).toBe('notANumber');
});

test('a weight may have a decimal comma', () => {
  expect(parseScaled('93,5', 1, marksOf('en-US'))).toBe(935);
});

test('decimals follow ISO 4217, also where Intl would drop them', () => {
  expect(['USD', 'JPY', 'KWD', 'IQD', 'ALL'].map(decimalsOf)).toEqual([2, 0, 3, 3, 2]);
  expect(formatFor('en-US', 'IQD').format(1250)).toMatch(/1\.250$/);
});

test('amounts are written with a true minus, and zero with no sign', () => {
  const { format, signed, rounded, typed } = formatFor('en-GB', 'USD');
  expect([format(124000), format(-94000), format(-0)]).toEqual(['$1,240.00', '−$940.00', '$0.00']);
  expect([signed(5), rounded(200000)]).toEqual(['+$0.05', '$2,000']);
  expect([5, -123450, 5000, undefined].map(typed)).toEqual(['0.05', '-1234.50', '50', '']);
});

test('the sign button turns any typed sign around', () => {
  expect(['300', '-300', '−300', '+300', ''].map(withOppositeSign)).toEqual([
    '-300',
    '300',
    '300',
    '-300',
    '-',
  ]);
});

test('a share reads 100% only when nothing is missing', () => {
  expect([percentOf(99999, 100000), percentOf(7, 5), percentOf(5, 0), percentOf(0, 0)]).toEqual([
    99, 100, 100, 0,
  ]);
});

const LOCALES =
  'en-US en-IN en-ZA de-DE de-CH de-AT fr-FR fr-CH es-ES pt-BR nl-NL sv-SE pl-PL tr-TR ru-RU ja-JP he-IL ar-EG ar-KW fa-IR bn-BD my-MM';

describe.each(LOCALES.split(' '))('in %s', (locale) => {
  test.each(['JPY', 'USD', 'EUR', 'CHF', 'KWD'])(
    'every written %s amount reads back the same',
    (currency) => {
      const money = formatFor(locale, currency);
      const marks = money.marks();
      const limit = largestAmount(currency);
      const amounts = fc.oneof(...[999, 999_999, limit].map((max) => fc.integer({ min: -max, max })));
      fc.assert(
        fc.property(amounts, (amount) => {
          for (const text of [money.format(amount), money.signed(amount), money.typed(amount)])
            expect(parseMoney(text, currency, marks), text).toBe(amount);
        }),
        { examples: [[0], [1000], [100_000], [1_000_000], [limit]] },
      );
    },
  );
});

test.each(['en-US', 'de-DE', 'ar-EG'])('in %s, the sign of every currency is understood', (locale) => {
  const misread = CURRENCIES.filter(
    ({ code }) => resultOf(formatFor(locale, code).format(-1234560), locale, code) !== -1234560,
  );
  expect(misread).toEqual([]);
});
