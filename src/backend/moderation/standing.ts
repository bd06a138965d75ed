import { eq } from 'drizzle-orm';
import { cleanEmail, nicknameKey } from '../../contract/fields';
import type { Member } from '../../contract/schemas/members';
import type { Queries } from '../database/connection';
import { members } from '../database/tables';

export type Standing = Partial<Pick<Member, 'moderator' | 'suspended'>>;

/** Gives the member's nickname. `who` with an @ is always an address: a nickname could copy someone else's. */
export async function setStanding(db: Queries, who: string, standing: Standing): Promise<string> {
  const [member] = await db
    .update(members)
    .set(standing)
    .where(who.includes('@') ? eq(members.email, cleanEmail(who)) : eq(members.nicknameKey, nicknameKey(who)))
    .returning({ nickname: members.nickname });
  if (!member) throw new Error(`No member is known as ${who}.`);
  return member.nickname;
}
