import { sql } from 'drizzle-orm';
import type { PgPreparedQuery, PreparedQueryConfig } from 'drizzle-orm/pg-core';
import { FEED_PAGE_SIZE } from '../../contract/limits';
import { isLiveSession } from '../auth/sessions';
import type { Queries } from '../database/connection';
import { blocks, members, posts, sessions } from '../database/tables';
import { byAuthor, postJson } from './postView';

export const FEED_START = Number.MAX_SAFE_INTEGER;

// The size and the state are literals: as parameters they would make PostgreSQL plan every request afresh.
const size = sql.raw(String(FEED_PAGE_SIZE));

// Paging is by id, so the last page costs what the first does. One post too many tells that a page follows.
const newestPosts = sql`
  select * from ${posts}
  where ${posts.state} = 'visible'
    and ${posts.id} < ${sql.placeholder('before')}
    and ${posts.authorId} not in (
      select ${blocks.blockedId} from ${blocks} where ${blocks.memberId} = ${sessions.memberId}
    )
  order by ${posts.id} desc
  limit ${size} + 1`;

const pageJson = sql`
  select json_build_object(
    'posts', coalesce((array_agg(${postJson(sessions.memberId)} order by ${posts.id} desc))[1:${size}], '{}'),
    'nextCursor', case when count(*) > ${size} then (min(${posts.id}) + 1)::text end
  )
  from (${newestPosts}) as ${posts} join ${members} on ${byAuthor}`;

type FeedStatement = PgPreparedQuery<PreparedQueryConfig & { execute: { json: string }[] }>;

/**
 * The busiest request is a single round trip. Given `sessionValues` and `before`, this finds the
 * reader and gives a `FeedPage` as JSON text, or no row if the token is not good.
 */
export const prepareFeed = (db: Queries): FeedStatement =>
  db
    .select({ json: sql<string>`(${pageJson})::text` })
    .from(sessions)
    .where(isLiveSession)
    .prepare('feed');
