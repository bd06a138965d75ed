import { BACKUP_APP, BACKUP_VERSION } from '../../domain/backup/format';
import { sumOf } from '../../domain/common/lists';
import { respectOf } from '../../domain/progress/respect';
import { totalXp } from '../../domain/xp/ledger';
import { levelAt } from '../../domain/xp/level';
import type { AppendBytes } from '../../services/types/files';
import type { State } from '../state';
import { ENTITIES } from './entities';
import type { Report } from './progress';

const ROWS_AT_ONCE = 1000;

function contentsOf(state: State, photos: readonly string[]): [string, unknown][] {
  const xp = totalXp(state.xpEvents);
  return Object.entries({
    app: BACKUP_APP,
    version: BACKUP_VERSION,
    exported: { day: state.today, time: state.time },
    ...Object.fromEntries(ENTITIES.map(([key, { name, toFile }]) => [name, toFile(state[key])])),
    Profile: { ...state.profile, totalXp: xp, level: levelAt(xp).level, respect: respectOf(state) },
    photos,
  });
}

/** Writes the JSON file with one row a line, never holding more than a few of them as text. */
export async function writeRecords(
  state: State,
  photos: readonly string[],
  append: AppendBytes,
  report: Report,
): Promise<void> {
  const encoder = new TextEncoder();
  const write = (text: string): void => append(encoder.encode(text));
  const contents = contentsOf(state, photos);
  const rowCount = sumOf(contents, ([, value]) => (Array.isArray(value) ? value.length : 0));
  let written = 0;

  async function writeRows(rows: readonly unknown[]): Promise<void> {
    for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
      const lines = rows.slice(start, start + ROWS_AT_ONCE).map((row) => `\n    ${JSON.stringify(row)}`);
      write((start === 0 ? '[' : ',') + lines.join());
      written += lines.length;
      await report(written / rowCount);
    }
    write('\n  ]');
  }

  for (const [index, [name, value]] of contents.entries()) {
    write(`${index === 0 ? '{' : ','}\n  "${name}": `);
    if (Array.isArray(value) && value.length > 0) await writeRows(value);
    else write(JSON.stringify(value));
  }
  write('\n}\n');
}
