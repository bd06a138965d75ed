import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { REACTION_KINDS } from '../../src/contract/kinds';
import { ownRecordSchema } from '../../src/contract/schemas/members';
import { feedPageSchema } from '../../src/contract/schemas/posts';
import { createCommunityClient } from '../../src/frontend/services/http/communityClient';
import { createMemoryCommunity, createMemoryVault } from '../standIns/memoryCommunity';
import { joinMany, joinWith } from '../support/members';
import { startServer } from '../support/server';

const FRIDAY = '2027-01-08';

function openStandIn(clock) {
  const codes = new Map();
  const { connect, tables } = createMemoryCommunity({
    clock,
    mailCode: (email, code) => codes.set(email, code),
  });
  return {
    connect,
    resetCodeFor: (email) => codes.get(email),
    makeModerator: (who) => (tables.members.find(({ nickname }) => nickname === who).moderator = true),
  };
}

async function openRealServer(clock) {
  const server = await startServer({ now: () => new Date(clock()) });
  return { ...server, connect: (vault) => createCommunityClient(server.url, vault) };
}

const refused = (call, code, field = undefined) => expect(call).rejects.toMatchObject({ code, field });
const textsSeenBy = async (member) => (await member.feed()).posts.map(({ text }) => text);

describe.each([
  ['the stand-in', openStandIn],
  ['the client and the server', openRealServer],
])('%s', (_, open) => {
  let time, backend, visitor, max;
  const goTo = (day) => (time = Date.parse(`${day}T16:00:00Z`));
  const others = (count) => joinMany(backend.connect, count);
  const recordOf = (member) => member.ownRecord(FRIDAY);

  async function moderator() {
    const member = await joinWith(backend.connect, 'fair_play');
    await backend.makeModerator('fair_play');
    return member;
  }

  beforeEach(async () => {
    goTo(FRIDAY);
    backend = await open(() => time);
    visitor = backend.connect(createMemoryVault());
    max = await joinWith(backend.connect, 'max');
  });
  afterEach(() => backend.close?.());

  test('joining and signing in ignore case and outer spaces, and name the field at fault', async () => {
    const newcomer = { email: 'new@example.com', password: TEST_PASSWORD, nickname: 'newcomer' };
    await refused(visitor.join({ ...newcomer, nickname: ' Max ' }), 'nicknameTaken', 'nickname');
    await refused(visitor.join({ ...newcomer, email: 'MAX@example.com' }), 'emailTaken', 'email');
    await refused(visitor.join({ ...newcomer, password: 'short' }), 'invalid', 'password');
    await refused(
      visitor.signIn({ email: max.email, password: 'not the one' }),
      'wrongCredentials',
      'password',
    );
    await refused(visitor.signIn(newcomer), 'wrongCredentials', 'password');
    expect((await visitor.signIn({ email: ' Max@Example.com ', password: TEST_PASSWORD })).user.id).toBe(
      max.id,
    );

    await visitor.join(newcomer);
    await refused(max.rename('NEWCOMER'), 'nicknameTaken', 'nickname');
    expect((await max.rename(' MAX ')).nickname).toBe('MAX');
    expect((await visitor.about()).providers).toEqual([]);
    await refused(visitor.startPlatform('apple'), 'providerOff');

    await refused(visitor.feed(), 'signedOut');
    await max.signOut();
    await refused(max.feed(), 'signedOut');
  });

  test('a mailed code sets a new password once and ends other sign-ins', async () => {
    expect(await visitor.requestReset('nobody@example.com')).toBeUndefined();
    await visitor.requestReset(max.email);
    const code = await backend.resetCodeFor(max.email);
    const reset = {
      email: max.email,
      code: `${code.slice(0, 4)} ${code.slice(4)}`,
      password: 'a new password',
    };
    expect((await visitor.confirmReset(reset)).user.id).toBe(max.id);
    await refused(visitor.confirmReset(reset), 'wrongCode', 'code');
    await refused(max.feed(), 'signedOut');
    expect((await visitor.signIn(reset)).user.id).toBe(max.id);
  });

  test('a day has one post, which a retry finds and an edit replaces', async () => {
    const attached = { level: 3, stats: { xp: 60, habitsDone: 2, tasksDone: 1 }, items: ['Read'] };
    const post = await max.post(' A good day ', attached);
    expect(post).toEqual({
      ...attached,
      id: expect.any(Number),
      authorUid: max.id,
      nickname: 'max',
      text: 'A good day',
      date: FRIDAY,
      createdAt: '2027-01-08T16:00:00.000Z',
      state: 'visible',
      reactions: { fire: 0, strong: 0, respect: 0 },
      myReactions: [],
      reportedByMe: false,
    });
    expect(await max.post('A good day', attached)).toEqual(post);
    await refused(max.post('Another'), 'alreadyPosted');
    await refused(max.post('  '), 'invalid', 'text');
    await refused(max.post('🔥'.repeat(501)), 'invalid', 'text');
    await refused(max.post('Late', { date: '2027-01-06' }), 'wrongDate', 'date');

    const text = '🔥'.repeat(500);
    await max.replacePost({ text, date: FRIDAY, level: 3 });
    expect(ownRecordSchema.parse(await recordOf(max)).today).toEqual({
      ...post,
      text,
      stats: null,
      items: [],
    });
    expect(await textsSeenBy(max)).toEqual([text]);
  });

  test('the feed pages from the newest post, with no gap or repeat while more arrive', async () => {
    const days = Array.from({ length: 22 }, (_, index) => `2027-01-${index + 10}`);
    const postOn = (date) => goTo(date) && max.post(date, { date });
    for (const day of days.slice(0, -1)) await postOn(day);
    const first = feedPageSchema.parse(await max.feed());
    await postOn(days.at(-1));
    const second = await max.feed(first.nextCursor);
    expect([first.posts.length, second.nextCursor]).toEqual([20, null]);
    expect([...first.posts, ...second.posts].map(({ text }) => text)).toEqual(days.slice(0, -1).reverse());
  });

  test('25 reactions on Monday and 8 on Tuesday are 28 Respect, and repeats and one’s own add none', async () => {
    const fans = await others(9);
    const reactions = fans.flatMap((fan) => REACTION_KINDS.map((kind) => ({ fan, kind })));
    async function postAndBeCheered(date, count) {
      goTo(date);
      const { id } = await max.post('Done', { date });
      for (const { fan, kind } of reactions.slice(0, count)) await fan.setReaction(id, kind, true);
      return id;
    }
    await postAndBeCheered('2027-01-11', 25);
    const id = await postAndBeCheered('2027-01-12', 8);

    expect(await fans[0].setReaction(id, 'fire', false)).toMatchObject({
      reactions: { fire: 2, strong: 3, respect: 2 },
      myReactions: ['strong', 'respect'],
    });
    await fans[0].setReaction(id, 'fire', true);
    await fans[0].setReaction(id, 'fire', true);
    expect((await max.setReaction(id, 'fire', true)).reactions.fire).toBe(4);
    goTo('2027-01-15');
    expect((await recordOf(max)).user.respect).toBe(28);
  });

  test('reports hold a post back until a moderator keeps or hides it', async () => {
    const [first, second, third, fourth] = await others(4);
    const judge = await moderator();
    const { id } = await max.post('Doubtful');
    await refused(max.report(id), 'ownPost');
    await refused(max.queue(), 'notModerator');
    await refused(max.moderate(id, 'keep'), 'notModerator');

    for (const member of [first, first, first]) await member.report(id);
    expect(await judge.queue()).toMatchObject({
      total: 1,
      posts: [{ id, reportCount: 1, state: 'visible' }],
    });
    expect((await first.feed()).posts[0].reportedByMe).toBe(true);
    for (const member of [second, third]) await member.report(id);
    await max.replacePost({ text: 'Edited', date: FRIDAY, level: 1 });
    expect([await textsSeenBy(fourth), (await recordOf(max)).today.state]).toEqual([[], 'pending']);
    await refused(fourth.setReaction(id, 'fire', true), 'notFound');

    await judge.moderate(id, 'keep');
    await fourth.report(id);
    expect(await textsSeenBy(fourth)).toEqual(['Edited']);
    await judge.moderate(id, 'hide');
    expect([(await judge.queue()).total, (await recordOf(max)).today.state]).toEqual([0, 'hidden']);
  });

  test('a suspended member loses their posts and can only read', async () => {
    const judge = await moderator();
    const [spam, notice] = [await max.post('Spam'), await judge.post('Welcome')];
    await refused(judge.moderate(notice.id, 'suspend'), 'authorIsModerator');
    await judge.moderate(spam.id, 'suspend');
    await refused(judge.moderate(spam.id, 'keep'), 'notFound');
    expect([await textsSeenBy(max), (await recordOf(max)).user.suspended]).toEqual([['Welcome'], true]);
    await refused(max.post('More spam'), 'suspended');
    await refused(max.setReaction(notice.id, 'fire', true), 'suspended');
  });

  test('blocking hides an author from one reader, and a closed account leaves only the Respect it gave', async () => {
    const [other] = await others(1);
    const { id } = await max.post('Mine');
    await other.post('Theirs');
    await refused(max.setBlocked(max.id, true), 'ownAccount');
    await max.setBlocked(other.id, true);
    expect(await max.blocks()).toEqual({ members: [{ id: other.id, nickname: other.nickname }] });
    expect([await textsSeenBy(max), await textsSeenBy(other)]).toEqual([['Mine'], ['Theirs', 'Mine']]);
    await max.setBlocked(other.id, false);
    expect(await textsSeenBy(max)).toEqual(['Theirs', 'Mine']);

    await other.setReaction(id, 'fire', true);
    await other.closeAccount();
    await refused(other.feed(), 'signedOut');
    expect(await textsSeenBy(max)).toEqual(['Mine']);
    expect(await recordOf(max)).toMatchObject({ user: { respect: 1 }, today: { reactions: { fire: 0 } } });
  });
});
