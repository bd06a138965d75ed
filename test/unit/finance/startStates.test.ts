import { expect, test } from 'vitest';
import { livedFinance } from '../../../dev/states/finance';
import { createStory } from '../../../dev/states/story';
import { NO_RECORDS } from '../../../src/frontend/application/state';
import { allRows } from '../../../src/frontend/domain/common/byMonth';
import { safeToSpend } from '../../../src/frontend/domain/finance/safeToSpend';
import { startPhone } from '../../support/phone';

test.each(['2027-01-01', '2027-01-25', '2027-03-31', '2028-02-29'])(
  'the sample household has nothing overdue or unanswered on %s',
  async (at) => {
    const { state } = await startPhone({
      at,
      records: (clock) => livedFinance(NO_RECORDS, createStory('sample', clock, 1)),
    });
    const safe = safeToSpend(state);
    expect(safe).toMatchObject({ amount: 1240_00, isUntilPayday: true });
    expect(safe.bills.filter(({ dueOn }) => dueOn < at)).toEqual([]);
    expect(allRows(state.transactions)).toHaveLength(1000);
  },
);
