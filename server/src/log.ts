import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, pino } from 'pino';

/** Drizzle's own message lists the query's parameters, which can be secret. */
function rootOf(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) return rootOf(error.cause);
  return error instanceof AggregateError ? error.errors[0] : error;
}

export function describeError(error: unknown) {
  const root = rootOf(error);
  return root instanceof Error ? root.message : String(root);
}

type SerializedError = { message: string; stack?: string; cause?: SerializedError };

const MAX_CAUSE_DEPTH = 4;

function serializeError(error: unknown, depth = 0): SerializedError {
  const root = rootOf(error);
  if (!(root instanceof Error)) return { message: String(root) };
  const cause = root.cause && depth < MAX_CAUSE_DEPTH ? serializeError(root.cause, depth + 1) : undefined;
  return { message: root.message, stack: root.stack, cause };
}

export const createLog = (level: string, destination?: DestinationStream) =>
  pino(
    {
      level,
      serializers: {
        err: (error: unknown) => serializeError(error),
        // The query can hold a pass.
        req: ({ method, url, ip }: FastifyRequest) => ({ method, path: url.split('?')[0], ip }),
      },
    },
    destination,
  );

export type Log = ReturnType<typeof createLog>;
