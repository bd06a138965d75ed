import { createHash, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SignJWT, exportJWK, generateKeyPair } from 'jose';
import { listenOnLoopback } from './loopback';

export const PLATFORM_SETTINGS = {
  APPLE_BUNDLE_ID: 'app.hardwon',
  GOOGLE_CLIENT_ID: 'hardwon-client',
  GOOGLE_CLIENT_SECRET: 'hardwon-client-secret',
  PUBLIC_URL: 'https://api.example.com/',
};

const OWN_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: PLATFORM_SETTINGS.APPLE_BUNDLE_ID },
  google: { iss: 'https://accounts.google.com', aud: PLATFORM_SETTINGS.GOOGLE_CLIENT_ID },
};

/** Plays Apple's and Google's key and token endpoints on loopback. */
export async function startPlatforms() {
  const keys = { apple: await generateKeyPair('RS256'), google: await generateKeyPair('RS256') };
  const consents = new Map<string, URLSearchParams>();

  function sign(provider: keyof typeof keys, claims = {}, { signer = provider, kid = 'current' } = {}) {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ ...OWN_CLAIMS[provider], sub: 'person-1', iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(keys[signer].privateKey);
  }

  const keySet = async (provider: keyof typeof keys) => ({
    keys: [{ ...(await exportJWK(keys[provider].publicKey)), kid: 'current', alg: 'RS256', use: 'sig' }],
  });

  async function trade({ code = '', code_verifier = '', ...form }: Record<string, string>) {
    const asked = consents.get(code);
    consents.delete(code);
    const isSound =
      asked?.get('code_challenge') === createHash('sha256').update(code_verifier).digest('base64url') &&
      asked.get('redirect_uri') === form.redirect_uri &&
      form.client_secret === PLATFORM_SETTINGS.GOOGLE_CLIENT_SECRET;
    if (!isSound) return undefined;
    const id_token = await sign('google', { nonce: asked.get('nonce') });
    return { access_token: 'unused', token_type: 'Bearer', id_token };
  }

  const endpoints: Record<string, (form: Record<string, string>) => Promise<unknown>> = {
    '/appleid.apple.com/auth/keys': () => keySet('apple'),
    '/www.googleapis.com/oauth2/v3/certs': () => keySet('google'),
    '/oauth2.googleapis.com/token': trade,
  };
  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const answer = platforms.down ? undefined : await endpoints[request.url ?? '']?.(form);
    response.writeHead(answer ? 200 : 400, { 'content-type': 'application/json' });
    response.end(JSON.stringify(answer ?? { error: 'invalid_grant' }));
  });
  const host = await listenOnLoopback(server);

  const platforms = {
    down: false,
    sign,
    /** Sends to loopback whatever the server means for a provider. */
    fetch: ((url, init) =>
      fetch(`http://${host}/${String(url).replace('https://', '')}`, init)) as typeof fetch,
    /** Agrees on Google's page, and gives the query that the browser is sent back with. */
    consent(pageUrl: string) {
      const asked = new URL(pageUrl).searchParams;
      const code = randomUUID();
      consents.set(code, asked);
      return new URLSearchParams({ state: asked.get('state') ?? '', code, iss: OWN_CLAIMS.google.iss });
    },
    close: () => void server.close(),
  };
  return platforms;
}

export type Platforms = Awaited<ReturnType<typeof startPlatforms>>;
