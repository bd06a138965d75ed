import { type SQL, and, eq, gt } from 'drizzle-orm';
import { randomPKCECodeVerifier } from 'openid-client';
import type { Provider } from '../../../contract/kinds';
import type { Admission, PlatformAttempt, PlatformProof } from '../../../contract/schemas/auth';
import { memberFields, named } from '../../account/memberFields';
import type { Context } from '../../context';
import { atomically } from '../../database/connection';
import { onlyRow } from '../../database/rows';
import { members, platformAttempts } from '../../database/tables';
import { Failure } from '../../failure';
import { minutesAfter } from '../../time';
import { fingerprint, randomSecret } from '../secrets';
import { admit } from '../sessions';
import type { IdentityProvider } from './providers';

const ATTEMPT_MINUTES = 15;

type StoredAttempt = typeof platformAttempts.$inferSelect;

const isOpen = (provider: Provider, nonce: string, time: Date): SQL | undefined =>
  and(
    eq(platformAttempts.nonce, nonce),
    eq(platformAttempts.provider, provider),
    gt(platformAttempts.expiresAt, time),
  );

/** The nonce is the hash of a secret that only the asking device gets, so a stolen identity token is of no use. */
export async function openAttempt(
  { db, now }: Context,
  { page }: IdentityProvider,
  provider: Provider,
): Promise<PlatformAttempt> {
  const secret = randomSecret();
  const visit = { nonce: fingerprint(secret), codeVerifier: randomPKCECodeVerifier() };
  await db
    .insert(platformAttempts)
    .values({ provider, ...visit, expiresAt: minutesAfter(now(), ATTEMPT_MINUTES) });
  return { secret, nonce: visit.nonce, url: page ? await page.addressFor(visit) : null };
}

export async function findAttempt(
  { db, now }: Context,
  provider: Provider,
  nonce: string,
): Promise<StoredAttempt | undefined> {
  const [attempt] = await db
    .select()
    .from(platformAttempts)
    .where(isOpen(provider, nonce, now()));
  return attempt;
}

export async function redeemAttempt(
  { db, now }: Context,
  { subjectOf }: IdentityProvider,
  { provider, identityToken, secret, nickname }: PlatformProof,
): Promise<Admission> {
  const nonce = fingerprint(secret);
  const subject = await subjectOf(identityToken, nonce);

  // A refusal over the nickname rolls back, which leaves the attempt open for another try.
  return atomically(db, async (tx) => {
    await tx
      .delete(platformAttempts)
      .where(isOpen(provider, nonce, now()))
      .returning()
      .then(onlyRow('platformRefused'));
    const [known] = await tx
      .select(memberFields)
      .from(members)
      .where(and(eq(members.provider, provider), eq(members.subject, subject)));
    if (known) return admit(tx, known, now());

    if (!nickname) throw new Failure('nicknameNeeded');
    const joined = await tx
      .insert(members)
      .values({ provider, subject, ...named(nickname) })
      .returning(memberFields)
      .then(onlyRow());
    return admit(tx, joined, now());
  });
}
