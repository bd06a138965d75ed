import { UnsecuredJWT, decodeJwt } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { callerOf } from './support/callerOf';
import { communityPerTest, refusal, tallyOf, times } from './support/community';
import { PLATFORM_SETTINGS, startPlatforms } from './support/platforms';

const platforms = await startPlatforms();
afterAll(platforms.close);
const community = communityPerTest({
  env: { ...PLATFORM_SETTINGS, LOG_LEVEL: 'silent' },
  fetch: platforms.fetch,
});
const { guest, join } = community;

const begin = async (provider, returnUrl?) =>
  (await guest('POST /auth/platform/start', { provider, returnUrl })).body;
const finish = (proof, changes = {}) => guest('POST /auth/platform', { ...proof, ...changes });

async function proofFrom(provider, claims = {}, signing = {}) {
  const { nonce, secret } = await begin(provider);
  const identityToken = await platforms.sign(provider, { nonce, ...claims }, signing);
  return { provider, secret, identityToken, nickname: `via_${provider}` };
}

describe.each([
  ['apple', 'google'],
  ['google', 'apple'],
])('%s', (provider, rival) => {
  test('a new member picks a free nickname within one attempt, and is known next time', async () => {
    await join({ nickname: 'max' });
    const proof = await proofFrom(provider);
    expect(await finish(proof, { nickname: undefined })).toMatchObject(refusal('nicknameNeeded', 'nickname'));
    expect(await finish(proof, { nickname: 'Max' })).toMatchObject(refusal('nicknameTaken', 'nickname'));
    const { body } = await finish(proof, { nickname: 'maxine' });
    expect(body.user).toMatchObject({ nickname: 'maxine', email: null });
    expect((await community.withToken(body.token)('GET /posts')).status).toBe(200);
    expect((await finish(await proofFrom(provider), { nickname: undefined })).body.user).toEqual(body.user);
  });

  test.each([
    ['a wrong signature', {}, { signer: rival }],
    ['an unknown key', {}, { kid: 'retired' }],
    ['a wrong issuer', { iss: 'https://issuer.example.com' }, {}],
    ['a wrong audience', { aud: 'another.app' }, {}],
    ['no audience', { aud: undefined }, {}],
    ['a past expiry', { exp: 1_700_000_000 }, {}],
    ['no expiry', { exp: undefined }, {}],
    ['a wrong nonce', { nonce: 'f'.repeat(64) }, {}],
    ['no nonce', { nonce: undefined }, {}],
    ['no subject', { sub: undefined }, {}],
  ])('a token with %s is refused', async (_fault, claims, signing) => {
    expect(await finish(await proofFrom(provider, claims, signing))).toMatchObject(
      refusal('platformRefused'),
    );
  });

  test('an unsigned token, or none at all, is refused', async () => {
    const proof = await proofFrom(provider);
    for (const identityToken of [new UnsecuredJWT(decodeJwt(proof.identityToken)).encode(), 'words']) {
      expect(await finish(proof, { identityToken })).toMatchObject(refusal('platformRefused'));
    }
  });

  test('only the device that asked can redeem the token, and only once', async () => {
    const proof = await proofFrom(provider);
    for (const secret of [decodeJwt(proof.identityToken).nonce, (await begin(provider)).secret]) {
      expect(await finish(proof, { secret })).toMatchObject(refusal('platformRefused'));
    }
    expect(tallyOf(await times(5, () => finish(proof)))).toEqual({ 200: 1, 401: 4 });
  });

  test('an attempt lapses after 15 minutes', async () => {
    const proof = await proofFrom(provider);
    community.passMinutes(15);
    expect(await finish(proof)).toMatchObject(refusal('platformRefused'));
  });
});

test('members are told apart by provider and subject, never by address', async () => {
  const { id, email } = await join();
  const viaApple = await finish(await proofFrom('apple', { email }));
  const viaGoogle = await finish(await proofFrom('google', { email, iss: 'accounts.google.com' }));
  expect(new Set([id, viaApple.body.user.id, viaGoogle.body.user.id]).size).toBe(3);
});

test('a provider that is not configured is neither offered nor accepted', async () => {
  const googleOnly = callerOf(await community.server.addInstance({ APPLE_BUNDLE_ID: '' }));
  expect((await guest('GET /about')).body.providers).toEqual(['apple', 'google']);
  expect((await googleOnly('GET /about')).body.providers).toEqual(['google']);
  const proof = await proofFrom('apple');
  expect(await googleOnly('POST /auth/platform/start', proof)).toMatchObject(refusal('providerOff'));
  expect(await googleOnly('POST /auth/platform', proof)).toMatchObject(refusal('providerOff'));
});

test("with the provider's keys out of reach, the same proof can be sent again", async () => {
  const fresh = callerOf(await community.server.addInstance());
  const proof = await proofFrom('apple');
  platforms.down = true;
  const whileDown = await fresh('POST /auth/platform', proof);
  platforms.down = false;
  expect(whileDown).toMatchObject(refusal('unavailable'));
  expect((await fresh('POST /auth/platform', proof)).status).toBe(200);
});

describe("Google's page", () => {
  async function comeBack(query, via = guest) {
    const { status, headers } = await via(`GET /auth/google/return?${query}`);
    expect(status).toBe(302);
    const [to, answer] = String(headers.get('location')).split('?');
    return { to, ...Object.fromEntries(new URLSearchParams(answer)) };
  }

  test('leads back to the app through any instance, with a token that signs in', async () => {
    const { url, nonce, secret } = await begin('google');
    expect(url).toMatch(/^https:\/\/accounts\.google\.com\/o\/oauth2\/v2\/auth\?/);
    expect(url).not.toContain(secret);
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      client_id: PLATFORM_SETTINGS.GOOGLE_CLIENT_ID,
      redirect_uri: 'https://api.example.com/auth/google/return',
      response_type: 'code',
    });

    const { identityToken, ...rest } = await comeBack(
      platforms.consent(url),
      callerOf(await community.server.addInstance()),
    );
    expect(rest).toEqual({ to: 'hardwon://sign-in', nonce });
    expect((await finish({ provider: 'google', identityToken, secret, nickname: 'droid' })).status).toBe(200);
  });

  test('returns only to the app, whatever address the caller names', async () => {
    for (const returnUrl of ['https://elsewhere.example.com', 'hardwon://sign-in.example.com']) {
      const { url } = await begin('google', returnUrl);
      expect((await comeBack(platforms.consent(url))).to).toBe('hardwon://sign-in');
    }
  });

  test('tells the app of a change of mind, a bad code and a lapsed attempt', async () => {
    const { url, nonce } = await begin('google');
    const told = (error) => ({ to: 'hardwon://sign-in', nonce, error });
    expect(await comeBack(`state=${nonce}&error=access_denied`)).toEqual(told('cancelled'));
    expect(await comeBack(`state=${nonce}&code=made-up`)).toEqual(told('failed'));
    community.passMinutes(15);
    expect(await comeBack(platforms.consent(url))).toEqual(told('failed'));
  });
});
