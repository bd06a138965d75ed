import type { FastifyBaseLogger, FastifyRequest, FastifyServerOptions } from 'fastify';
import { withoutQuery } from '../database/errors';

/** A request is logged without its headers, body or query: Google's code arrives in a query. */
export const logOptions = (level: string): FastifyServerOptions['logger'] => ({
  level,
  serializers: {
    req: ({ method, url, ip }: FastifyRequest) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
  },
});

/** Libraries hang rows, tokens and whole replies on their errors, so only these few fields are logged. */
export function logFault(log: FastifyBaseLogger, error: unknown, what: string): void {
  const { message, code, stack } = withoutQuery(error) as NodeJS.ErrnoException;
  log.error({ fault: { message, code, stack } }, what);
}
