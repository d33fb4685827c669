import {
  newVehicleSchema,
  vehicleChangesSchema,
  vehicleDetailSchema,
  vehiclePageSchema,
  vehicleQuerySchema,
} from '@lotlap/domain';
import type { Caller } from '../auth/access.ts';
import { answers, type App, byId, creates, MEMBER, NO_CONTENT } from '../http/routing.ts';
import { linksFor } from '../media/links.ts';
import type { Services } from '../services.ts';
import { readDetail } from './detail.ts';
import { refOf } from './records.ts';
import { listVehicles } from './summaries.ts';
import { createVehicle, deleteVehicle, updateVehicle } from './vehicles.ts';

/** The schema and the reply of every route that answers with the whole vehicle. */
export const ANSWERS_VEHICLE = { params: byId, response: answers(vehicleDetailSchema) };
export const vehicleReply = (services: Services, request: { caller: Caller; params: { id: string } }) =>
  readDetail(services.db, linksFor(services, request.caller), refOf(request));

export function vehicleRoutes(app: App, services: Services) {
  const { db } = services;

  app.get(
    '/vehicles',
    {
      config: MEMBER,
      schema: {
        summary: 'List vehicles, newest first',
        querystring: vehicleQuerySchema,
        response: answers(vehiclePageSchema),
      },
    },
    ({ caller, query }) => listVehicles(db, linksFor(services, caller), caller.dealershipId, query),
  );

  app.post(
    '/vehicles',
    {
      config: MEMBER,
      schema: { summary: 'Add a vehicle', body: newVehicleSchema, response: creates(vehicleDetailSchema) },
    },
    async ({ caller, body }, reply) => {
      const params = await createVehicle(db, caller.dealershipId, body);
      return reply.code(201).send(await vehicleReply(services, { caller, params }));
    },
  );

  app.get(
    '/vehicles/:id',
    { config: MEMBER, schema: { summary: 'A vehicle and all its parts', ...ANSWERS_VEHICLE } },
    (request) => vehicleReply(services, request),
  );

  app.patch(
    '/vehicles/:id',
    {
      config: MEMBER,
      schema: { summary: 'Change a vehicle', body: vehicleChangesSchema, ...ANSWERS_VEHICLE },
    },
    async (request) => {
      await updateVehicle(db, refOf(request), request.body);
      return vehicleReply(services, request);
    },
  );

  app.delete(
    '/vehicles/:id',
    {
      config: MEMBER,
      schema: { summary: 'Delete a vehicle, its media and its tour', params: byId, response: NO_CONTENT },
    },
    async (request, reply) => {
      await deleteVehicle(db, refOf(request));
      reply.code(204);
    },
  );
}
