import {
  blockListSchema,
  memberParams,
  memberSchema,
  nicknameChangeSchema,
  ownRecordQuery,
  ownRecordSchema,
} from '../../contract/schemas/members';
import { prolongSession } from '../auth/sessions';
import type { Context } from '../context';
import { type Api, NO_CONTENT } from '../http/api';
import { postOfDay } from '../posts/dailyPost';
import { utcDate } from '../time';
import { blockMember, blockedBy, unblockMember } from './blocks';
import { eraseMember, renameMember } from './membership';

const BLOCK_CHANGES = [
  { method: 'PUT', summary: "Stop seeing a member's posts", change: blockMember },
  { method: 'DELETE', summary: "See a member's posts again", change: unblockMember },
] as const;

export function accountRoutes(api: Api, context: Context): void {
  api.get('/account', {
    schema: {
      summary: 'Read your own record',
      querystring: ownRecordQuery,
      response: { 200: ownRecordSchema },
    },
    async handler({ member, token, query: { date = utcDate(context.now()) } }) {
      await prolongSession(context, token);
      const [today] = await postOfDay(context.db, member.id, date);
      return { user: member, today: today ?? null };
    },
  });

  api.patch('/account', {
    config: { access: 'participant' },
    schema: { summary: 'Change your nickname', body: nicknameChangeSchema, response: { 200: memberSchema } },
    handler: ({ member, body: { nickname } }) => renameMember(context, member.id, nickname),
  });

  api.delete('/account', {
    schema: { summary: 'Delete your account and all that belongs to it', response: NO_CONTENT },
    async handler({ member }, reply) {
      await eraseMember(context, member.id);
      return reply.code(204).send();
    },
  });

  api.get('/blocks', {
    schema: { summary: 'List the members you have blocked', response: { 200: blockListSchema } },
    handler: async ({ member }) => ({ members: await blockedBy(context, member.id) }),
  });

  for (const { method, summary, change } of BLOCK_CHANGES) {
    api.route({
      method,
      url: '/blocks/:id',
      schema: { summary, params: memberParams, response: NO_CONTENT },
      async handler({ member, params }, reply) {
        await change(context, member.id, params.id);
        return reply.code(204).send();
      },
    });
  }
}
