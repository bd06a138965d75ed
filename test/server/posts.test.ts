import { describe, expect, test } from 'vitest';
import { feedPageSchema } from '../../src/contract/schemas/posts';
import { TODAY, communityPerTest, draft, refusal } from './support/community';

const { join, crowd, setTime, dump, query } = communityPerTest();
const stats = { xp: 130, habitsDone: 5, tasksDone: 3 };

describe("the day's post", () => {
  test('reaches other members whole', async () => {
    const [author, reader] = await crowd(2);
    const reply = await author.call(
      'POST /posts',
      draft({ text: '  Up at six.\n', stats, items: [' Read '] }),
    );
    expect(reply.status).toBe(201);
    expect(reply.body).toEqual({
      id: expect.any(Number),
      authorUid: author.id,
      nickname: author.nickname,
      level: 3,
      text: 'Up at six.',
      date: TODAY,
      createdAt: '2027-01-08T12:00:00.000Z',
      stats,
      items: ['Read'],
      state: 'visible',
      reactions: { fire: 0, strong: 0, respect: 0 },
      myReactions: [],
      reportedByMe: false,
    });
    expect(await reader.feed()).toEqual([reply.body]);
    expect((await author.record()).today).toEqual(reply.body);
  });

  test('in Los Angeles, 15:00 and 18:00 share one post though UTC has moved on', async () => {
    const author = await join();
    setTime('2027-01-08T15:00:00-08:00');
    const { id } = await author.post();
    setTime('2027-01-08T18:00:00-08:00');
    expect((await author.record()).today.id).toBe(id);
    expect(await author.call('POST /posts', draft({ text: 'More.' }))).toMatchObject(
      refusal('alreadyPosted'),
    );
    await author.call('PUT /posts/today', draft({ text: 'More.' }));
    expect(await author.feed()).toMatchObject([{ id, text: 'More.' }]);
  });

  test('a retry finds what was saved', async () => {
    const author = await join();
    const saved = await author.post({ stats, items: ['Read'] });
    const retry = await author.call('POST /posts', draft({ stats, items: ['Read'] }));
    expect(retry).toMatchObject({ status: 200, body: saved });
    expect(await author.call('POST /posts', draft({ stats }))).toMatchObject(refusal('alreadyPosted'));
  });

  test.each([
    ['2027-01-06', 422],
    ['2027-01-07', 201],
    ['2027-01-09', 201],
    ['2027-01-10', 422],
  ])('dated %s gets %i', async (date, status) => {
    expect((await (await join()).call('POST /posts', draft({ date }))).status).toBe(status);
  });

  test('an edit replaces what was written, keeps reactions, and ends with the day', async () => {
    const [author, fan] = await crowd(2);
    const post = await author.post({ stats, items: ['Read'] });
    await fan.call(`PUT /posts/${post.id}/reactions/fire`);
    setTime('2027-01-08T20:00:00Z');
    const edit = { text: 'Ran 6 km.', level: 4 };
    const { body } = await author.call('PUT /posts/today', draft(edit));
    expect(body).toMatchObject({ ...post, ...edit, stats: null, items: [], reactions: { fire: 1 } });

    setTime('2027-01-10T00:00:00Z');
    expect(await author.call('PUT /posts/today', draft())).toMatchObject(refusal('wrongDate', 'date'));
  });

  test('keeps only the three counts and the picked titles', async () => {
    await (await join()).post({ stats: { ...stats, weightKg: 82.4 }, balance: 1000 });
    const rows = await dump();
    expect(rows.posts).toMatchObject([{ stats, items: [] }]);
    expect(JSON.stringify(rows)).not.toMatch(/weightKg|balance/);
  });

  test.each([
    ['500 emoji', '🔥'.repeat(500)],
    ['markup and quotes', `<b>"}]\\ '); drop table posts; -- $1\n\u2028\t{a,b}`],
  ])('%s come back as typed', async (_kind, text) => {
    const author = await join();
    const items = [[...text].slice(0, 120).join('')];
    await author.post({ text, items });
    expect(await author.feed()).toMatchObject([{ text, items }]);
  });

  test('names the field that breaks a rule', async () => {
    const author = await join();
    const faults = {
      text: [' \n ', 'x'.repeat(501), 'nul\0', 'half \ud83d', 7, undefined],
      date: ['8 Jan', '2027-02-30', undefined],
      level: [0, 1.5, 2 ** 31, '3'],
      stats: [{ ...stats, xp: -1 }, { xp: 1 }],
      items: [[''], ['x'.repeat(121)], Array(21).fill('Read'), 'Read'],
    };
    for (const [field, values] of Object.entries(faults)) {
      for (const value of values) {
        expect(await author.call('POST /posts', draft({ [field]: value }))).toMatchObject(
          refusal('invalid', field),
        );
      }
    }
    expect(await author.call('GET /account?date=0000-01-01')).toMatchObject(refusal('invalid', 'date'));
    expect(await author.feed()).toEqual([]);
  });
});

describe('the feed', () => {
  const fillWith = (count: number, authorId: string) =>
    query(
      `insert into posts (author_id, date, created_at, level, text, items)
       select $1, date '2026-01-01' + n, now(), 1, n, '[]' from generate_series(1, $2) n`,
      [authorId, count],
    );

  test('pages newest first, with no repeat or gap when posts come and go meanwhile', async () => {
    const reader = await join();
    await fillWith(40, reader.id);
    const { body: first } = await reader.call('GET /posts');
    await reader.post();
    await query('delete from posts where id = $1', [first.posts.at(-1).id]);
    const { body: second } = await reader.call(`GET /posts?cursor=${first.nextCursor}`);

    expect(feedPageSchema.parse(first)).toEqual(first);
    expect(second.nextCursor).toBeNull();
    const numbers = [...first.posts, ...second.posts].map(({ text }) => Number(text));
    expect(numbers).toEqual(Array.from({ length: 40 }, (_, index) => 40 - index));
  });

  test('starts empty, and refuses a cursor that it never gave', async () => {
    const { call } = await join();
    expect((await call('GET /posts')).body).toEqual({ posts: [], nextCursor: null });
    for (const cursor of ['abc', '-1', '1.5', '9'.repeat(30)]) {
      expect(await call(`GET /posts?cursor=${cursor}`)).toMatchObject(refusal('invalid', 'cursor'));
    }
  });
});
