import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import type { FailureCode } from '../../contract/failures';

// SQLSTATE classes: connection, authorization, no such database, out of resources, shutting down.
const OUTAGE_STATE = /^(08|28|3D|53|57)/;
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK = '40P01';

const CONSTRAINT_FAILURES: Partial<Record<string, FailureCode>> = {
  members_email_unique: 'emailTaken',
  members_nickname_key_unique: 'nicknameTaken',
  members_provider_subject_unique: 'platformRefused',
};

/** Drizzle's own error quotes the query's values, so only its cause may be shown or logged. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export function databaseFailure(error: unknown): FailureCode | undefined {
  if (!(error instanceof DrizzleQueryError)) return undefined;
  if (!(error.cause instanceof DatabaseError)) return 'unavailable';
  const { code = '', constraint = '' } = error.cause;
  if (OUTAGE_STATE.test(code)) return 'unavailable';
  return code === FOREIGN_KEY_VIOLATION ? 'notFound' : CONSTRAINT_FAILURES[constraint];
}

export const isOutage = (error: unknown): boolean => databaseFailure(error) === 'unavailable';

export function isDeadlock(error: unknown): boolean {
  const cause = withoutQuery(error);
  return cause instanceof DatabaseError && cause.code === DEADLOCK;
}
