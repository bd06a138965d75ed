import { and, eq } from 'drizzle-orm';
import type { BlockedMember } from '../../contract/schemas/members';
import type { Context } from '../context';
import { blocks, members } from '../database/tables';
import { Failure } from '../failure';

export const blockedBy = ({ db }: Context, memberId: string): Promise<BlockedMember[]> =>
  db
    .select({ id: members.id, nickname: members.nickname })
    .from(blocks)
    .innerJoin(members, eq(members.id, blocks.blockedId))
    .where(eq(blocks.memberId, memberId))
    .orderBy(members.nicknameKey);

export async function blockMember({ db }: Context, memberId: string, blockedId: string): Promise<void> {
  if (memberId === blockedId) throw new Failure('ownAccount');
  await db.insert(blocks).values({ memberId, blockedId }).onConflictDoNothing();
}

export async function unblockMember({ db }: Context, memberId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.memberId, memberId), eq(blocks.blockedId, blockedId)));
}
