import type { BackupServices } from '../types/backup';

export const createBackupServices = (): BackupServices => ({});
