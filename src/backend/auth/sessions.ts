import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Admission } from '../../contract/schemas/auth';
import type { Member } from '../../contract/schemas/members';
import { memberFields } from '../account/memberFields';
import type { Context } from '../context';
import type { Queries } from '../database/connection';
import { members, sessions } from '../database/tables';
import { MINUTES_IN_DAY, minutesAfter } from '../time';
import { fingerprint, randomSecret } from './secrets';

const SESSION_MINUTES = 90 * MINUTES_IN_DAY;

export async function admit(tx: Queries, user: Member, time: Date): Promise<Admission> {
  const token = randomSecret();
  await tx.insert(sessions).values({
    tokenHash: fingerprint(token),
    memberId: user.id,
    expiresAt: minutesAfter(time, SESSION_MINUTES),
  });
  return { token, user };
}

/** For a prepared statement, which `sessionValues` fills in. */
export const isLiveSession = and(
  eq(sessions.tokenHash, sql.placeholder('hash')),
  gt(sessions.expiresAt, sql.placeholder('time')),
);

export const sessionValues = (token: string, time: Date): { hash: string; time: string } => ({
  hash: fingerprint(token),
  time: time.toISOString(),
});

export function sessionReader({ db, now }: Context): (token: string) => Promise<Member | undefined> {
  const query = db
    .select(memberFields)
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(isLiveSession)
    .prepare('session');
  return async (token) => (await query.execute(sessionValues(token, now())))[0];
}

/** A sign-in in use lives on. It is written at most once a day. */
export async function prolongSession({ db, now }: Context, token: string): Promise<void> {
  const expiresAt = minutesAfter(now(), SESSION_MINUTES);
  const isDue = lt(sessions.expiresAt, minutesAfter(expiresAt, -MINUTES_IN_DAY));
  await db
    .update(sessions)
    .set({ expiresAt })
    .where(and(eq(sessions.tokenHash, fingerprint(token)), isDue));
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, fingerprint(token)));
}
