import { isDeepStrictEqual } from 'node:util';
import { and, eq, not } from 'drizzle-orm';
import type { Post, PostDraft } from '../../contract/schemas/posts';
import type { Context } from '../context';
import { type Queries, atomically } from '../database/connection';
import { onlyRow } from '../database/rows';
import { members, posts } from '../database/tables';
import { Failure } from '../failure';
import { utcDate } from '../time';
import { viewPosts } from './postView';

export const postOfDay = (tx: Queries, authorId: string, date: string): Promise<Post[]> =>
  viewPosts(tx, authorId, and(eq(posts.authorId, authorId), eq(posts.date, date)));

type Written = Pick<Post, 'text' | 'level' | 'stats' | 'items'>;

const writtenPart = ({ text, level, stats = null, items = [] }: PostDraft): Written => ({
  text,
  level,
  stats,
  items,
});

interface Saved {
  post: Post;
  changed: boolean;
}

function writePost(
  { db, now }: Context,
  authorId: string,
  draft: PostDraft,
  ifPosted: 'keep' | 'replace',
): Promise<Saved> {
  const { date } = draft;
  // Every time zone's today is within a day of UTC's.
  if (date < utcDate(now(), -1) || date > utcDate(now(), 1)) throw new Failure('wrongDate');

  return atomically(db, async (tx) => {
    // Otherwise a post could slip in while its author is being suspended.
    await tx
      .select({ id: members.id })
      .from(members)
      .where(and(eq(members.id, authorId), not(members.suspended)))
      .for('share')
      .then(onlyRow('suspended'));

    const target = [posts.authorId, posts.date];
    const set = writtenPart(draft);
    const insert = tx.insert(posts).values({ authorId, date, createdAt: now(), ...set });
    const { rowCount } = await (ifPosted === 'keep'
      ? insert.onConflictDoNothing({ target })
      : insert.onConflictDoUpdate({ target, set }));
    return { post: await postOfDay(tx, authorId, date).then(onlyRow()), changed: rowCount === 1 };
  });
}

/** A repeat of the same draft is a retry, and finds the saved post. */
export async function publishPost(context: Context, authorId: string, draft: PostDraft): Promise<Saved> {
  const saved = await writePost(context, authorId, draft, 'keep');
  if (saved.changed || isDeepStrictEqual(writtenPart(saved.post), writtenPart(draft))) return saved;
  throw new Failure('alreadyPosted');
}

/** Leaves the post's state, reactions and place in the feed as they are. */
export const revisePost = async (context: Context, authorId: string, draft: PostDraft): Promise<Post> =>
  (await writePost(context, authorId, draft, 'replace')).post;
