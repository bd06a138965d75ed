import { moderationQueueSchema, postParams } from '../../contract/schemas/posts';
import type { Context } from '../context';
import { type Api, NO_CONTENT } from '../http/api';
import { hidePost, keepPost, suspendAuthor } from './decisions';
import { readQueue } from './reports';

const config = { access: 'moderator' } as const;

const DECISIONS = [
  { url: '/moderation/:id/hide', summary: 'Hide a post', decide: hidePost },
  { url: '/moderation/:id/keep', summary: 'Keep a post', decide: keepPost },
  { url: '/moderation/:id/suspend', summary: "Suspend a post's author", decide: suspendAuthor },
];

export function moderationRoutes(api: Api, context: Context): void {
  api.get('/moderation/queue', {
    config,
    schema: { summary: 'List reported posts', response: { 200: moderationQueueSchema } },
    handler: ({ member }) => readQueue(context, member.id),
  });

  for (const { url, summary, decide } of DECISIONS) {
    api.post(url, {
      config,
      schema: { summary, params: postParams, response: NO_CONTENT },
      async handler({ params }, reply) {
        await decide(context, params.id);
        return reply.code(204).send();
      },
    });
  }
}
