import { expect, test } from 'vitest';
import { toRecords } from '../../../src/frontend/application/persistence/documents';
import { UnreadableStore } from '../../../src/frontend/services/types/repository';

test.each([
  ['is not a list', {}],
  ['ends in part of an event', [1, 'habit', 10, 8, 1_799_400_000_000, 1, 'habit']],
])('a month of XP that %s is damage, and never loads as less XP', (_, stored) => {
  expect(() => toRecords(new Map([['xpEvents/2027-01', JSON.stringify(stored)]]))).toThrow(UnreadableStore);
});
