import { ERROR_STATUS, LacreError } from '@core/errors';
import { ERROR_MESSAGES } from '@core/messages/errors';
import type { ErrorReply } from '@core/schemas/error';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { FieldFault } from './parse-input';
import { requestLocale } from './request-locale';

const FrameworkRefusal = v.object({ statusCode: v.pipe(v.number(), v.maxValue(499)) });

function asLacreError(cause: unknown): LacreError {
  if (cause instanceof LacreError) return cause;
  if (!v.is(FrameworkRefusal, cause)) return new LacreError('internal_error', { cause });
  if (cause.statusCode === 413) return new LacreError('too_large');
  const field = [406, 415].includes(cause.statusCode) ? 'Content-Type' : 'body';
  return new LacreError('invalid_request', { field });
}

/** Words a failure for the caller, and logs it where the fault is ours. */
export function reportError(thrown: unknown, request: FastifyRequest): ErrorReply {
  const { code, problem, details } = asLacreError(thrown);
  if (ERROR_STATUS[code] >= 500) request.log.error({ err: thrown }, 'Call failed');
  const { field, cause } = details;
  const isAboutField =
    ['invalid_request', 'unknown_field'].includes(problem) && field !== undefined;
  const text =
    isAboutField && cause instanceof FieldFault
      ? cause.message
      : ERROR_MESSAGES[problem][requestLocale(request)];
  const reason = problem === code ? undefined : problem;
  return { error: { code, message: isAboutField ? `${field}: ${text}` : text, reason, field } };
}

export function sendError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = asLacreError(thrown);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  if (code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  reply.removeHeader('content-disposition').type('application/json');
  reply.code(ERROR_STATUS[code]).send(reportError(thrown, request));
}
