import { idSchema } from '@lotlap/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Access, Caller } from '../auth/access.ts';

export type App = Parameters<FastifyPluginAsyncZod>[0];

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route must name one, or the server does not start. */
    access?: Access;
    /** The path parameter for which a signed `pass` in the query replaces the bearer token. */
    passFor?: string;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export const PUBLIC = { access: 'public' } as const;
export const MEMBER = { access: 'member' } as const;
export const PERSON = { access: 'person' } as const;
export const IMPORTER = { access: 'importer' } as const;
export const OWNER = { access: 'owner' } as const;

export const byId = z.object({ id: idSchema });

export const answers = <Schema extends z.ZodType>(schema: Schema) => ({ 200: schema });
export const creates = <Schema extends z.ZodType>(schema: Schema) => ({ 201: schema });
export const NO_CONTENT = { 204: z.undefined() };
