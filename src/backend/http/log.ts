import { type FastifyBaseLogger, type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { withoutQuery } from '../database/errors';

/** One line a request, without its headers, body or query: Google's code arrives in a query. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    { method, url, ip }: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const line = {
      method,
      path: url.split('?')[0],
      ip,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    reply.log.info(line, error ? 'reply cut short' : 'request');
  }
}

/** Libraries hang rows, tokens and whole replies on their errors, so only these few fields are logged. */
export function logFault(log: FastifyBaseLogger, error: unknown, what: string): void {
  const { message, code, stack } = withoutQuery(error) as NodeJS.ErrnoException;
  log.error({ fault: { message, code, stack } }, what);
}
