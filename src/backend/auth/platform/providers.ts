import type { Provider } from '../../../contract/kinds';
import type { Surroundings } from '../../context';
import { GOOGLE_ISSUER, type SignInPage, googlePage } from './googlePage';
import { type TokenCheck, tokenCheck } from './identityTokens';

export interface IdentityProvider {
  subjectOf: TokenCheck;
  /** Apple has none: iOS shows its own sheet. */
  page?: SignInPage;
}

export type IdentityProviders = ReadonlyMap<Provider, IdentityProvider>;

const APPLE = { issuer: ['https://appleid.apple.com'], keysUrl: 'https://appleid.apple.com/auth/keys' };
const GOOGLE = {
  issuer: [GOOGLE_ISSUER, 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

/** A provider without an audience is left out, since jose would then accept tokens made for any app. */
export function configuredProviders({ settings, fetch }: Surroundings): IdentityProviders {
  const {
    APPLE_BUNDLE_ID: bundleId,
    GOOGLE_CLIENT_ID: id,
    GOOGLE_CLIENT_SECRET: secret,
    PUBLIC_URL: publicUrl,
  } = settings;
  const providers = new Map<Provider, IdentityProvider>();
  if (bundleId) providers.set('apple', { subjectOf: tokenCheck({ ...APPLE, audience: bundleId }, fetch) });
  if (id && secret && publicUrl) {
    providers.set('google', {
      subjectOf: tokenCheck({ ...GOOGLE, audience: id }, fetch),
      page: googlePage({ id, secret, publicUrl }, fetch),
    });
  }
  return providers;
}
