import { afterEach, expect, test, vi } from 'vitest';
import { createFormats } from '../../../src/frontend/i18n/formats';

/** Makes one of Intl's formats behave as it does on Hermes, whatever it is asked for. */
function forceOptions(name, forced) {
  const Format = Intl[name];
  vi.spyOn(Intl, name).mockImplementation(function (locale, options) {
    return new Format(locale, { ...options, ...forced });
  });
}

afterEach(() => vi.restoreAllMocks());

test('the hour after midnight is 00, although Android counts it as 24', () => {
  forceOptions('DateTimeFormat', { hourCycle: 'h24' });
  const { time, hour } = createFormats({ locale: 'en-US', uses24Hours: true });
  expect([time('00:24'), time('12:24'), hour('00:00')]).toEqual(['00:24', '12:24', '00']);
});

test.each(['th-TH', 'th-TH-u-fw-mon', 'th-TH-u-ca-buddhist', 'th-TH-x-own'])(
  'years are Gregorian in %s, although iOS ignores the calendar option',
  (locale) => {
    forceOptions('DateTimeFormat', { calendar: undefined });
    expect(createFormats({ locale }).month('2027-01')).toContain('2027');
  },
);

test('a short day of another year gives up its weekday for the year', () => {
  const { shortDay } = createFormats({ locale: 'en-GB' });
  expect(shortDay('2027-01-04', '2027-01-08')).toMatch(/^Mon,? 4 Jan$/);
  expect(shortDay('2026-12-28', '2027-01-08')).toBe('28 Dec 2026');
});
