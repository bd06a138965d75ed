import { desc, eq, sql } from 'drizzle-orm';
import { QUEUE_PAGE_SIZE, REPORTS_TO_HOLD } from '../../contract/limits';
import type { ModerationQueue } from '../../contract/schemas/posts';
import type { Context } from '../context';
import { atomically } from '../database/connection';
import { members, posts, reports } from '../database/tables';
import { Failure } from '../failure';
import { lockPostFor } from '../posts/locks';
import { byAuthor, postJson } from '../posts/postView';

export const fileReport = ({ db }: Context, postId: number, memberId: string): Promise<void> =>
  atomically(db, async (tx) => {
    const post = await lockPostFor(tx, postId, memberId);
    if (post.authorId === memberId) throw new Failure('ownPost');
    const { rowCount } = await tx.insert(reports).values({ postId, memberId }).onConflictDoNothing();
    if (!rowCount || post.state === 'hidden') return;

    const openReports = post.openReports + 1;
    const state = openReports >= REPORTS_TO_HOLD ? 'pending' : post.state;
    await tx.update(posts).set({ openReports, state }).where(eq(posts.id, postId));
  });

export async function readQueue({ db }: Context, viewerId: string): Promise<ModerationQueue> {
  const isWaiting = sql`${posts.openReports} > 0`;
  const rows = await db
    .select({ post: postJson(viewerId), reportCount: posts.openReports, total: db.$count(posts, isWaiting) })
    .from(posts)
    .innerJoin(members, byAuthor)
    .where(isWaiting)
    .orderBy(desc(posts.openReports), posts.id)
    .limit(QUEUE_PAGE_SIZE);
  return {
    posts: rows.map(({ post, reportCount }) => ({ ...post, reportCount })),
    total: rows[0]?.total ?? 0,
  };
}
