import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { FAILURES, type FailureCode } from '../../../src/contract/failures';
import type { TestDatabase } from '../../support/database';
import { type ServerOptions, type TestServer, startServer } from '../../support/server';
import { callerOf } from './callerOf';

export const TODAY = '2027-01-08';
export const PASSWORD = 'correct horse battery';

export const refusal = (code: FailureCode, field?: string) => ({
  status: FAILURES[code].status,
  body: { code, message: expect.stringMatching(/\w/), ...(field && { field }) },
});

export const draft = (changes = {}) => ({ text: 'Ran 5 km.', date: TODAY, level: 3, ...changes });

export function newcomer(changes = {}) {
  const nickname = `m${randomBytes(6).toString('hex')}`;
  return { email: `${nickname}@example.com`, password: PASSWORD, nickname, ...changes };
}

export async function joinAt(url: string, changes = {}) {
  const { status, body } = await callerOf(url)('POST /auth/register', newcomer(changes));
  expect(status).toBe(201);
  const call = callerOf(url, body.token);
  return {
    ...body.user,
    token: body.token,
    call,
    post: async (written = {}) => (await call('POST /posts', draft(written))).body,
    record: async () => (await call(`GET /account?date=${TODAY}`)).body,
    feed: async () => (await call('GET /posts')).body.posts,
  };
}

export const times = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** How many replies had each status. */
export function tallyOf(replies: { status: number }[]) {
  const tally: Record<number, number> = {};
  for (const { status } of replies) tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}

export const PATIENTLY = { timeout: 60_000 };

/** Waits until one request is held up by a lock. */
export async function untilBlocked(database: TestDatabase) {
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect.poll(() => database.query(waiting), PATIENTLY).toHaveLength(1);
}

/** One server for the file. Each test finds it empty, at noon UTC on `TODAY`. */
export function communityPerTest(options?: ServerOptions) {
  let time: number;
  const community = {
    server: undefined as unknown as TestServer,
    now: () => new Date(time),
    setTime: (iso: string) => void (time = Date.parse(iso)),
    passMinutes: (minutes: number) => void (time += minutes * 60_000),
    guest: (...request: Parameters<ReturnType<typeof callerOf>>) =>
      callerOf(community.server.url)(...request),
    withToken: (token: string) => callerOf(community.server.url, token),
    query: (text: string, values?: unknown[]) => community.server.database.query(text, values),
    join: (changes = {}) => joinAt(community.server.url, changes),
    crowd: (count: number) => times(count, () => community.join()),
    async moderator() {
      const member = await community.join();
      await community.server.makeModerator(member.email);
      return member;
    },
    async reportBy(count: number, postId: number) {
      for (const member of await community.crowd(count)) await member.call(`POST /posts/${postId}/report`);
    },
    /** Every row of every table, by the table's name. */
    async dump() {
      const tables = await community.query("select tablename from pg_tables where schemaname = 'public'");
      const columns = tables.map(
        ({ tablename: name }) => `array(select to_json(t) from ${name} t) as ${name}`,
      );
      return (await community.query(`select ${columns.join()}`))[0];
    },
  };
  beforeAll(async () => {
    community.server = await startServer({ now: community.now, ...options });
  });
  beforeEach(async () => {
    community.setTime(`${TODAY}T12:00:00Z`);
    community.server.mail.length = 0;
    await community.query('delete from members; delete from attempt_counts; delete from platform_attempts');
  });
  afterAll(() => community.server?.close());
  return community;
}
