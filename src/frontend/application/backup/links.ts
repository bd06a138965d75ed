import { BackupFault } from '../../domain/backup/fault';
import { allRows, findRow, shardsOf } from '../../domain/common/byMonth';
import type { OwnRecords } from './entities';
import { photoNamesIn } from './photos';

type Link = [
  from: string,
  ids: readonly (string | null | undefined)[],
  to: string,
  rows: readonly { id: string }[],
];

/** Only the links that the app keeps whole. XP, focus time and workouts outlive what they name. */
function linksIn(records: OwnRecords): Link[] {
  const { habits, habitLogs, accounts, envelopes, financeGoals, budgets, plannedBills } = records;
  const transactions = allRows(records.transactions);
  const allocations = shardsOf(budgets).flatMap((budget) => budget.allocations);
  // prettier-ignore
  return [
    ['HabitLog', shardsOf(habitLogs).flatMap(Object.keys), 'Habit', habits],
    ['Transaction', transactions.flatMap((row) => [row.accountId, row.toAccountId]), 'Account', accounts],
    ['Transaction', transactions.flatMap((row) => [row.toGoalId, row.fromGoalId]), 'FinanceGoal', financeGoals],
    ['Transaction', transactions.map((row) => row.envelopeId), 'Envelope', envelopes],
    ['Budget', allocations.map((row) => row.envelopeId), 'Envelope', envelopes],
    ['PlannedBill', plannedBills.map((row) => row.envelopeId), 'Envelope', envelopes],
    ['FinanceGoal', financeGoals.map((row) => row.auto?.sourceAccountId), 'Account', accounts],
  ];
}

/** Throws where rows that are each valid disagree with one another. */
export function checkLinks(records: OwnRecords): void {
  for (const [from, ids, to, rows] of linksIn(records)) {
    const known = new Set(rows.map((row) => row.id));
    const id = ids.find((each) => each && !known.has(each));
    if (id) throw new BackupFault('backupDangles', { from, to, id });
  }
  if (records.taskDraft && findRow(records.tasks, records.taskDraft.id))
    throw new BackupFault('backupRepeats', { place: 'TaskDraft' });
  const shared = photoNamesIn(records)
    .sort()
    .find((name, index, names) => name === names[index + 1]);
  if (shared) throw new BackupFault('backupRepeats', { place: shared });
}
