import { readFileSync } from 'node:fs';

export const fixture = (name) => readFileSync(`test/fixtures/v1/${name}`);

/** When the fixtures were made, in New York. */
export const FIXTURE_TIME = '2027-01-08 10:10';

/** The fixture's export after a change to its parsed content. */
export function edited(change) {
  const file = JSON.parse(fixture('backup.json'));
  change(file);
  return JSON.stringify(file);
}
