import { backgroundSchema, listOf } from '@lotlap/domain';
import { answers, type App, byId, MEMBER, NO_CONTENT, OWNER } from '../http/routing.ts';
import { linksFor } from '../media/links.ts';
import type { Services } from '../services.ts';
import { listBackgrounds, removeBackground } from './backgrounds.ts';

export function backgroundRoutes(app: App, services: Services) {
  const { db } = services;

  app.get(
    '/backgrounds',
    { config: MEMBER, schema: { summary: 'List backgrounds', response: answers(listOf(backgroundSchema)) } },
    async ({ caller }) => ({
      items: await listBackgrounds(db, linksFor(services, caller), caller.dealershipId),
    }),
  );

  app.delete(
    '/backgrounds/:id',
    { config: OWNER, schema: { summary: 'Delete a background', params: byId, response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await removeBackground(db, caller.dealershipId, params.id);
      reply.code(204);
    },
  );
}
