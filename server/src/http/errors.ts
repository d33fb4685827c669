import { type Problem, PROBLEM_STATUS, Refusal } from '@lotlap/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RateLimitExceeded } from '../auth/throttle.ts';
import { describeError } from '../log.ts';
import { isDiskFull, MissingFile, StorageUnavailable } from '../storage/storage.ts';

export const MAX_JSON_BYTES = 64 * 1024;

const LOST_CONNECTION = /ECONNREFUSED|ECONNRESET|EPIPE|connection|database system is/i;

function problemOf(error: FastifyError, requestId: string): Problem {
  if (error instanceof Refusal) return error;
  if (error instanceof MissingFile) return { code: 'not_found', message: 'File not found' };
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413)
    return { code: 'too_large', message: `The request is larger than ${MAX_JSON_BYTES / 1024} KB` };
  if (statusCode < 500) return { code: statusCode === 404 ? 'not_found' : 'invalid', message };
  if (isDiskFull(error))
    return { code: 'unavailable', message: "The server's storage is full. Try again later" };
  if (error instanceof StorageUnavailable || LOST_CONNECTION.test(describeError(error))) {
    return {
      code: 'unavailable',
      message: 'The server cannot reach its database or storage. Try again shortly',
    };
  }
  return { code: 'internal', message: `The server had a problem (reference ${requestId})` };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, fields } = problemOf(error, request.id);
  const status = PROBLEM_STATUS[code];
  if (status >= 500 && !(error instanceof Refusal))
    request.log.error({ err: error, req: request }, 'A request failed');
  if (status === 503) reply.header('retry-after', '2');
  if (error instanceof RateLimitExceeded) reply.header('retry-after', error.retryAfterSeconds);
  return reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message, fields });
}
