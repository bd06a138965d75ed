import { z } from 'zod';
import { BODY_ENTITIES } from '../../domain/backup/entities/body';
import { day } from '../../domain/backup/entities/fields';
import { FINANCE_ENTITIES } from '../../domain/backup/entities/finance';
import { FOCUS_ENTITIES } from '../../domain/backup/entities/focus';
import { HABIT_ENTITIES } from '../../domain/backup/entities/habits';
import { PROGRESS_ENTITIES } from '../../domain/backup/entities/progress';
import { TASK_ENTITIES } from '../../domain/backup/entities/tasks';
import { type Entity, single } from '../../domain/backup/entity';
import type { Records } from '../state';

/** What a backup holds. Community data belongs to the account, and stays as it is through a restore. */
export type OwnRecords = Omit<Records, `community${string}`>;

/** A collection with no entry here is a type error. */
const ENTITY_OF: { [Key in keyof OwnRecords]: Entity<OwnRecords[Key]> } = {
  ...PROGRESS_ENTITIES,
  ...HABIT_ENTITIES,
  ...TASK_ENTITIES,
  ...FOCUS_ENTITIES,
  ...BODY_ENTITIES,
  ...FINANCE_ENTITIES,
  lastBackups: single('LastBackups', z.object({ records: day.optional(), full: day.optional() })),
};

export const ENTITIES = Object.entries(ENTITY_OF) as [keyof OwnRecords, Entity<unknown>][];
