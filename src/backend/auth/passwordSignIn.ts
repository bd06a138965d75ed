import { and, eq } from 'drizzle-orm';
import type { Admission, Credentials, Registration } from '../../contract/schemas/auth';
import { memberFields, named } from '../account/memberFields';
import type { Context } from '../context';
import { atomically } from '../database/connection';
import { onlyRow } from '../database/rows';
import { members } from '../database/tables';
import { Failure } from '../failure';
import { PASSWORD_TRIES, forgetTries, spendTry } from './allowances';
import { matchesSlowHash, slowHash } from './secrets';
import { admit } from './sessions';

export async function enrol(
  { db, now }: Context,
  { email, password, nickname }: Registration,
): Promise<Admission> {
  const passwordHash = await slowHash(password);
  return atomically(db, async (tx) => {
    const member = await tx
      .insert(members)
      .values({ email, passwordHash, ...named(nickname) })
      .returning(memberFields)
      .then(onlyRow());
    return admit(tx, member, now());
  });
}

export async function signInByPassword(
  context: Context,
  { email, password }: Credentials,
): Promise<Admission> {
  const { db, now } = context;
  await spendTry(context, PASSWORD_TRIES, email);
  const [found] = await db
    .select({ hash: members.passwordHash })
    .from(members)
    .where(eq(members.email, email));
  const hash = found?.hash;
  if (!(await matchesSlowHash(password, hash)) || !hash) throw new Failure('wrongCredentials');

  return atomically(db, async (tx) => {
    // A reset may have replaced the password while it was being checked.
    const member = await tx
      .select(memberFields)
      .from(members)
      .where(and(eq(members.email, email), eq(members.passwordHash, hash)))
      .for('share')
      .then(onlyRow('wrongCredentials'));
    await forgetTries(tx, [PASSWORD_TRIES], email);
    return admit(tx, member, now());
  });
}
