import { type SQL, and, count, eq, sql } from 'drizzle-orm';
import type { ReactionKind } from '../../contract/kinds';
import type { Member } from '../../contract/schemas/members';
import { PASSWORD_TRIES, RESET_MAILS, forgetTries } from '../auth/allowances';
import type { Context } from '../context';
import { atomically } from '../database/connection';
import { onlyRow } from '../database/rows';
import { members, posts, reactions } from '../database/tables';
import { lockMember, lockPosts } from '../posts/locks';
import { memberFields, named } from './memberFields';

export const renameMember = ({ db }: Context, id: string, nickname: string): Promise<Member> =>
  db
    .update(members)
    .set(named(nickname))
    .where(eq(members.id, id))
    .returning(memberFields)
    .then(onlyRow('signedOut'));

/** Foreign keys take the member's rows along. Their reactions leave the counts; the Respect they gave stays. */
export const eraseMember = ({ db }: Context, id: string): Promise<void> =>
  atomically(db, async (tx) => {
    const { email } = await lockMember(tx, id);

    const given = and(eq(reactions.memberId, id), reactions.active);
    const reactedTo = sql`select ${reactions.postId} from ${reactions} where ${given}`;
    const written = sql`select ${posts.id} from ${posts} where ${eq(posts.authorId, id)}`;
    await lockPosts(tx, sql`${posts.id} in (${reactedTo} union ${written})`);

    const without = (kind: ReactionKind): SQL => {
      const theirs = and(given, eq(reactions.postId, posts.id), eq(reactions.kind, kind));
      return sql`${posts[kind]} - (select ${count()} from ${reactions} where ${theirs})`;
    };
    await tx
      .update(posts)
      .set({ fire: without('fire'), strong: without('strong'), respect: without('respect') })
      .where(sql`${posts.id} in (${reactedTo})`);

    await tx.delete(members).where(eq(members.id, id));
    if (email) await forgetTries(tx, [PASSWORD_TRIES, RESET_MAILS], email);
  });
