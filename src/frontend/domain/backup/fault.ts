import { type Refusal, refuse } from '../common/refusal';

export type BackupRefusal = Refusal<
  | 'backupEmpty'
  | 'backupTooLarge'
  | 'backupForeign'
  | 'backupNotText'
  | 'backupCutOff'
  | 'backupNotJson'
  | 'backupNewer'
  | 'backupBadValue'
  | 'backupRepeats'
  | 'backupDangles'
  | 'backupXpDiffers'
  | 'backupZipUnreadable'
  | 'backupEntryDamaged'
  | 'backupEntryMissing'
>;

/** Ends the reading of a file at its first fault, however deep that lies. */
export class BackupFault extends Error {
  readonly refusal: BackupRefusal;

  constructor(code: BackupRefusal['refused'], values?: Refusal['values']) {
    super(code);
    this.refusal = refuse(code, undefined, values);
  }
}

export function requireWithin(bytes: number, maxMb: number): void {
  const size = Math.ceil(bytes / 1e6);
  if (size > maxMb) throw new BackupFault('backupTooLarge', { size, max: maxMb });
}

/** `Task 12 › checklist 3 › text`. Rows count from 1. */
export const placeOf = (path: readonly PropertyKey[]): string =>
  path.reduce<string>(
    (place, step) =>
      typeof step === 'number' ? `${place} ${step + 1}` : `${place && `${place} › `}${String(step)}`,
    '',
  );
