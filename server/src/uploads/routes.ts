import { MAX_PHOTO_BYTES, parseOrRefuse, uploadReceiptSchema, uploadSchema } from '@lotlap/domain';
import type { FastifyRequest } from 'fastify';
import type { VehicleRow } from '../db/schema/index.ts';
import { multipartOf } from '../http/openapi.ts';
import { type App, byId, creates, MEMBER, OWNER } from '../http/routing.ts';
import type { Stores } from '../services.ts';
import { getVehicle, refOf } from '../vehicles/records.ts';
import { acceptBackground, acceptVehiclePhoto } from './accept.ts';
import { withUpload } from './receive.ts';

export function uploadRoutes(app: App, stores: Stores) {
  function receive(request: FastifyRequest, vehicle?: VehicleRow) {
    const startedAt = new Date();
    return withUpload(request, MAX_PHOTO_BYTES, (file, fields) => {
      const upload = parseOrRefuse(uploadSchema, vehicle ? fields : { ...fields, kind: 'background' });
      return upload.kind === 'background'
        ? acceptBackground(stores, request.caller, upload, file)
        : acceptVehiclePhoto(stores, vehicle!, upload, file, startedAt);
    });
  }
  const response = creates(uploadReceiptSchema);

  app.post(
    '/vehicles/:id/frames',
    {
      config: { ...MEMBER, ...multipartOf(uploadSchema) },
      schema: { summary: 'Upload a frame, panorama, close-up or background', params: byId, response },
    },
    async (request, reply) =>
      reply.code(201).send(await receive(request, await getVehicle(stores.db, refOf(request)))),
  );

  app.post(
    '/backgrounds',
    {
      config: { ...OWNER, ...multipartOf(uploadSchema.options[3].pick({ name: true })) },
      schema: { summary: 'Upload a background', response },
    },
    async (request, reply) => reply.code(201).send(await receive(request)),
  );
}
