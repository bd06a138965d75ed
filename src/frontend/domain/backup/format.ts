export const BACKUP_APP = 'Hardwon';
export const BACKUP_VERSION = 1;

export const RECORDS_IN_ZIP = 'hardwon.json';
export const PHOTOS_IN_ZIP = 'photos/';

/** In megabytes of a million bytes. A plain zip can address no more than 4,294. */
export const BACKUP_LIMITS_MB = { records: 150, zip: 4000, photo: 50 } as const;
