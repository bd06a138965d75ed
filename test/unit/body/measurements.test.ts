import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  newestEntries,
  pairOf,
  readingsWithin,
  suggestedPair,
  trendOf,
} from '../../../src/frontend/domain/body/measurements';
import { BODY_RANGES } from '../../../src/frontend/domain/body/records';
import {
  changeInUnit,
  fieldText,
  inUnit,
  readQuantity,
  steppedText,
} from '../../../src/frontend/domain/body/units';
import { explain } from '../../../src/frontend/i18n/explain';
import { ZONES, startPhone } from '../../support/phone';
import { ENGLISH, GERMAN, entryForm, switchUnits } from './gym';

const addEntry = (phone, typed, details = {}) =>
  phone.act('measurement/save', entryForm(phone, typed, details));
const tryEntry = (phone, typed, details = {}) =>
  phone.attempt('measurement/save', entryForm(phone, typed, details));
const entriesOf = (phone) => newestEntries(phone.state.measurements);

describe('units', () => {
  test('180 lb is kept as exact kilograms and reads 180 after a restart', async () => {
    const phone = await startPhone();
    switchUnits(phone, 'imperial');
    addEntry(phone, { weightKg: '180', waistCm: '34.25' });
    await phone.restart();
    const [{ weightKg, waistCm }] = entriesOf(phone);
    expect(weightKg).toBeCloseTo(81.6466266, 9);
    expect(waistCm).toBeCloseTo(86.995, 9);
    expect([inUnit(weightKg, 'lb'), inUnit(waistCm, 'in'), inUnit(weightKg, 'kg')]).toEqual([
      180, 34.25, 81.6,
    ]);
  });

  test('any amount returns to its field as it was typed', () => {
    const units = fc.constantFrom('kg', 'lb', 'cm', 'in');
    fc.assert(
      fc.property(fc.nat(29_000), units, fc.constantFrom(ENGLISH, GERMAN), (hundredths, unit, marks) => {
        const text = fieldText(hundredths / 100, marks);
        const stored = readQuantity(text, { field: 'any', unit, range: BODY_RANGES.loadKg }, marks);
        expect(fieldText(inUnit(stored, unit), marks)).toBe(text);
      }),
    );
  });

  test('editing one value in other units leaves the rest exactly as stored', async () => {
    const phone = await startPhone();
    const id = addEntry(phone, { weightKg: '82.37', waistCm: '90.1', armCm: '36' });
    switchUnits(phone, 'imperial');
    addEntry(phone, { chestCm: '40', armCm: ' ' }, { id });
    expect(entriesOf(phone)).toMatchObject([
      { id, weightKg: 82.37, waistCm: 90.1, chestCm: 101.6, armCm: null },
    ]);
  });

  test.each([
    ['60', 2.5, ENGLISH, '62.5'],
    ['60.1', 2.5, GERMAN, '62,6'],
    ['1,25', -2.5, GERMAN, '0'],
    ['', 2.5, ENGLISH, '0'],
  ])('stepping "%s" by %d', (text, step, marks, stepped) => {
    expect(steppedText(text, step, 0, marks)).toBe(stepped);
  });
});

describe('the entry form', () => {
  test.each(['93,5', ' 93.50 ', '\ufeff93.5', '93,5 kg', '93.5KG '])(
    'reads "%s" as 93.5',
    async (weightKg) => {
      const phone = await startPhone();
      addEntry(phone, { weightKg });
      expect(entriesOf(phone)[0].weightKg).toBe(93.5);
    },
  );

  test.each([
    ['metric', { weightKg: '180 lb' }, 'weightKg', 'Type a number, with no words or symbols.'],
    ['metric', { weightKg: '935' }, 'weightKg', 'Enter 20 to 500 kg.'],
    ['imperial', { weightKg: '1805' }, 'weightKg', 'Enter 45 to 1102 lb.'],
    ['metric', { weightKg: '80', waistCm: '0' }, 'waistCm', 'Enter 30 to 300 cm.'],
    ['metric', { armCm: '-36' }, 'armCm', 'Enter 10 to 100 cm.'],
    ['metric', { weightKg: 'heavy' }, 'weightKg', 'Type a number, with no words or symbols.'],
    ['metric', { weightKg: ' ' }, 'weightKg', 'Enter at least one value, or add a photo.'],
  ])('refuses %s %j', async (units, typed, field, message) => {
    const phone = await startPhone();
    switchUnits(phone, units);
    const refusal = tryEntry(phone, typed);
    expect([refusal.field, explain(refusal)]).toEqual([field, message]);
    expect(entriesOf(phone)).toEqual([]);
  });

  test('takes a photo with no values', async () => {
    const phone = await startPhone();
    addEntry(phone, {}, { photoName: 'a.jpg' });
    expect(entriesOf(phone)).toMatchObject([{ photoName: 'a.jpg', weightKg: null }]);
  });

  test.each(ZONES)('takes tomorrow only once midnight has passed in %s', async (zone) => {
    const phone = await startPhone({ zone, at: '2027-01-08 23:59' });
    const tomorrow = () => tryEntry(phone, { weightKg: '80' }, { date: '2027-01-09' });
    expect(tomorrow()).toMatchObject({ refused: 'entryInFuture', field: 'date' });
    phone.wait(60);
    expect(tomorrow().refused).toBeUndefined();
  });

  test('still edits an entry whose day lies ahead after a flight west', async () => {
    const phone = await startPhone({ zone: 'Pacific/Kiritimati' });
    const id = addEntry(phone, { weightKg: '80' });
    phone.flyTo('Pacific/Pago_Pago');
    addEntry(phone, { weightKg: '81' }, { id, date: '2027-01-08' });
    expect([phone.state.today, entriesOf(phone)[0].weightKg]).toEqual(['2027-01-07', 81]);
  });

  test('moves an entry to another month without a copy, and does not revive a deleted one', async () => {
    const phone = await startPhone();
    const id = addEntry(phone, { weightKg: '80' });
    addEntry(phone, {}, { id, date: '2026-12-30' });
    await phone.restart();
    expect(entriesOf(phone)).toMatchObject([{ id, date: '2026-12-30', weightKg: 80 }]);
    phone.act('measurement/delete', { id });
    expect(tryEntry(phone, { weightKg: '80' }, { id }).refused).toBe('gone');
  });
});

describe('trends', () => {
  test('a blank waist between 90 and 88 leaves two points', async () => {
    const phone = await startPhone();
    addEntry(phone, { waistCm: '88' }, { date: '2027-01-08' });
    addEntry(phone, { waistCm: '90' }, { date: '2026-12-25' });
    addEntry(phone, { weightKg: '80', waistCm: '' }, { date: '2027-01-01' });
    expect(trendOf(phone.state.measurements, 'waistCm')).toEqual([
      { day: '2026-12-25', value: 90 },
      { day: '2027-01-08', value: 88 },
    ]);
  });

  test('the latest weight is the last one saved on the latest day that has one', async () => {
    const phone = await startPhone();
    addEntry(phone, { weightKg: '81' });
    addEntry(phone, { weightKg: '80.5' });
    addEntry(phone, { armCm: '36' });
    addEntry(phone, { weightKg: '83' }, { date: '2027-01-02' });
    expect(trendOf(phone.state.measurements, 'weightKg', 1)).toEqual([{ day: '2027-01-08', value: 80.5 }]);
  });

  test('a period goes back by calendar months', () => {
    const days = ['2026-03-30', '2026-03-31', '2026-12-31', '2027-02-27', '2027-02-28'];
    const readings = days.map((day) => ({ day, value: 80 }));
    const firstDays = ['month', 'quarter', 'year', 'all'].map(
      (span) => readingsWithin(readings, span, '2027-03-31')[0].day,
    );
    expect(firstDays).toEqual(['2027-02-28', '2026-12-31', '2026-03-31', '2026-03-30']);
  });
});

describe('comparing', () => {
  test('82.4 then 80.1 is −2.3 in whichever order they are chosen, and earns nothing', async () => {
    const phone = await startPhone();
    const after = addEntry(phone, { weightKg: '80.1' }, { photoName: 'b.jpg' });
    const before = addEntry(phone, { weightKg: '82.4' }, { photoName: 'a.jpg', date: '2027-01-01' });
    for (const ids of [
      [before, after],
      [after, before],
    ]) {
      const { earlier, later } = pairOf(phone.state.measurements, ids);
      expect(changeInUnit(earlier.weightKg, later.weightKg, 'kg')).toBe(-2.3);
    }
    expect([phone.xp, phone.state.achievements]).toEqual([0, []]);
  });

  test('opens on the first and last photo when there are two', async () => {
    const phone = await startPhone();
    const ids = [null, 'a.jpg', 'b.jpg', null].map((photoName) =>
      addEntry(phone, { weightKg: '80' }, { photoName }),
    );
    expect(suggestedPair(phone.state.measurements)).toMatchObject({
      earlier: { id: ids[1] },
      later: { id: ids[2] },
    });
    phone.act('measurement/delete', { id: ids[1] });
    expect(suggestedPair(phone.state.measurements)).toMatchObject({
      earlier: { id: ids[0] },
      later: { id: ids[3] },
    });
  });
});

test('the measuring achievement counts days, not entries', async () => {
  const phone = await startPhone({ at: '2027-01-10' });
  for (const day of [1, 1, 1, 2, 3, 4, 5, 6, 7, 8, 9])
    addEntry(phone, { weightKg: '80' }, { date: `2027-01-0${day}` });
  expect(phone.xp).toBe(0);
  addEntry(phone, { weightKg: '80' });
  expect(phone.state.achievements).toMatchObject([{ code: 'daysMeasured10' }]);
});
