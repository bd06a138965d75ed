import { type JWTVerifyGetKey, createRemoteJWKSet, customFetch, errors, jwtVerify } from 'jose';
import { Failure } from '../../failure';

interface TokenSource {
  issuer: string[];
  audience: string;
  keysUrl: string;
}

/** Gives the provider's own id for the person whom a sound token names. */
export type TokenCheck = (identityToken: string, nonce: string) => Promise<string>;

export function tokenCheck({ issuer, audience, keysUrl }: TokenSource, fetcher: typeof fetch): TokenCheck {
  const keys = createRemoteJWKSet(new URL(keysUrl), { [customFetch]: fetcher });
  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((cause: unknown) => {
      const unknownKey =
        cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys;
      throw new Failure(unknownKey ? 'platformRefused' : 'unavailable', { cause });
    });

  return async (identityToken, nonce) => {
    const { payload } = await jwtVerify(identityToken, keyFor, {
      issuer,
      audience,
      algorithms: ['RS256', 'ES256'],
      requiredClaims: ['exp'],
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? new Failure('platformRefused') : error;
    });
    if (payload.nonce !== nonce || !payload.sub) throw new Failure('platformRefused');
    return payload.sub;
  };
}
