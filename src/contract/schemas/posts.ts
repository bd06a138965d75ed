import { z } from 'zod';
import { POST_STATES, REACTION_KINDS } from '../kinds';
import { MAX_ITEM_LENGTH, MAX_POST_ITEMS, MAX_POST_LENGTH } from '../limits';
import { dateInput, writtenText } from './inputs';

const tally = z.int().min(0).max(1_000_000);

const dayStatsSchema = z.object({ xp: tally, habitsDone: tally, tasksDone: tally });
export type DayStats = z.infer<typeof dayStatsSchema>;

export const postDraftSchema = z.object({
  text: writtenText(MAX_POST_LENGTH),
  date: dateInput.describe("Today on the author's phone. It may differ from the UTC date by one day."),
  level: tally.min(1),
  stats: dayStatsSchema.nullish(),
  items: z
    .array(writtenText(MAX_ITEM_LENGTH))
    .max(MAX_POST_ITEMS, `Attach at most ${MAX_POST_ITEMS} items.`)
    .optional(),
});
export type PostDraft = z.input<typeof postDraftSchema>;

export const postSchema = z.object({
  id: z.int(),
  authorUid: z.uuid(),
  nickname: z.string(),
  level: z.int(),
  text: z.string(),
  date: z.iso.date(),
  createdAt: z.iso.datetime(),
  stats: dayStatsSchema.nullable(),
  items: z.array(z.string()),
  state: z.enum(POST_STATES),
  reactions: z.object({ fire: z.int(), strong: z.int(), respect: z.int() }),
  myReactions: z.array(z.enum(REACTION_KINDS)),
  reportedByMe: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

const postId = z.coerce.number().int().positive();

export const postParams = z.object({ id: postId });
export const reactionParams = postParams.extend({ kind: z.enum(REACTION_KINDS) });

export const feedQuery = z.object({ cursor: postId.optional().describe("The last page's nextCursor.") });

export const feedPageSchema = z.object({ posts: z.array(postSchema), nextCursor: z.string().nullable() });
export type FeedPage = z.infer<typeof feedPageSchema>;

export const moderationQueueSchema = z.object({
  posts: z.array(postSchema.extend({ reportCount: z.int().describe('Reports not yet settled.') })),
  total: z.int().describe('All that wait, of which `posts` holds the most urgent.'),
});
export type ModerationQueue = z.infer<typeof moderationQueueSchema>;
export type ReportedPost = ModerationQueue['posts'][number];
