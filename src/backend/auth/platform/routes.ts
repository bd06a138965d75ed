import { z } from 'zod';
import { APP_RETURN_URL, type Provider, type ReturnError } from '../../../contract/kinds';
import {
  admissionSchema,
  googleReturnQuery,
  platformAttemptSchema,
  platformProofSchema,
  platformStartSchema,
} from '../../../contract/schemas/auth';
import type { Context, Surroundings } from '../../context';
import { Failure } from '../../failure';
import type { Api } from '../../http/api';
import { logFault } from '../../http/log';
import { signInDoor } from '../routes';
import { findAttempt, openAttempt, redeemAttempt } from './attempts';
import { GOOGLE_RETURN_PATH } from './googlePage';
import type { IdentityProvider, IdentityProviders } from './providers';

export function platformRoutes(
  api: Api,
  context: Context & Surroundings,
  providers: IdentityProviders,
): void {
  const door = signInDoor(context);

  function offered(name: Provider): IdentityProvider {
    const provider = providers.get(name);
    if (!provider) throw new Failure('providerOff');
    return provider;
  }

  api.post('/auth/platform/start', {
    ...door,
    schema: {
      summary: 'Begin a platform sign-in',
      body: platformStartSchema,
      response: { 200: platformAttemptSchema },
    },
    handler: async ({ body: { provider } }) => openAttempt(context, offered(provider), provider),
  });

  api.get(GOOGLE_RETURN_PATH, {
    ...door,
    schema: {
      summary: "Pass Google's answer on to the app",
      querystring: googleReturnQuery,
      response: { 302: z.undefined().describe('To the app, with an identity token or an error.') },
    },
    async handler({ query, url, log }, reply) {
      const { page } = offered('google');
      const attempt = await findAttempt(context, 'google', query.state);
      const cancelled = query.error === 'access_denied';
      const identityToken =
        attempt &&
        !cancelled &&
        (await page
          ?.tokenFrom(url.slice(url.indexOf('?')), attempt)
          .catch((fault: unknown) => logFault(log, fault, 'Google sign-in failed')));

      // A person is looking at this page, so even a failure leads back to the app.
      const error: ReturnError = cancelled ? 'cancelled' : 'failed';
      const back = new URL(APP_RETURN_URL);
      back.searchParams.set('nonce', query.state);
      if (identityToken) back.searchParams.set('identityToken', identityToken);
      else back.searchParams.set('error', error);
      return reply.redirect(back.href);
    },
  });

  api.post('/auth/platform', {
    ...door,
    schema: {
      summary: 'Finish a platform sign-in',
      body: platformProofSchema,
      response: { 200: admissionSchema },
    },
    handler: async ({ body: proof }) => redeemAttempt(context, offered(proof.provider), proof),
  });
}
