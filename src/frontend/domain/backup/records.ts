export type BackupRecords = object;

export const NO_BACKUP_RECORDS: BackupRecords = {};
