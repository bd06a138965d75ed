import { z } from 'zod';
import { dateInput, nicknameInput } from './inputs';
import { postSchema } from './posts';

/** A member's own record. Other people see only the id and the nickname. */
export const memberSchema = z.object({
  id: z.uuid(),
  nickname: z.string(),
  email: z.string().nullable().describe('Null after a platform sign-in.'),
  moderator: z.boolean(),
  suspended: z.boolean(),
  respect: z.int().describe('The lifetime total earned from reactions.'),
});
export type Member = z.infer<typeof memberSchema>;

export const ownRecordQuery = z.object({
  date: dateInput.optional().describe("The member's local date. Today in UTC when left out."),
});

export const ownRecordSchema = z.object({
  user: memberSchema,
  today: postSchema.nullable().describe("The member's post of that date, in whatever state."),
});
export type OwnRecord = z.infer<typeof ownRecordSchema>;

export const nicknameChangeSchema = z.object({ nickname: nicknameInput });

export const memberParams = z.object({ id: z.uuid().toLowerCase() });

export const blockListSchema = z.object({
  members: z.array(memberSchema.pick({ id: true, nickname: true })),
});
export type BlockList = z.infer<typeof blockListSchema>;
export type BlockedMember = BlockList['members'][number];
