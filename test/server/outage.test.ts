import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { callerOf } from './support/callerOf';
import { communityPerTest, draft, joinAt, newcomer, refusal } from './support/community';
import { startRelay } from './support/loopback';

const community = communityPerTest();

let relay, url;
beforeAll(async () => {
  relay = await startRelay(community.server.database.url);
  url = await community.server.addInstance({ DATABASE_URL: relay.url, LOG_LEVEL: 'silent' });
});
afterEach(() => relay.mend());
afterAll(() => relay?.close());

test('without its database the server answers 503, signs nobody out and recovers', async () => {
  const member = await joinAt(url);
  const post = await member.post();

  relay.cut();
  for (const route of ['GET /health', 'GET /posts', `PUT /posts/${post.id}/reactions/fire`]) {
    expect(await member.call(route), route).toMatchObject({ ...refusal('unavailable'), status: 503 });
  }
  expect(await callerOf(url)('POST /auth/login', newcomer())).toMatchObject(refusal('unavailable'));

  relay.mend();
  expect(await member.call('GET /health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  expect(await member.feed()).toEqual([post]);
});

test.each(['begin', 'insert into "posts"'])(
  'connections lost at %s save nothing and do not drain the pool',
  async (query) => {
    const { call } = await joinAt(url);
    relay.cutAt(query);
    for (let time = 0; time < 12; time++)
      expect(await call('POST /posts', draft())).toMatchObject(refusal('unavailable'));
    relay.mend();
    expect((await call('POST /posts', draft())).status).toBe(201);
  },
);
