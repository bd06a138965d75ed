import { memoLatest } from '../../domain/common/memo';
import { type Books, NO_FINANCE_RECORDS } from '../../domain/finance/records';
import type { State } from '../state';

const KEYS = [...Object.keys(NO_FINANCE_RECORDS), 'today'] as (keyof Books)[];

const slotFor = memoLatest<unknown[], { books?: Books }>(() => ({}));

/** One object until money or the day changes, so that a tick on Home leaves every cached figure valid. */
export const booksOf = (state: State): Books => (slotFor(...KEYS.map((key) => state[key])).books ??= state);
