import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { attemptCounts, platformAttempts, resetCodes, sessions } from './tables';

/** Only frees space: every read checks the expiry for itself. */
export async function sweepExpired({ db, now }: Context): Promise<void> {
  for (const table of [sessions, resetCodes, platformAttempts, attemptCounts]) {
    await db.delete(table).where(lte(table.expiresAt, now()));
  }
}
