import type { BackupKind } from '../../domain/backup/records';
import type { Day } from '../../domain/calendar/day';
import type { State } from '../state';

/** With no day, that kind counts as never made. */
const noteBackup = (state: State, { kind, day }: { kind: BackupKind; day: Day | undefined }): State => ({
  ...state,
  lastBackups: { ...state.lastBackups, [kind]: day },
});

export const backupHandlers = { 'backup/note': noteBackup };
