import type { Member } from '../../contract/schemas/members';
import { sessionReader } from '../auth/sessions';
import type { Context } from '../context';
import { Failure } from '../failure';
import type { Api } from './api';

/**
 * A participant is a member who is not suspended. A route for a token holder gets no `member`,
 * and must look the token up in its own query.
 */
type Audience = 'anyone' | 'tokenHolder' | 'member' | 'participant' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that names none is for members. */
    access?: Audience;
  }
  interface FastifyRequest {
    member: Member;
    token: string;
  }
}

/** Identity comes from the bearer token alone, and is settled before the body is read. */
export function guardRoutes(api: Api, context: Context): void {
  const memberOf = sessionReader(context);
  api.decorateRequest('member');
  api.decorateRequest('token', '');

  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'anyone' || request.is404) return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Failure('signedOut');
    request.token = token;
    if (access === 'tokenHolder') return;

    const member = await memberOf(token);
    if (!member) throw new Failure('signedOut');
    if (access === 'moderator' && !member.moderator) throw new Failure('notModerator');
    if (member.suspended && (access === 'participant' || access === 'moderator')) {
      throw new Failure('suspended');
    }
    request.member = member;
  });
}
