import { type Column, type SQL, eq, sql } from 'drizzle-orm';
import type { Post } from '../../contract/schemas/posts';
import type { Queries } from '../database/connection';
import { members, posts, reactions, reports } from '../database/tables';

/** A post joined to its author, as one member sees it. PostgreSQL writes the JSON, so the feed can pass it on unread. */
export const postJson = (viewerId: string | Column): SQL<Post> => sql`(
  select row_to_json(post) from (
    select
      ${posts.id},
      ${posts.authorId} as "authorUid",
      ${members.nickname},
      ${posts.level},
      ${posts.text},
      ${posts.date},
      to_char(${posts.createdAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt",
      ${posts.stats},
      ${posts.items},
      ${posts.state},
      (select counts from (select ${posts.fire}, ${posts.strong}, ${posts.respect}) as counts) as reactions,
      array(
        select ${reactions.kind} from ${reactions}
        where ${reactions.memberId} = ${viewerId} and ${reactions.postId} = ${posts.id} and ${reactions.active}
        order by ${reactions.kind}
      ) as "myReactions",
      exists(
        select from ${reports} where ${reports.memberId} = ${viewerId} and ${reports.postId} = ${posts.id}
      ) as "reportedByMe"
  ) as post
)`;

export const byAuthor = eq(members.id, posts.authorId);

export async function viewPosts(tx: Queries, viewerId: string, which: SQL | undefined): Promise<Post[]> {
  const rows = await tx
    .select({ post: postJson(viewerId) })
    .from(posts)
    .innerJoin(members, byAuthor)
    .where(which);
  return rows.map(({ post }) => post);
}
