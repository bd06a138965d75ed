import { inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connection';
import { onlyRow } from '../database/rows';
import { attemptCounts } from '../database/tables';
import { Failure } from '../failure';
import { minutesAfter } from '../time';
import { fingerprint } from './secrets';

interface Allowance {
  name: string;
  tries: number;
  minutes: number;
}

export const PASSWORD_TRIES: Allowance = { name: 'password', tries: 10, minutes: 15 };
export const RESET_MAILS: Allowance = { name: 'reset', tries: 3, minutes: 60 };
export const triesPerNetwork = (tries: number): Allowance => ({ name: 'network', tries, minutes: 15 });

const keyOf = ({ name }: Allowance, subject: string): string => fingerprint(`${name} ${subject}`);

/** Counts in the database, so all instances share the count, and before the attempt, so a burst cannot outrun it. */
export async function spendTry({ db, now }: Context, allowance: Allowance, subject: string): Promise<void> {
  const time = now();
  const lapsed = lte(attemptCounts.expiresAt, time);
  const { count, expiresAt } = await db
    .insert(attemptCounts)
    .values({ key: keyOf(allowance, subject), count: 1, expiresAt: minutesAfter(time, allowance.minutes) })
    .onConflictDoUpdate({
      target: attemptCounts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attemptCounts.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${attemptCounts.expiresAt} end`,
      },
    })
    .returning()
    .then(onlyRow());
  if (count <= allowance.tries) return;
  const retryAfterSeconds = Math.ceil((expiresAt.getTime() - time.getTime()) / 1000);
  throw new Failure('tooManyRequests', { retryAfterSeconds });
}

export async function forgetTries(tx: Queries, allowances: Allowance[], subject: string): Promise<void> {
  const keys = allowances.map((allowance) => keyOf(allowance, subject));
  await tx.delete(attemptCounts).where(inArray(attemptCounts.key, keys));
}
