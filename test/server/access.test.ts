import { expect, test } from 'vitest';
import { communityPerTest, draft, refusal } from './support/community';

const community = communityPerTest();
const { guest, withToken, crowd, dump } = community;

const FOR_ANYONE = [
  'GET /health',
  'GET /about',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/reset/request',
  'POST /auth/reset/confirm',
  'POST /auth/platform/start',
  'GET /auth/google/return',
  'POST /auth/platform',
];
const FOR_PARTICIPANTS = [
  'PATCH /account',
  'POST /posts',
  'PUT /posts/today',
  'PUT /posts/{id}/reactions/{kind}',
  'DELETE /posts/{id}/reactions/{kind}',
  'POST /posts/{id}/report',
];
const FOR_MEMBERS = ['GET /account', 'GET /posts', 'GET /blocks', 'PUT /blocks/{id}', 'DELETE /blocks/{id}'];
const WAYS_OUT = ['POST /auth/logout', 'DELETE /account'];
const FOR_MODERATORS = [
  'GET /moderation/queue',
  'POST /moderation/{id}/hide',
  'POST /moderation/{id}/keep',
  'POST /moderation/{id}/suspend',
];
const GUARDED = [...FOR_PARTICIPANTS, ...FOR_MEMBERS, ...WAYS_OUT, ...FOR_MODERATORS];

/** An owner with a post, a reaction and a block, and a way to aim any route at them. */
async function scene() {
  const [owner, other, blocked] = await crowd(3);
  const post = await owner.post();
  await owner.call(`PUT /posts/${post.id}/reactions/fire`);
  await owner.call(`PUT /blocks/${blocked.id}`);
  const payload = draft({ text: 'Not theirs.', nickname: 'renamed', id: owner.id, authorUid: owner.id });
  const attempt = (call, route) =>
    call(
      route.replace('{id}', route.includes('/blocks') ? blocked.id : post.id).replace('{kind}', 'fire'),
      route.startsWith('GET') ? undefined : payload,
    );
  return { owner, other, attempt };
}

test('the OpenAPI description has exactly these routes, and says which need a token', async () => {
  const { body } = await guest('GET /openapi.json');
  const described = Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => [
      `${method.toUpperCase()} ${path}`,
      security.length > 0,
    ]),
  );
  expect(Object.fromEntries(described)).toEqual(
    Object.fromEntries([...FOR_ANYONE, ...GUARDED].map((route) => [route, GUARDED.includes(route)])),
  );
  const { requestBody, responses } = body.paths['/posts'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['text', 'date', 'level']);
  expect(Object.keys(responses)).toEqual(['200', '201', 'default']);
});

test('the open routes ask for no token', async () => {
  for (const route of FOR_ANYONE) expect([200, 422], route).toContain((await guest(route)).status);
  expect((await guest('GET /about')).body).toEqual({ providers: [] });
});

test('signed out, every other route answers 401 and changes nothing', async () => {
  const { other, attempt } = await scene();
  await other.call('POST /auth/logout');
  const before = await dump();
  for (const route of GUARDED) {
    for (const call of [guest, withToken('made-up'), other.call]) {
      expect(await attempt(call, route), route).toMatchObject({ ...refusal('signedOut'), status: 401 });
    }
  }
  expect(await dump()).toEqual(before);
});

test("a moderator's routes refuse the author and other members, and change nothing", async () => {
  const { owner, other, attempt } = await scene();
  const before = await dump();
  for (const route of FOR_MODERATORS) {
    for (const { call } of [owner, other]) {
      expect(await attempt(call, route), route).toMatchObject({ ...refusal('notModerator'), status: 403 });
    }
  }
  expect(await dump()).toEqual(before);
});

test.each(WAYS_OUT)("no route, up to %s, shows or changes what is another member's", async (wayOut) => {
  const { owner, other, attempt } = await scene();
  const belongings = async () => [await owner.record(), (await owner.call('GET /blocks')).body];
  const before = await belongings();
  // A reaction is the one thing that another member can give.
  before[0].user.respect += 1;
  for (const route of [...FOR_PARTICIPANTS, ...FOR_MEMBERS, wayOut]) {
    const { status, body = {} } = await attempt(other.call, route);
    expect(status, route).toBeLessThan(300);
    expect(JSON.stringify(body), route).not.toContain(owner.email);
  }
  expect(await belongings()).toEqual(before);
});

test.each(WAYS_OUT)('a suspended member can only read, block and %s', async (wayOut) => {
  const { other, attempt } = await scene();
  const moderator = await community.moderator();
  await moderator.call(`POST /moderation/${(await other.post()).id}/suspend`);
  await community.server.makeModerator(other.nickname);
  for (const route of [...FOR_PARTICIPANTS, ...FOR_MODERATORS]) {
    expect(await attempt(other.call, route), route).toMatchObject(refusal('suspended'));
  }
  for (const route of [...FOR_MEMBERS, wayOut]) {
    expect((await attempt(other.call, route)).status, route).toBeLessThan(300);
  }
});
