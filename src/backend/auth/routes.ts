import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import {
  admissionSchema,
  credentialsSchema,
  passwordResetSchema,
  registrationSchema,
  resetRequestSchema,
} from '../../contract/schemas/auth';
import type { Context, Surroundings } from '../context';
import { type Api, NO_CONTENT } from '../http/api';
import type { Background } from '../http/background';
import { RESET_MAILS, spendTry, triesPerNetwork } from './allowances';
import { mailResetCode, resetPassword } from './passwordReset';
import { enrol, signInByPassword } from './passwordSignIn';
import { endSession } from './sessions';

interface Door {
  config: { access: 'anyone' };
  preHandler: (request: Pick<FastifyRequest, 'ip'>) => Promise<void>;
}

/** Route options for a way in: open to anyone, and counted against the caller's network address. */
export const signInDoor = (context: Context & Surroundings): Door => ({
  config: { access: 'anyone' },
  preHandler: ({ ip }) => spendTry(context, triesPerNetwork(context.settings.SIGN_IN_LIMIT), normalizeIP(ip)),
});

export function authRoutes(api: Api, context: Context & Surroundings, background: Background): void {
  const door = signInDoor(context);

  api.post('/auth/register', {
    ...door,
    schema: { summary: 'Join with a password', body: registrationSchema, response: { 201: admissionSchema } },
    handler: async (request, reply) => reply.code(201).send(await enrol(context, request.body)),
  });

  api.post('/auth/login', {
    ...door,
    schema: {
      summary: 'Sign in with a password',
      body: credentialsSchema,
      response: { 200: admissionSchema },
    },
    handler: (request) => signInByPassword(context, request.body),
  });

  api.post('/auth/reset/request', {
    ...door,
    schema: { summary: 'Ask for a reset code by mail', body: resetRequestSchema, response: NO_CONTENT },
    async handler({ body: { email } }, reply) {
      await spendTry(context, RESET_MAILS, email);
      // Not awaited: neither the delay nor a mail fault may show that the address has an account.
      background(mailResetCode(context, context.mailer, email), 'reset mail');
      return reply.code(204).send();
    },
  });

  api.post('/auth/reset/confirm', {
    ...door,
    schema: { summary: 'Set a new password', body: passwordResetSchema, response: { 200: admissionSchema } },
    handler: (request) => resetPassword(context, request.body),
  });

  api.post('/auth/logout', {
    schema: { summary: 'Sign this device out', response: NO_CONTENT },
    async handler({ token }, reply) {
      await endSession(context, token);
      return reply.code(204).send();
    },
  });
}
