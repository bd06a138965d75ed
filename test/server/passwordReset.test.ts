import { expect, test } from 'vitest';
import { PASSWORD, communityPerTest, refusal, tallyOf, times } from './support/community';

const community = communityPerTest();
const { guest, join, withToken, passMinutes, dump } = community;
const NEW_PASSWORD = 'a brand new password';

async function codeFor(email: string) {
  await guest('POST /auth/reset/request', { email });
  return community.server.resetCodeFor(email);
}
const confirm = (email: string, code: string, password = NEW_PASSWORD) =>
  guest('POST /auth/reset/confirm', { email, code, password });
const signIn = (email: string, password: string) => guest('POST /auth/login', { email, password });
const otherThan = (code: string) => (code === '00000000' ? '11111111' : '00000000');

test('a mailed code sets the password, signs this device in and the others out', async () => {
  const { email, call } = await join();
  const code = await codeFor(email);
  expect((await dump()).reset_codes[0].code_hash).toMatch(/^\$argon2id\$/);

  const { body } = await confirm(email.toUpperCase(), ` ${code.slice(0, 4)} ${code.slice(4)}`);
  expect((await withToken(body.token)('GET /account')).status).toBe(200);
  expect(await call('GET /account')).toMatchObject(refusal('signedOut'));
  expect(await signIn(email, PASSWORD)).toMatchObject(refusal('wrongCredentials'));
  expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
});

test('a code works once, even when sent several times at once', async () => {
  const { email } = await join();
  const code = await codeFor(email);
  expect(tallyOf(await times(4, () => confirm(email, code)))).toEqual({ 200: 1, 422: 3 });
  expect(await confirm(email, code)).toMatchObject(refusal('wrongCode', 'code'));
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
  const { email } = await join();
  const code = await codeFor(email);
  await times(wrongTries, () => confirm(email, otherThan(code)));
  expect((await confirm(email, code)).status).toBe(status);
});

test.each([
  [14, 200],
  [15, 422],
])('after %i minutes the code gets %i', async (minutes, status) => {
  const { email } = await join();
  const code = await codeFor(email);
  passMinutes(minutes);
  expect((await confirm(email, code)).status).toBe(status);
});

test('a newer code replaces the older, and fits no other account', async () => {
  const [{ email }, other] = await community.crowd(2);
  const [older, newer] = [await codeFor(email), await codeFor(email), await codeFor(other.email)];
  expect(await confirm(email, older)).toMatchObject(refusal('wrongCode'));
  expect(await confirm(other.email, newer)).toMatchObject(refusal('wrongCode'));
  expect((await confirm(email, newer)).status).toBe(200);
});

test('a password that is too short does not use the code up', async () => {
  const { email } = await join();
  const code = await codeFor(email);
  expect(await confirm(email, code, 'short')).toMatchObject(refusal('invalid', 'password'));
  expect((await confirm(email, code)).status).toBe(200);
});

test('an address without an account gets the same answers, and no mail', async () => {
  async function answersFor(email: string) {
    const asked = await times(4, () => guest('POST /auth/reset/request', { email }));
    return [tallyOf(asked), (await confirm(email, '00000000')).body];
  }
  const { email } = await join();
  const unknown = await answersFor('nobody@example.com');
  expect(unknown).toMatchObject([{ 204: 3, 429: 1 }, { code: 'wrongCode' }]);
  expect(await answersFor(email)).toEqual(unknown);

  await times(3, () => community.server.resetCodeFor(email));
  expect(community.server.mail.map(({ to }) => to)).toEqual([email, email, email]);
});

test("a reset lets in a member whom someone else's guesses have locked out", async () => {
  const { email } = await join();
  await times(10, () => signIn(email, 'a guess'));
  expect(await signIn(email, PASSWORD)).toMatchObject(refusal('tooManyRequests'));
  await confirm(email, await codeFor(email));
  expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
});
