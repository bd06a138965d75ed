import { describe, expect, test } from 'vitest';
import { callerOf } from './support/callerOf';
import { PASSWORD, communityPerTest, draft, refusal, tallyOf, times } from './support/community';

const community = communityPerTest();
const { guest, join, passMinutes } = community;
const instanceWith = async (env = {}) => callerOf(await community.server.addInstance(env));

describe('a request', () => {
  test('is read up to 64 KiB and gets 413 past it', async () => {
    const { call } = await join();
    const sized = (bytes: number) => call('POST /posts', JSON.stringify(draft()).padEnd(bytes));
    expect(await sized(65_537)).toMatchObject({ ...refusal('tooLarge'), status: 413 });
    expect((await sized(65_536)).status).toBe(201);
  });

  test('that cannot be read still gets an error of the usual shape', async () => {
    expect(await guest('POST /auth/login', '{"email":')).toMatchObject(refusal('malformed'));
    expect(await guest('POST /auth/login', '{"__proto__":{}}')).toMatchObject(refusal('malformed'));
    expect(await guest('POST /auth/login', [])).toMatchObject(refusal('invalid'));
    expect(await guest('PUT /blocks/%E0%A4')).toMatchObject(refusal('malformed'));
    expect(await guest('GET /nowhere')).toMatchObject(refusal('notFound'));
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'with no body may claim to be %s',
    async (type) => {
      const { call, post } = await join();
      const reply = await call(`PUT /posts/${(await post()).id}/reactions/fire`, undefined, {
        'content-type': type,
      });
      expect(reply.status).toBe(200);
    },
  );

  test('from a web page is let in only for a listed origin', async () => {
    const call = await instanceWith({ CORS_ORIGINS: 'https://app.example.com' });
    const ask = async (origin) =>
      (await call('OPTIONS /account', undefined, { origin, 'access-control-request-method': 'DELETE' }))
        .headers;
    const listed = await ask('https://app.example.com');
    expect(listed.get('access-control-allow-origin')).toBe('https://app.example.com');
    expect(listed.get('access-control-allow-methods')).toBe('GET, POST, PUT, PATCH, DELETE');
    expect((await ask('https://other.example.com')).get('access-control-allow-origin')).toBeNull();
  });
});

describe('rate limits', () => {
  const from = (address: string) => ({ 'x-forwarded-for': address });
  const knock = (call, address: string) =>
    call('POST /auth/platform/start', { provider: 'apple' }, from(address));

  test('one account takes ten wrong passwords in 15 minutes, over all instances and addresses', async () => {
    const [{ email }, other] = await community.crowd(2);
    const instances = await times(2, () => instanceWith({ TRUSTED_PROXIES: '127.0.0.1' }));
    const guesses = await times(14, (index) =>
      instances[index % 2]('POST /auth/login', { email, password: 'a guess' }, from(`192.0.2.${index}`)),
    );
    expect(tallyOf(guesses)).toEqual({ 401: 10, 429: 4 });

    const signIn = (address) => guest('POST /auth/login', { email: address, password: PASSWORD });
    passMinutes(5);
    const locked = await signIn(email.toUpperCase());
    expect(locked).toMatchObject(refusal('tooManyRequests'));
    expect(locked.headers.get('retry-after')).toBe('600');
    expect((await signIn(other.email)).status).toBe(200);
    passMinutes(10);
    expect((await signIn(email)).status).toBe(200);
  });

  test("one address's sign-in calls are counted over all instances, whatever it claims to forward", async () => {
    const instances = await times(2, () => instanceWith({ SIGN_IN_LIMIT: '5' }));
    const replies = await times(8, (index) => knock(instances[index % 2], `192.0.2.${index}`));
    expect(tallyOf(replies)).toEqual({ 422: 5, 429: 3 });
  });

  test('behind a trusted proxy, each client has a count of its own', async () => {
    const call = await instanceWith({ SIGN_IN_LIMIT: '1', TRUSTED_PROXIES: '127.0.0.0/8, ::1' });
    for (const [address, status] of [
      ['192.0.2.1', 422],
      ['192.0.2.1', 429],
      ['198.51.100.7, 192.0.2.1', 429],
      ['192.0.2.2', 422],
      ['2001:db8::1', 422],
      ['2001:db8::2', 429],
    ] as const) {
      expect((await knock(call, address)).status, address).toBe(status);
    }
  });

  test('too many requests of any kind get 429 with a time to wait', async () => {
    const call = await instanceWith({ REQUEST_LIMIT: '3', TRUSTED_PROXIES: '127.0.0.1' });
    for (const route of ['GET /about', 'GET /posts', 'GET /nowhere'])
      await call(route, undefined, from('192.0.2.1'));
    const reply = await call('GET /about', undefined, from('192.0.2.1'));
    expect(reply).toMatchObject({ ...refusal('tooManyRequests'), status: 429 });
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await call('GET /about', undefined, from('192.0.2.2'))).status).toBe(200);
  });
});
