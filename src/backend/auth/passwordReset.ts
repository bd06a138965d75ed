import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { RESET_CODE } from '../../contract/limits';
import type { Admission, PasswordReset } from '../../contract/schemas/auth';
import { memberFields } from '../account/memberFields';
import type { Context } from '../context';
import { atomically } from '../database/connection';
import { onlyRow } from '../database/rows';
import { members, resetCodes, sessions } from '../database/tables';
import { Failure } from '../failure';
import type { Mailer } from '../mail/mailer';
import { resetMail } from '../mail/resetMail';
import { minutesAfter } from '../time';
import { PASSWORD_TRIES, forgetTries } from './allowances';
import { matchesSlowHash, slowHash } from './secrets';
import { admit } from './sessions';

export async function mailResetCode({ db, now }: Context, mailer: Mailer, email: string): Promise<void> {
  const [member] = await db.select({ id: members.id }).from(members).where(eq(members.email, email));
  if (!member) return;

  const code = String(randomInt(10 ** RESET_CODE.digits)).padStart(RESET_CODE.digits, '0');
  const fresh = {
    codeHash: await slowHash(code),
    tries: 0,
    expiresAt: minutesAfter(now(), RESET_CODE.minutes),
  };
  await db
    .insert(resetCodes)
    .values({ memberId: member.id, ...fresh })
    .onConflictDoUpdate({ target: resetCodes.memberId, set: fresh });
  await mailer.send(resetMail(email, code));
}

export async function resetPassword(
  { db, now }: Context,
  { email, code, password }: PasswordReset,
): Promise<Admission> {
  const [issued] = await db
    .update(resetCodes)
    .set({ tries: sql`${resetCodes.tries} + 1` })
    .from(members)
    .where(
      and(
        eq(members.id, resetCodes.memberId),
        eq(members.email, email),
        gt(resetCodes.expiresAt, now()),
        lt(resetCodes.tries, RESET_CODE.tries),
      ),
    )
    .returning({ memberId: resetCodes.memberId, codeHash: resetCodes.codeHash });
  if (!(await matchesSlowHash(code, issued?.codeHash)) || !issued) throw new Failure('wrongCode');

  const passwordHash = await slowHash(password);
  return atomically(db, async (tx) => {
    const member = await tx
      .update(members)
      .set({ passwordHash })
      .where(eq(members.id, issued.memberId))
      .returning(memberFields)
      .then(onlyRow('wrongCode'));
    // Of two requests with the right code, only the one that deletes it goes on.
    await tx
      .delete(resetCodes)
      .where(and(eq(resetCodes.memberId, member.id), eq(resetCodes.codeHash, issued.codeHash)))
      .returning()
      .then(onlyRow('wrongCode'));
    await tx.delete(sessions).where(eq(sessions.memberId, member.id));
    await forgetTries(tx, [PASSWORD_TRIES], email);
    return admit(tx, member, now());
  });
}
