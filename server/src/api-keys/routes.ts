import { apiKeySchema, createdApiKeySchema, listOf, newApiKeySchema } from '@lotlap/domain';
import { answers, type App, byId, creates, NO_CONTENT, OWNER } from '../http/routing.ts';
import type { Needs } from '../services.ts';
import { createKey, listKeys, revokeKey } from './api-keys.ts';

export function apiKeyRoutes(app: App, { db }: Needs<'db'>) {
  app.get(
    '/api-keys',
    { config: OWNER, schema: { summary: 'List API keys', response: answers(listOf(apiKeySchema)) } },
    async ({ caller }) => ({
      items: await listKeys(db, caller.dealershipId),
    }),
  );

  app.post(
    '/api-keys',
    {
      config: OWNER,
      schema: {
        summary: 'Create an API key, shown only in this reply',
        body: newApiKeySchema,
        response: creates(createdApiKeySchema),
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await createKey(db, caller.dealershipId, body.name)),
  );

  app.delete(
    '/api-keys/:id',
    { config: OWNER, schema: { summary: 'Revoke an API key', params: byId, response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await revokeKey(db, caller.dealershipId, params.id);
      reply.code(204);
    },
  );
}
