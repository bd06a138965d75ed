import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { inspectBackup } from '../../../src/frontend/application/backup';
import { explain } from '../../../src/frontend/i18n/explain';
import { edited, fixture } from './fixture';
import { fileOf, inspect, quietly } from './owner';

const text = String(fixture('backup.json'));
const zip = fixture('backup.zip');
const entries = unzipSync(zip);
const [, photoPath] = Object.keys(entries);
const photo = photoPath.replace('photos/', '');

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

function zipWith(change) {
  const bytes = Buffer.from(zip);
  change(bytes, bytes.indexOf('PK\x01\x02'));
  return bytes;
}

describe('a file that was saved again restores the same', () => {
  test.each([
    ['with a BOM', `\ufeff${text}`],
    ['with CRLF', text.replaceAll('\n', '\r\n')],
    ['with tabs and blank lines around it', `\n\n${JSON.stringify(JSON.parse(text), null, '\t')}\n\n`],
    ['on one line with its keys reversed', JSON.stringify(JSON.parse(text), reversedKeys)],
    [
      'with escapes for all but ASCII',
      text.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
    ],
    ['with whole numbers as decimals', text.replace(/"xp":(\d+)/g, '"xp":$1.0')],
  ])('%s', async (_, variant) => {
    expect(await inspect(variant)).toEqual(await inspect(text));
    expect(await inspect(variant)).toHaveProperty('records');
  });

  test.each(['Backup/', 'Backup\\'])('unpacked and zipped again under %s', async (folder) => {
    const moved = Object.entries(entries).flatMap(([path, bytes]) => [
      [folder + path, bytes],
      [`__MACOSX/${path.replace(/[^/]+$/, '._$&')}`, Uint8Array.of(0, 5)],
    ]);
    const { records, photos } = await inspect(zipSync(Object.fromEntries(moved.reverse())));
    expect(records).toEqual((await inspect(zip)).records);
    expect(await photos.get(photo)()).toEqual(entries[photoPath]);
  });
});

// prettier-ignore
test.each([
  ['an empty file', '', 'The file is empty.'],
  ['a cut-off export', text.slice(0, text.indexOf('"priority"')), 'cut off before its end'],
  ['a cut-off zip', zip.subarray(0, -30), 'cut off before its end'],
  ['a stray comma', text.replace('"version": 1,', '"version": 1,,'), 'not valid JSON'],
  ['text around the JSON', `My backup:\n${text}\nRegards`, 'not valid JSON'],
  ['another app’s JSON', '{"version":1,"habits":[]}', 'not a Hardwon backup'],
  ['a spreadsheet', 'date;weight\n2027-01-08;82', 'not a Hardwon backup'],
  ['another zip', zipSync({ 'notes.txt': Uint8Array.of(65) }), 'not a Hardwon backup'],
  ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le'), 'save it again as UTF-8'],
  ['Latin-1', Buffer.from(text, 'latin1'), 'save it again as UTF-8'],
  ['a newer version', '{"app":"Hardwon","version":2}', 'A newer version of Hardwon'],
  ['a missing collection', edited((file) => delete file.Account), '“Account” is missing'],
  ['a day that never was', edited((file) => (file.HabitLog[1].date = '2027-02-29')), '“HabitLog 2 › date”'],
  ['a day in the year 1', edited((file) => (file.Habit[0].schedules[0].from = '0001-01-01')), '“Habit 1 › schedules 1 › from”'],
  ['half a cent', edited((file) => (file.Transaction[0].amount = 16.5)), '“Transaction 1 › amount”'],
  ['a done task that was never paid', edited((file) => Object.assign(file.Task[0], { column: 'done', award: null })), '“Task 1 › award”'],
  ['a photo outside the photo folder', edited((file) => (file.Measurement[0].photoName = '../a.jpg')), '“Measurement 1 › photoName”'],
  ['a repeated row', edited((file) => file.Task.unshift(file.Task[0])), '“Task 2” is in the file twice.'],
  ['ticks of no habit', edited((file) => file.Habit.shift()), 'A row of HabitLog names the Habit'],
  ['money in no account', edited((file) => file.Account.shift()), 'A row of Transaction names the Account'],
  ['a lost XP event', edited((file) => file.XpEvent.shift()), 'but its XP events add up to'],
  ['a zip without its photo', zipSync({ 'hardwon.json': entries['hardwon.json'] }), `“${photo}” is missing from the zip`],
  ['one changed bit in a photo', zipWith((bytes, directory) => (bytes[directory - 20] ^= 1)), `“${photo}” is damaged`],
  ['a zip with a password', zipWith((bytes, directory) => (bytes[directory + 8] |= 1)), 'locked with a password'],
  ['a zip that unpacks past the limit', zipWith((bytes, directory) => bytes.writeUInt32LE(151e6, directory + 24)), 'takes 151 MB. The limit is 150 MB.'],
])('%s is refused with its cause', async (_, content, words) => {
  expect(explain(await inspect(content))).toContain(words);
});

test.each(
  [
    [text, 150e6 + 1, 'The limit is 150 MB.'],
    [zip, 4000e6 + 1, 'The limit is 4,000 MB.'],
  ].map(([content, size, words]) => ({ content, size, words })),
)('a file of $size bytes is refused without being read', async ({ content, size, words }) => {
  const readAt = vi.fn(fileOf(content).readAt);
  expect(explain(await inspectBackup({ size, readAt }, quietly))).toContain(words);
  expect(readAt.mock.calls).toEqual([[0, 2]]);
});
