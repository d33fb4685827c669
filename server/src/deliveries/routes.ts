import {
  connectionResultSchema,
  deliverySchema,
  deliveryTargetSchema,
  listOf,
  newTargetSchema,
  targetChangesSchema,
} from '@lotlap/domain';
import { answers, type App, byId, creates, MEMBER, NO_CONTENT, OWNER } from '../http/routing.ts';
import type { Services } from '../services.ts';
import { refOf } from '../vehicles/records.ts';
import { testTarget } from './check-connection.ts';
import { listDeliveries, retryDelivery } from './deliveries.ts';
import { addTarget, listTargets, removeTarget, updateTarget } from './targets.ts';

export function deliveryRoutes(app: App, services: Services) {
  const { db } = services;

  app.get(
    '/delivery-targets',
    {
      config: OWNER,
      schema: { summary: 'List delivery targets', response: answers(listOf(deliveryTargetSchema)) },
    },
    async ({ caller }) => ({
      items: await listTargets(db, caller.dealershipId),
    }),
  );

  app.post(
    '/delivery-targets',
    {
      config: OWNER,
      schema: {
        summary: 'Add a delivery target',
        body: newTargetSchema,
        response: creates(deliveryTargetSchema),
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await addTarget(services, caller.dealershipId, body)),
  );

  app.patch(
    '/delivery-targets/:id',
    {
      config: OWNER,
      schema: {
        summary: 'Change or disable a delivery target',
        params: byId,
        body: targetChangesSchema,
        response: answers(deliveryTargetSchema),
      },
    },
    (request) => updateTarget(services, refOf(request), request.body),
  );

  app.delete(
    '/delivery-targets/:id',
    { config: OWNER, schema: { summary: 'Delete a delivery target', params: byId, response: NO_CONTENT } },
    async (request, reply) => {
      await removeTarget(db, refOf(request));
      reply.code(204);
    },
  );

  app.post(
    '/delivery-targets/:id/test',
    {
      config: OWNER,
      schema: { summary: 'Test the connection', params: byId, response: answers(connectionResultSchema) },
    },
    (request) => testTarget(services, refOf(request)),
  );

  app.get(
    '/vehicles/:id/deliveries',
    {
      config: MEMBER,
      schema: {
        summary: "List a vehicle's deliveries, newest first",
        params: byId,
        response: answers(listOf(deliverySchema)),
      },
    },
    async (request) => ({ items: await listDeliveries(db, refOf(request)) }),
  );

  app.post(
    '/deliveries/:id/retry',
    {
      config: MEMBER,
      schema: { summary: 'Try a failed delivery again', params: byId, response: NO_CONTENT },
    },
    async (request, reply) => {
      await retryDelivery(db, refOf(request));
      reply.code(204);
    },
  );
}
