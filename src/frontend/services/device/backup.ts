import type { BackupServices } from '../types/backup';
import { readAbout } from './about';
import { deviceFiles } from './files';
import { createSystemPages } from './systemPages';

export const createBackupServices = (): BackupServices => ({
  files: deviceFiles,
  systemPages: createSystemPages(),
  about: readAbout(),
});
