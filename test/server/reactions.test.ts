import { expect, test } from 'vitest';
import { REACTION_KINDS } from '../../src/contract/kinds';
import { communityPerTest, refusal, times } from './support/community';

const { join, crowd, setTime, reportBy } = communityPerTest();

const give = (member, post, kind = 'fire') => member.call(`PUT /posts/${post.id}/reactions/${kind}`);
const takeBack = (member, post, kind = 'fire') => member.call(`DELETE /posts/${post.id}/reactions/${kind}`);
const respectOf = async (member) => (await member.record()).user.respect;

test('everyone sees the counts, and each member their own reactions', async () => {
  const [author, fan, other] = await crowd(3);
  const post = await author.post();
  await give(other, post);
  await give(fan, post, 'respect');
  await give(fan, post);
  const { body } = await give(fan, post);

  const reactions = { fire: 2, strong: 0, respect: 1 };
  expect(body).toMatchObject({ reactions, myReactions: ['fire', 'respect'] });
  expect(await fan.feed()).toEqual([body]);
  expect(await author.feed()).toMatchObject([{ reactions, myReactions: [] }]);
  expect([await respectOf(author), await respectOf(fan)]).toEqual([3, 0]);
});

test('a reaction taken back and given again has earned once', async () => {
  const [author, fan] = await crowd(2);
  const post = await author.post();
  await takeBack(fan, post);
  await give(fan, post);
  await takeBack(fan, post);
  expect((await takeBack(fan, post)).body).toMatchObject({ reactions: { fire: 0 }, myReactions: [] });
  expect(await respectOf(author)).toBe(1);

  expect((await give(fan, post)).body).toMatchObject({ reactions: { fire: 1 }, myReactions: ['fire'] });
  expect(await respectOf(author)).toBe(1);
});

test("a reaction to one's own post shows but earns nothing", async () => {
  const author = await join();
  expect((await give(author, await author.post())).body.reactions.fire).toBe(1);
  expect(await respectOf(author)).toBe(0);
});

test('25 reactions on Monday and 8 on Tuesday make 28 by Friday', async () => {
  const [author, ...fans] = await crowd(10);
  for (const [date, count] of [
    ['2027-01-04', 25],
    ['2027-01-05', 8],
  ] as const) {
    setTime(`${date}T18:00:00Z`);
    const post = await author.post({ date });
    await times(count, (index) => give(fans[Math.floor(index / 3)], post, REACTION_KINDS[index % 3]));
  }
  setTime('2027-01-08T09:00:00Z');
  expect(await respectOf(author)).toBe(28);
});

test('only the three kinds, and only on a post in the feed', async () => {
  const [author, fan] = await crowd(2);
  const post = await author.post();
  expect(await give(fan, post, 'level')).toMatchObject(refusal('invalid', 'kind'));
  expect(await give(fan, { id: post.id + 1 })).toMatchObject(refusal('notFound'));
  await reportBy(3, post.id);
  expect(await give(fan, post)).toMatchObject(refusal('notFound'));
  expect(await takeBack(fan, post)).toMatchObject(refusal('notFound'));
});
