import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseFailure } from '../database/errors';
import { Failure } from '../failure';
import { logFault } from './log';

function asFailure(error: FastifyError | Failure): Failure {
  if (error instanceof Failure) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.split('/')[1] || undefined;
    return new Failure('invalid', { message: issue.message, field });
  }

  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Failure('tooLarge');
  if (statusCode === 429) return new Failure('tooManyRequests');
  if (statusCode < 500) return new Failure('malformed');
  return new Failure(databaseFailure(error) ?? 'serverFault', { cause: error });
}

/** The one place where anything thrown becomes a reply. */
export function replyToError(
  error: FastifyError | Failure,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const failure = asFailure(error);
  if (failure.status >= 500) logFault(request.log, failure.cause, 'request failed');
  if (failure.status === 401) reply.header('www-authenticate', 'Bearer');
  if (failure.retryAfterSeconds) reply.header('retry-after', failure.retryAfterSeconds);
  reply.code(failure.status).send(failure.reply);
}
