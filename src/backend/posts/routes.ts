import type { z } from 'zod';
import {
  feedPageSchema,
  feedQuery,
  postDraftSchema,
  postParams,
  postSchema,
  reactionParams,
} from '../../contract/schemas/posts';
import { sessionValues } from '../auth/sessions';
import type { Context } from '../context';
import { onlyRow } from '../database/rows';
import { type Api, NO_CONTENT } from '../http/api';
import { fileReport } from '../moderation/reports';
import { publishPost, revisePost } from './dailyPost';
import { FEED_START, prepareFeed } from './feed';
import { setReaction } from './reactions';

const config = { access: 'participant' } as const;

const REACTION_CHANGES = [
  { method: 'PUT', summary: 'Give a reaction', active: true },
  { method: 'DELETE', summary: 'Take a reaction back', active: false },
] as const;

export function postRoutes(api: Api, context: Context): void {
  const feed = prepareFeed(context.db);

  api.get<{ Querystring: z.infer<typeof feedQuery>; Reply: string }>('/posts', {
    config: { access: 'tokenHolder' },
    schema: { summary: 'Read a page of the feed', querystring: feedQuery, response: { 200: feedPageSchema } },
    async handler({ token, query }, reply) {
      const values = { ...sessionValues(token, context.now()), before: query.cursor ?? FEED_START };
      const { json } = await feed.execute(values).then(onlyRow('signedOut'));
      return reply.type('application/json; charset=utf-8').send(json);
    },
  });

  api.post('/posts', {
    config,
    schema: {
      summary: "Post the day's report",
      body: postDraftSchema,
      response: { 200: postSchema, 201: postSchema },
    },
    async handler({ member, body: draft }, reply) {
      const { post, changed } = await publishPost(context, member.id, draft);
      return reply.code(changed ? 201 : 200).send(post);
    },
  });

  api.put('/posts/today', {
    config,
    schema: { summary: "Edit the day's report", body: postDraftSchema, response: { 200: postSchema } },
    handler: ({ member, body: draft }) => revisePost(context, member.id, draft),
  });

  for (const { method, summary, active } of REACTION_CHANGES) {
    api.route({
      method,
      url: '/posts/:id/reactions/:kind',
      config,
      schema: { summary, params: reactionParams, response: { 200: postSchema } },
      handler: ({ member, params: { id, kind } }) =>
        setReaction(context, { postId: id, memberId: member.id, kind, active }),
    });
  }

  api.post('/posts/:id/report', {
    config,
    schema: { summary: 'Report a post as abusive', params: postParams, response: NO_CONTENT },
    async handler({ member, params }, reply) {
      await fileReport(context, params.id, member.id);
      return reply.code(204).send();
    },
  });
}
