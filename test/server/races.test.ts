import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { withConnection } from '../../src/backend/database/connection';
import { migrateDatabase } from '../../src/backend/database/migrate';
import journal from '../../src/backend/database/migrations/meta/_journal.json';
import { createDatabase } from '../support/database';
import { callerOf } from './support/callerOf';
import { communityPerTest, draft, newcomer, tallyOf, times, untilBlocked } from './support/community';

const community = communityPerTest();
const { join, crowd, dump } = community;

let instances: string[];
beforeAll(async () => {
  instances = [community.server.url, await community.server.addInstance()];
});

const eitherInstance = (index: number, member?) => callerOf(instances[index % 2], member?.token);
const twentyCopies = async (member, route, payload?) =>
  tallyOf(await times(20, (index) => eitherInstance(index, member)(route, payload)));

test('20 copies of a registration leave one member', async () => {
  expect(await twentyCopies(undefined, 'POST /auth/register', newcomer())).toEqual({ 201: 1, 409: 19 });
  expect(await dump()).toMatchObject({ members: [{}], sessions: [{}] });
});

test('of 20 people who want one nickname, one gets it', async () => {
  const replies = await times(20, (index) =>
    eitherInstance(index)('POST /auth/register', newcomer({ nickname: index < 10 ? 'max' : 'MAX' })),
  );
  expect(tallyOf(replies)).toEqual({ 201: 1, 409: 19 });
});

test.each([
  ['POST /posts', { 201: 1, 200: 19 }],
  ['PUT /posts/today', { 200: 20 }],
])('20 copies of %s leave one post', async (route, tally) => {
  expect(await twentyCopies(await join(), route, draft())).toEqual(tally);
  expect((await dump()).posts).toHaveLength(1);
});

test('20 copies of a reaction count and earn once, and 20 withdrawals take one away', async () => {
  const [author, fan] = await crowd(2);
  const path = `/posts/${(await author.post()).id}/reactions/fire`;
  expect(await twentyCopies(fan, `PUT ${path}`)).toEqual({ 200: 20 });
  expect(await dump()).toMatchObject({ reactions: [{ active: true }], posts: [{ fire: 1 }] });
  expect(await twentyCopies(fan, `DELETE ${path}`)).toEqual({ 200: 20 });
  expect(await author.record()).toMatchObject({ user: { respect: 1 }, today: { reactions: { fire: 0 } } });
});

test('20 copies of a report count once', async () => {
  const [author, reader] = await crowd(2);
  expect(await twentyCopies(reader, `POST /posts/${(await author.post()).id}/report`)).toEqual({ 204: 20 });
  expect(await dump()).toMatchObject({ reports: [{}], posts: [{ open_reports: 1, state: 'visible' }] });
});

test('counts stay true while members react, edit, rename, leave and are suspended all at once', async () => {
  const moderator = await community.moderator();
  const people = await crowd(10);
  const written = await Promise.all(people.map((member) => member.post()));
  const others = [
    (member) => [member, 'DELETE /account'],
    (member) => [member, 'PATCH /account', { nickname: `re${member.nickname}` }],
    (member) => [member, 'DELETE /account'],
    (member) => [member, 'PUT /posts/today', draft({ text: 'Edited.' })],
    (_member, post) => [moderator, `POST /moderation/${post.id}/suspend`],
  ];
  const requests = written.flatMap((post, turn) => {
    const reactions = people.map((member) => [member, `PUT /posts/${post.id}/reactions/fire`]);
    return reactions.toSpliced(4, 0, others[turn % 5](people[turn], post));
  });

  const replies = await Promise.all(
    requests.map(([member, route, payload], index) => eitherInstance(index, member)(route, payload)),
  );
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  const { posts, reactions } = await dump();
  expect(posts).toHaveLength(6);
  for (const { id, fire } of posts) expect(reactions.filter((row) => row.post_id === id)).toHaveLength(fire);
});

test('a request that loses a deadlock is carried out all the same, once', async () => {
  const [author, fan] = await crowd(2);
  const { id } = await author.post();
  await withConnection(community.server.database.url, async (rival) => {
    await rival.query('begin; select from posts for update');
    const reply = fan.call(`PUT /posts/${id}/reactions/fire`);
    await untilBlocked(community.server.database);
    // PostgreSQL ends the one that waited first, unless the machine is so slow that its check has passed.
    await Promise.allSettled([rival.query('select from members for update')]);
    await rival.query('rollback');
    expect(await reply).toMatchObject({ status: 200, body: { reactions: { fire: 1 } } });
  });
});

test('instances that start together migrate once', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  await times(4, () => migrateDatabase(database.url));
  expect(await database.query('select from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});
