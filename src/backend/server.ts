import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import { type ZodTypeProvider, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes';
import { configuredProviders } from './auth/platform/providers';
import { platformRoutes } from './auth/platform/routes';
import { authRoutes } from './auth/routes';
import type { Surroundings } from './context';
import { openDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { sweepExpired } from './database/sweep';
import { Failure } from './failure';
import { guardRoutes } from './http/access';
import type { Api } from './http/api';
import { backgroundOf } from './http/background';
import { replyToError } from './http/errorReplies';
import { hangUpWhenClosing } from './http/hangUp';
import { readBodiesAsJson } from './http/jsonBodies';
import { RequestLog } from './http/log';
import { describeRoutes } from './http/openApi';
import { serviceRoutes } from './http/serviceRoutes';
import { moderationRoutes } from './moderation/routes';
import { postRoutes } from './posts/routes';
import type { ServerSettings } from './settings';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
const SWEEP_EVERY_MS = 60 * 60_000;

async function bareServer(settings: ServerSettings): Promise<Api> {
  const api = fastify({
    logger: { level: settings.LOG_LEVEL },
    logController: new RequestLog(),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: replyToError,
  }).withTypeProvider<ZodTypeProvider>();

  readBodiesAsJson(api);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(replyToError);
  api.setNotFoundHandler((request, reply) => replyToError(new Failure('notFound'), request, reply));
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  hangUpWhenClosing(api);

  await api.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { 'default-src': ["'none'"] } },
  });
  await api.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await api.register(rateLimit, { global: false, max: settings.REQUEST_LIMIT, timeWindow: '1 minute' });
  // As a hook of the whole server it runs before the token is looked up, and covers unknown paths.
  api.addHook('onRequest', api.rateLimit());
  return api;
}

/** Migrates the database and listens. Closing the result finishes the work in hand and lets go of everything. */
export async function openServer(surroundings: Surroundings): Promise<Api> {
  const { settings } = surroundings;
  await migrateDatabase(settings.DATABASE_URL);
  const context = { ...surroundings, db: openDatabase(settings.DATABASE_URL) };
  const providers = configuredProviders(surroundings);
  const api = await bareServer(settings);

  // These hooks run last to first, so the database outlives the background work.
  api.addHook('onClose', () => context.db.$client.end());
  const background = backgroundOf(api);
  const sweeper = setInterval(() => background(sweepExpired(context), 'sweep'), SWEEP_EVERY_MS).unref();
  api.addHook('onClose', async () => clearInterval(sweeper));

  guardRoutes(api, context);
  await describeRoutes(api);
  serviceRoutes(api, context, { providers: [...providers.keys()] });
  authRoutes(api, context, background);
  platformRoutes(api, context, providers);
  accountRoutes(api, context);
  postRoutes(api, context);
  moderationRoutes(api, context);

  await api.listen({ host: settings.HOST, port: settings.PORT });
  return api;
}
