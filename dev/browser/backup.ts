import type { BackupServices } from '../../src/frontend/services/types/backup';

export const createBrowserBackupServices = (): BackupServices => ({});
