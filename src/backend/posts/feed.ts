import { desc, sql } from 'drizzle-orm';
import type { PgPreparedQuery, PreparedQueryConfig } from 'drizzle-orm/pg-core';
import { FEED_PAGE_SIZE } from '../../contract/limits';
import type { Queries } from '../database/connection';
import { blocks, members, posts } from '../database/tables';
import { byAuthor, postJson } from './postView';

export const FEED_START = Number.MAX_SAFE_INTEGER;

const viewer = sql.placeholder('viewer');

// One row more than a page tells whether another follows. The state and the limit are literals,
// because as parameters they would make PostgreSQL plan every request afresh.
const newestPosts = sql`(
  select * from ${posts}
  where ${posts.state} = 'visible'
    and ${posts.id} < ${sql.placeholder('before')}
    and ${posts.authorId} not in (select ${blocks.blockedId} from ${blocks} where ${blocks.memberId} = ${viewer})
  order by ${posts.id} desc
  limit ${sql.raw(String(FEED_PAGE_SIZE + 1))}
) as ${posts}`;

type FeedStatement = PgPreparedQuery<PreparedQueryConfig & { execute: { id: string; json: string }[] }>;

export const prepareFeed = (db: Queries): FeedStatement =>
  db
    .select({ id: sql<string>`${posts.id}`, json: sql<string>`${postJson(viewer)}::text` })
    .from(newestPosts)
    .innerJoin(members, byAuthor)
    .orderBy(desc(posts.id))
    .prepare('feed');

/** Gives a `FeedPage` as JSON text. Paging is by id, so the last page costs what the first does. */
export async function readFeed(
  statement: FeedStatement,
  viewerId: string,
  before = FEED_START,
): Promise<string> {
  const rows = await statement.execute({ viewer: viewerId, before });
  const page = rows.slice(0, FEED_PAGE_SIZE);
  const nextCursor = rows.length > page.length ? page.at(-1)?.id : null;
  return `{"posts":[${page.map(({ json }) => json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
