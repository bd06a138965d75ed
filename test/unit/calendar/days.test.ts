import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { addDays, daysBetween, weekOf, weekdayOf } from '../../../src/frontend/domain/calendar/day';
import { addMonths, dayIn, daysInMonth } from '../../../src/frontend/domain/calendar/month';
import { createFormats } from '../../../src/frontend/i18n/formats';
import { createZonedClock } from '../../../src/frontend/services/device/zonedClock';
import { ZONES, startPhone } from '../../support/phone';

const clockIn = (zone) => createZonedClock(Date.now, () => zone);

describe.each(ZONES)('with the engine in %s', (zone) => {
  beforeEach(() => vi.stubEnv('TZ', zone));
  afterEach(() => vi.unstubAllEnvs());

  test('days step by the calendar across clock changes', () => {
    expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
    expect(addDays('2027-11-08', -2)).toBe('2027-11-06');
    expect(daysBetween('2027-01-01', '2027-07-01')).toBe(181);
  });

  test('a week is named by its Monday', () => {
    expect(weekdayOf('2027-01-01')).toBe(5);
    expect(['2027-01-01', '2027-01-03', '2027-01-04'].map(weekOf)).toEqual([
      '2026-12-28',
      '2026-12-28',
      '2027-01-04',
    ]);
  });

  test('months know their length and clamp late dates', () => {
    expect(['2027-02', '2028-02', '2027-03', '2027-12'].map(daysInMonth)).toEqual([28, 29, 31, 31]);
    expect([addMonths('2027-01', -1), addMonths('2027-12', 14)]).toEqual(['2026-12', '2029-02']);
    expect(dayIn('2027-02', 31)).toBe('2027-02-28');
  });

  test('a stored day and time are written as they were stored', () => {
    const formats = createFormats({ locale: 'en-GB', uses24Hours: true });
    expect(formats.longDate('2027-01-01', '2027-01-08')).toBe('1 January');
    expect(formats.longDate('2026-12-31', '2027-01-08')).toBe('31 December 2026');
    expect(formats.time('17:05')).toBe('17:05');
  });

  test('the clock agrees with the engine all year, both ways', () => {
    const clock = clockIn(zone);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 365 * 24 * 60 }), (minute) => {
        const date = new Date(Date.UTC(2027, 0, 1, 0, minute));
        const wall = clock.wallClockAt(date.getTime());
        expect(`${wall.day} ${wall.time}:00`).toBe(date.toLocaleString('sv-SE'));
        expect(clock.instantOf(wall)).toBe(new Date(`${wall.day}T${wall.time}`).getTime());
      }),
    );
  });
});

test('a New York evening is still that day', () => {
  expect(clockIn('America/New_York').wallClockAt(Date.parse('2027-01-09T01:00Z'))).toEqual({
    day: '2027-01-08',
    time: '20:00',
  });
});

test('a skipped time comes an hour later, and a repeated one is its first', () => {
  const { instantOf } = clockIn('America/New_York');
  expect(instantOf({ day: '2027-03-14', time: '02:30' })).toBe(Date.parse('2027-03-14T03:30-04:00'));
  expect(instantOf({ day: '2027-11-07', time: '01:30' })).toBe(Date.parse('2027-11-07T01:30-04:00'));
});

test('today follows the phone into another zone, backwards too', async () => {
  const phone = await startPhone({ at: '2027-01-08 10:00', zone: 'Pacific/Kiritimati' });
  phone.flyTo('Pacific/Pago_Pago');
  expect(phone.state).toMatchObject({ today: '2027-01-07', time: '09:00' });
});

test.each([
  ['de-DE', /^17$/],
  ['ja-JP', /^17$/],
  ['en-US', /^5\sPM$/],
])('the hour picker in %s writes 17:00 as %s', (locale, written) => {
  expect(createFormats({ locale, uses24Hours: null }).hour('17:00')).toMatch(written);
});
