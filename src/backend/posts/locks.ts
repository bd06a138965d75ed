import { type SQL, eq, sql } from 'drizzle-orm';
import type { Member } from '../../contract/schemas/members';
import { memberFields } from '../account/memberFields';
import type { Queries } from '../database/connection';
import { onlyRow } from '../database/rows';
import { members, posts } from '../database/tables';

export const authorOf = (postId: number): SQL =>
  sql`(select ${posts.authorId} from ${posts} where ${eq(posts.id, postId)})`;

/** Waits for whatever the member, or anyone on the member's posts, is doing, and holds off the rest. */
export const lockMember = (tx: Queries, id: string | SQL): Promise<Member> =>
  tx.select(memberFields).from(members).where(eq(members.id, id)).for('update').then(onlyRow());

export async function lockPosts(tx: Queries, which: SQL): Promise<void> {
  await tx.select({ id: posts.id }).from(posts).where(which).orderBy(posts.id).for('update');
}

/** Locks the actor and the author before the post: neither may be deleted meanwhile, and the author may earn Respect. */
export async function lockPostFor(
  tx: Queries,
  postId: number,
  actorId: string,
): Promise<typeof posts.$inferSelect> {
  await tx
    .select({ id: members.id })
    .from(members)
    .where(sql`${members.id} in (${actorId}, ${authorOf(postId)})`)
    .orderBy(members.id)
    .for('no key update');
  return tx.select().from(posts).where(eq(posts.id, postId)).for('no key update').then(onlyRow());
}
