import { and, eq, lt, or, sql } from 'drizzle-orm';
import type { ReactionKind } from '../../contract/kinds';
import { DAILY_RESPECT_CAP } from '../../contract/limits';
import type { Post } from '../../contract/schemas/posts';
import type { Context } from '../context';
import { type Queries, atomically } from '../database/connection';
import { onlyRow } from '../database/rows';
import { members, posts, reactions } from '../database/tables';
import { Failure } from '../failure';
import { utcDate } from '../time';
import { lockPostFor } from './locks';
import { viewPosts } from './postView';

interface Reaction {
  postId: number;
  memberId: string;
  kind: ReactionKind;
  active: boolean;
}

async function creditRespect(tx: Queries, authorId: string, today: string): Promise<void> {
  const isNewDay = lt(members.respectDate, today);
  await tx
    .update(members)
    .set({
      respect: sql`${members.respect} + 1`,
      respectThatDay: sql`case when ${isNewDay} then 1 else ${members.respectThatDay} + 1 end`,
      respectDate: sql`greatest(${members.respectDate}, ${today})`,
    })
    .where(and(eq(members.id, authorId), or(isNewDay, lt(members.respectThatDay, DAILY_RESPECT_CAP))));
}

async function storeReaction(tx: Queries, reaction: Reaction): Promise<'first' | 'flipped' | 'same'> {
  const { postId, memberId, kind, active } = reaction;
  if (active && (await tx.insert(reactions).values(reaction).onConflictDoNothing()).rowCount) return 'first';
  const { rowCount } = await tx
    .update(reactions)
    .set({ active })
    .where(
      and(
        eq(reactions.memberId, memberId),
        eq(reactions.postId, postId),
        eq(reactions.kind, kind),
        eq(reactions.active, !active),
      ),
    );
  return rowCount ? 'flipped' : 'same';
}

export const setReaction = ({ db, now }: Context, reaction: Reaction): Promise<Post> =>
  atomically(db, async (tx) => {
    const { postId, memberId, kind, active } = reaction;
    const thePost = eq(posts.id, postId);
    const { authorId, state } = await lockPostFor(tx, postId, memberId);
    if (state !== 'visible') throw new Failure('notFound');

    const outcome = await storeReaction(tx, reaction);
    if (outcome !== 'same') {
      await tx
        .update(posts)
        .set({ [kind]: sql`${posts[kind]} + ${active ? 1 : -1}` })
        .where(thePost);
    }
    if (outcome === 'first' && authorId !== memberId) await creditRespect(tx, authorId, utcDate(now()));
    return viewPosts(tx, memberId, thePost).then(onlyRow());
  });
