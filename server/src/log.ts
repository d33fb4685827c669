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

export const createLog = (level: string, destination?: DestinationStream) =>
  pino(
    {
      level,
      serializers: {
        err: (error: unknown) => ({ message: describeError(error), stack: (rootOf(error) as Error)?.stack }),
        // The query can hold a pass.
        req: ({ method, url, ip }: FastifyRequest) => ({ method, path: url.split('?')[0], ip }),
      },
    },
    destination,
  );

export type Log = ReturnType<typeof createLog>;
