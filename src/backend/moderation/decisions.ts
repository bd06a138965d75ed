import { type SQL, and, eq, not } from 'drizzle-orm';
import type { Context } from '../context';
import { type Queries, atomically } from '../database/connection';
import { members, posts } from '../database/tables';
import { Failure } from '../failure';
import { authorOf, lockMember, lockPosts } from '../posts/locks';
import { byAuthor } from '../posts/postView';

/** The reports stay on record, so the same members cannot bring a kept post down again. */
async function settle(tx: Queries, state: 'visible' | 'hidden', which: SQL | undefined): Promise<void> {
  const { rowCount } = await tx
    .update(posts)
    .set({ state, openReports: 0 })
    .from(members)
    .where(and(byAuthor, which));
  if (!rowCount) throw new Failure('notFound');
}

export const hidePost = ({ db }: Context, postId: number): Promise<void> =>
  settle(db, 'hidden', eq(posts.id, postId));

/** A suspended author's post stays hidden, even if an out-of-date queue still offers it. */
export const keepPost = ({ db }: Context, postId: number): Promise<void> =>
  settle(db, 'visible', and(eq(posts.id, postId), not(members.suspended)));

export const suspendAuthor = ({ db }: Context, postId: number): Promise<void> =>
  atomically(db, async (tx) => {
    const author = await lockMember(tx, authorOf(postId));
    if (author.moderator) throw new Failure('authorIsModerator');
    await tx.update(members).set({ suspended: true }).where(eq(members.id, author.id));

    const theirs = eq(posts.authorId, author.id);
    await lockPosts(tx, theirs);
    await settle(tx, 'hidden', theirs);
  });
