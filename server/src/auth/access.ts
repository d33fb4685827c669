import { Refusal, type Role } from '@lotlap/domain';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { credentials } from '../db/schema/index.ts';
import type { App } from '../http/routing.ts';
import type { Needs } from '../services.ts';
import { findCaller, hashToken } from './credentials.ts';
import { holderOf } from './passes.ts';

export type Caller = {
  credentialId: string;
  dealershipId: string;
  userId: string | null;
  role: Role | 'key';
};

const ADMITTED = {
  member: ['owner', 'photographer', 'key'],
  person: ['owner', 'photographer'],
  importer: ['owner', 'key'],
  owner: ['owner'],
} satisfies Record<string, Caller['role'][]>;

export type Access = 'public' | keyof typeof ADMITTED;

function identify({ db, keyring }: Needs<'db' | 'keyring'>, request: FastifyRequest) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) return findCaller(db, eq(credentials.hash, hashToken(token)));

  const { passFor } = request.routeOptions.config;
  const { pass } = request.query as Record<string, unknown>;
  const scope = passFor && (request.params as Record<string, string>)[passFor];
  const holder = scope && typeof pass === 'string' && holderOf(keyring, pass, scope);
  return holder ? findCaller(db, eq(credentials.id, holder)) : undefined;
}

/** Closes every route that is added after this call. The check runs before the body is read. */
export function guardRoutes(app: App, services: Needs<'db' | 'keyring'>) {
  app.decorateRequest('caller');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} names no access rule`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    const caller = await identify(services, request);
    if (!caller) throw new Refusal('unauthorised', 'Sign in to continue');
    if (!ADMITTED[access!].some((role) => role === caller.role)) {
      throw new Refusal(
        'forbidden',
        caller.role === 'key' ? 'An API key cannot do this' : 'Only an owner can do this',
      );
    }
    request.caller = caller;
  });
}
