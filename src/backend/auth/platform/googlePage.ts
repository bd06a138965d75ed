import {
  Configuration,
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
  customFetch,
} from 'openid-client';

export const GOOGLE_ISSUER = 'https://accounts.google.com';
export const GOOGLE_RETURN_PATH = '/auth/google/return';

const ENDPOINTS = {
  issuer: GOOGLE_ISSUER,
  authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  token_endpoint: 'https://oauth2.googleapis.com/token',
};

interface Visit {
  nonce: string;
  codeVerifier: string;
}

/** A sign-in page in the system browser: OpenID Connect's code flow with PKCE. */
export interface SignInPage {
  addressFor(visit: Visit): Promise<string>;
  /** Trades the query that the page sent back for an identity token. */
  tokenFrom(query: string, visit: Visit): Promise<string | undefined>;
}

interface GoogleClient {
  id: string;
  secret: string;
  publicUrl: string;
}

export function googlePage({ id, secret, publicUrl }: GoogleClient, fetcher: typeof fetch): SignInPage {
  const client = new Configuration(ENDPOINTS, id, secret);
  client[customFetch] = (url, options) => fetcher(url, options as RequestInit);
  const redirectUri = publicUrl.replace(/\/$/, '') + GOOGLE_RETURN_PATH;

  return {
    addressFor: async ({ nonce, codeVerifier }) =>
      buildAuthorizationUrl(client, {
        redirect_uri: redirectUri,
        // Google wants a second scope beside openid. The address is not kept.
        scope: 'openid email',
        prompt: 'select_account',
        state: nonce,
        nonce,
        code_challenge: await calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href,

    async tokenFrom(query, { nonce, codeVerifier }) {
      const checks = { expectedState: nonce, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
      return (await authorizationCodeGrant(client, new URL(redirectUri + query), checks)).id_token;
    },
  };
}
