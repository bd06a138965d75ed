import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { PASSWORD, communityPerTest, refusal } from './support/community';

const community = communityPerTest();
const { guest, join, crowd, dump } = community;

test('a new nickname shows on old posts and frees the last one', async () => {
  const [member, other] = await crowd(2);
  await member.post();
  const rename = (who, nickname) => who.call('PATCH /account', { nickname });
  expect(await rename(member, other.nickname.toUpperCase())).toMatchObject(
    refusal('nicknameTaken', 'nickname'),
  );
  await rename(member, 'max');
  expect((await rename(member, ' Max ')).body).toMatchObject({ id: member.id, nickname: 'Max' });
  expect(await other.feed()).toMatchObject([{ nickname: 'Max' }]);
  expect((await rename(other, member.nickname)).status).toBe(200);
});

describe('blocking', () => {
  test("empties one reader's feed of one author, until it is undone", async () => {
    const [reader, pest, other] = await crowd(3);
    const [own, unwanted] = [await reader.post(), await pest.post()];
    await reader.call(`PUT /blocks/${pest.id}`);
    expect((await reader.call(`PUT /blocks/${pest.id}`)).status).toBe(204);

    expect(await reader.feed()).toEqual([own]);
    expect((await reader.call('GET /blocks')).body).toEqual({
      members: [{ id: pest.id, nickname: pest.nickname }],
    });
    expect(await other.feed()).toEqual([unwanted, own]);
    expect((await pest.call('GET /blocks')).body).toEqual({ members: [] });

    await reader.call(`DELETE /blocks/${pest.id}`);
    expect(await reader.feed()).toEqual([unwanted, own]);
  });

  test('needs another member who exists', async () => {
    const { id, call } = await join();
    expect(await call(`PUT /blocks/${id.toUpperCase()}`)).toMatchObject(refusal('ownAccount'));
    expect(await call(`PUT /blocks/${randomUUID()}`)).toMatchObject(refusal('notFound'));
    expect(await call('PUT /blocks/max')).toMatchObject(refusal('invalid', 'id'));
  });
});

describe('deleting an account', () => {
  async function twoWithHistory() {
    const [leaver, stayer] = await crowd(2);
    for (const [from, to] of [
      [leaver, stayer],
      [stayer, leaver],
    ]) {
      const { id } = await to.post();
      await to.call(`PUT /posts/${id}/reactions/fire`);
      await from.call(`PUT /posts/${id}/reactions/fire`);
      await from.call(`PUT /posts/${id}/reactions/strong`);
      await from.call(`DELETE /posts/${id}/reactions/strong`);
      await from.call(`POST /posts/${id}/report`);
      await from.call(`PUT /blocks/${to.id}`);
    }
    await guest('POST /auth/login', { email: leaver.email, password: 'a slip' });
    await guest('POST /auth/reset/request', { email: leaver.email });
    await community.server.resetCodeFor(leaver.email);
    return { leaver, stayer };
  }

  test('leaves none of its rows in any table', async () => {
    const { leaver, stayer } = await twoWithHistory();
    expect((await dump()).attempt_counts).toHaveLength(3);
    expect((await leaver.call('DELETE /account')).status).toBe(204);

    const ofStayer = (column) => [expect.objectContaining({ [column]: stayer.id })];
    expect(await dump()).toEqual({
      members: ofStayer('id'),
      sessions: ofStayer('member_id'),
      posts: ofStayer('author_id'),
      reactions: ofStayer('member_id'),
      reports: [],
      blocks: [],
      reset_codes: [],
      platform_attempts: [],
      // The network address's count, of all four calls.
      attempt_counts: [expect.objectContaining({ count: 4 })],
    });
  });

  test("takes its reactions along, lowers nobody's Respect and frees its names", async () => {
    const { leaver, stayer } = await twoWithHistory();
    const { email, nickname } = leaver;
    await leaver.call('DELETE /account');

    expect(await stayer.feed()).toMatchObject([{ reactions: { fire: 1, strong: 0, respect: 0 } }]);
    expect((await stayer.record()).user.respect).toBe(2);
    expect(await leaver.call('GET /account')).toMatchObject(refusal('signedOut'));
    expect(await guest('POST /auth/login', { email, password: PASSWORD })).toMatchObject(
      refusal('wrongCredentials'),
    );
    expect(await join({ email, nickname })).toMatchObject({ respect: 0 });
  });
});
