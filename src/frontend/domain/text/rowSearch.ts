import { memoByIdentity, memoLatest } from '../common/memo';
import { matcherFor, searchable } from './typedText';

type RowSearch<Row> = (rows: readonly Row[], query: string) => readonly Row[];

/** Searches one month at a time, and remembers each row's words and each month's answer to the latest query. */
export function rowSearch<Row extends object>(wordsOf: (row: Row) => readonly unknown[]): RowSearch<Row> {
  const textOf = memoByIdentity((row: Row) => searchable(wordsOf(row).join(' ')));
  const finderFor = memoLatest((query: string) => {
    const matches = matcherFor(query);
    return memoByIdentity((rows: readonly Row[]) => rows.filter((row) => matches(textOf(row))));
  });
  return (rows, query) => (query.trim() === '' ? rows : finderFor(query)(rows));
}
