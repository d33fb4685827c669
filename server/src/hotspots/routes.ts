import { hotspotChangesSchema, hotspotSchema, listOf, newHotspotSchema } from '@lotlap/domain';
import { answers, type App, byId, creates, MEMBER, NO_CONTENT } from '../http/routing.ts';
import { linksFor } from '../media/links.ts';
import type { Services } from '../services.ts';
import { refOf } from '../vehicles/records.ts';
import { vehicleReply } from '../vehicles/routes.ts';
import { addHotspot, presentHotspot, removeHotspot, updateHotspot } from './hotspots.ts';

export function hotspotRoutes(app: App, services: Services) {
  const { db } = services;

  app.get(
    '/vehicles/:id/hotspots',
    {
      config: MEMBER,
      schema: {
        summary: "List a vehicle's hotspots",
        params: byId,
        response: answers(listOf(hotspotSchema)),
      },
    },
    async (request) => ({ items: (await vehicleReply(services, request)).hotspots }),
  );

  app.post(
    '/vehicles/:id/hotspots',
    {
      config: MEMBER,
      schema: {
        summary: 'Add a hotspot',
        params: byId,
        body: newHotspotSchema,
        response: creates(hotspotSchema),
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(
          presentHotspot(
            linksFor(services, request.caller),
            await addHotspot(db, refOf(request), request.body),
          ),
        ),
  );

  app.patch(
    '/hotspots/:id',
    {
      config: MEMBER,
      schema: {
        summary: 'Move or change a hotspot',
        params: byId,
        body: hotspotChangesSchema,
        response: answers(hotspotSchema),
      },
    },
    async (request) =>
      presentHotspot(
        linksFor(services, request.caller),
        await updateHotspot(db, refOf(request), request.body),
      ),
  );

  app.delete(
    '/hotspots/:id',
    { config: MEMBER, schema: { summary: 'Delete a hotspot', params: byId, response: NO_CONTENT } },
    async (request, reply) => {
      await removeHotspot(db, refOf(request));
      reply.code(204);
    },
  );
}
