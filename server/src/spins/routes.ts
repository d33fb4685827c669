import {
  BACKGROUND_MODES,
  idSchema,
  parseOrRefuse,
  spinPicturesSchema,
  spinSettingsSchema,
} from '@lotlap/domain';
import { planLayout, previewFrame } from '@lotlap/imaging/spin';
import { z } from 'zod';
import { notFound } from '../db/query.ts';
import { answers, type App, byId, MEMBER } from '../http/routing.ts';
import { linksFor } from '../media/links.ts';
import type { MediaReader } from '../media/reader.ts';
import { PRIVATE_CACHING } from '../media/routes.ts';
import type { Services } from '../services.ts';
import { refOf } from '../vehicles/records.ts';
import { ANSWERS_VEHICLE, vehicleReply } from '../vehicles/routes.ts';
import { openPreview } from './preview.ts';
import { saveSpin } from './spins.ts';

const previewQuery = z.object({
  backgroundMode: z.enum(BACKGROUND_MODES),
  aligned: z.stringbool(),
  backgroundId: idSchema.optional(),
});

export function spinRoutes(app: App, services: Services, reader: MediaReader) {
  app.put(
    '/vehicles/:id/spin',
    {
      config: MEMBER,
      schema: { summary: 'Save the spin and process it', body: spinSettingsSchema, ...ANSWERS_VEHICLE },
    },
    async (request) => {
      await saveSpin(services.db, refOf(request), request.body);
      return vehicleReply(services, request);
    },
  );

  app.post(
    '/vehicles/:id/spin/preview',
    {
      config: MEMBER,
      schema: {
        summary: 'Addresses of previews with these settings',
        params: byId,
        body: spinSettingsSchema,
        response: answers(spinPicturesSchema),
      },
    },
    async (request) => {
      const { backgroundMode, aligned, backgroundId } = request.body;
      const { lap, fingerprint } = await openPreview(services, refOf(request), request.body);
      const { transforms, ...size } = await planLayout(await lap());
      const query = new URLSearchParams({
        backgroundMode,
        aligned: String(aligned),
        ...(backgroundId && { backgroundId }),
        fingerprint,
      });
      const links = linksFor(services, request.caller);
      const frames = transforms.map((transform, index) => {
        const url = `${links.spinPreview(request.params.id, index)}&${query}`;
        return { url, smallUrl: url, transform };
      });
      return { ...size, frames };
    },
  );

  app.get(
    '/vehicles/:id/spin/preview/:index',
    {
      config: { ...MEMBER, passFor: 'id' },
      schema: {
        summary: 'One preview',
        params: byId.extend({ index: z.coerce.number().int().min(0) }),
        querystring: previewQuery,
      },
    },
    async (request, reply) => {
      const { index } = request.params;
      const preview = await openPreview(
        services,
        refOf(request),
        parseOrRefuse(spinSettingsSchema, request.query),
      );
      const bytes = await reader.drawn(`${preview.fingerprint} ${index}`, async () => {
        const lap = await preview.lap();
        if (index >= lap.frames.length) throw notFound('Frame');
        return previewFrame(lap, index);
      });
      return reply.type('image/jpeg').header('cache-control', PRIVATE_CACHING).send(bytes);
    },
  );
}
