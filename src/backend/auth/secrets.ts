import { hash as digest, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const randomSecret = (): string => randomBytes(32).toString('base64url');

/** Enough for a `randomSecret`, which nobody can guess. */
export const fingerprint = (secret: string): string => digest('sha256', secret);

// Keyboards differ in how they spell "é".
const canonical = (secret: string): string => secret.normalize('NFKC');

/** Argon2id, for what could be guessed: passwords and mailed codes. */
export const slowHash = (secret: string): Promise<string> =>
  hash(canonical(secret), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Takes as long without a stored hash as with one, so the delay tells nobody who has an account. */
export async function matchesSlowHash(secret: string, stored: string | null | undefined): Promise<boolean> {
  if (stored) return verify(stored, canonical(secret));
  await slowHash(secret);
  return false;
}
