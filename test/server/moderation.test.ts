import { beforeEach, expect, test } from 'vitest';
import { communityPerTest, draft, refusal } from './support/community';

const community = communityPerTest();
const { reportBy } = community;

let author, reader, moderator, post;
beforeEach(async () => {
  [author, reader] = await community.crowd(2);
  moderator = await community.moderator();
  post = await author.post();
});

const report = (member, { id } = post) => member.call(`POST /posts/${id}/report`);
const decide = (verdict, { id } = post) => moderator.call(`POST /moderation/${id}/${verdict}`);
const queue = async () => (await moderator.call('GET /moderation/queue')).body;
const stateForAuthor = async () => (await author.record()).today.state;

test('one member who reports three times counts once, and only they know of it', async () => {
  for (let time = 0; time < 3; time++) expect((await report(reader)).status).toBe(204);
  expect(await queue()).toMatchObject({
    total: 1,
    posts: [{ id: post.id, reportCount: 1, state: 'visible' }],
  });
  expect(await reader.feed()).toEqual([{ ...post, reportedByMe: true }]);
  expect(await author.feed()).toEqual([post]);
});

test('the third report moves a post from the feed to the head of the queue', async () => {
  const later = await reader.post();
  await reportBy(1, post.id);
  await reportBy(2, later.id);
  expect(await author.feed()).toHaveLength(2);

  await report(author, later);
  expect((await report(author, later)).status).toBe(204);
  expect(await author.feed()).toEqual([post]);
  expect(await queue()).toEqual({
    total: 2,
    posts: [
      { ...later, state: 'pending', reportCount: 3 },
      { ...post, reportCount: 1 },
    ],
  });
});

test('after Keep it takes three new members to hold a post again', async () => {
  await report(reader);
  await reportBy(2, post.id);
  await decide('keep');
  await report(reader);
  expect(await queue()).toEqual({ total: 0, posts: [] });

  await reportBy(1, post.id);
  expect(await author.feed()).toEqual([post]);
  await reportBy(2, post.id);
  expect(await stateForAuthor()).toBe('pending');
});

test('a hidden post leaves the feed and the queue for good', async () => {
  await report(reader);
  await decide('hide');
  await reportBy(3, post.id);
  expect(await reader.feed()).toEqual([]);
  expect((await queue()).total).toBe(0);
  expect(await stateForAuthor()).toBe('hidden');
});

test('neither editing nor posting again brings a post back', async () => {
  const stateAfterEdit = async () =>
    (await author.call('PUT /posts/today', draft({ text: 'Sorry.' }))).body.state;
  await reportBy(3, post.id);
  expect(await stateAfterEdit()).toBe('pending');
  await decide('hide');
  expect(await stateAfterEdit()).toBe('hidden');
  expect((await author.post({ text: 'Sorry.' })).state).toBe('hidden');
  expect(await reader.feed()).toEqual([]);
});

test("suspending hides all of the author's posts and nobody else's", async () => {
  const yesterday = await author.post({ date: '2027-01-07' });
  const innocent = await reader.post();
  await report(reader, yesterday);
  expect((await decide('suspend')).status).toBe(204);

  expect(await decide('keep', yesterday)).toMatchObject(refusal('notFound'));
  expect(await reader.feed()).toEqual([innocent]);
  expect((await queue()).total).toBe(0);
  expect(await author.record()).toMatchObject({ user: { suspended: true }, today: { state: 'hidden' } });
});

test("one's own post, a moderator and a missing post are refused", async () => {
  expect(await report(author)).toMatchObject(refusal('ownPost'));
  expect(await decide('suspend', await moderator.post())).toMatchObject(refusal('authorIsModerator'));
  const missing = { id: post.id + 100 };
  expect(await report(reader, missing)).toMatchObject(refusal('notFound'));
  for (const verdict of ['hide', 'keep', 'suspend']) {
    expect(await decide(verdict, missing)).toMatchObject(refusal('notFound'));
  }
});
