import { listOf, newRenderSchema, Refusal, renderJobSchema } from '@lotlap/domain';
import parseRange from 'range-parser';
import { answers, type App, byId, creates, MEMBER } from '../http/routing.ts';
import { keyOf } from '../media/files.ts';
import { linksFor } from '../media/links.ts';
import { PRIVATE_CACHING } from '../media/routes.ts';
import type { Services } from '../services.ts';
import { refOf } from '../vehicles/records.ts';
import { OUTPUT_TYPES } from './outputs.ts';
import { getRender, listRenders, presentRender, startRender } from './renders.ts';
import { tilesManifest } from './tiles.ts';

export function renderRoutes(app: App, services: Services) {
  const { db, storage } = services;

  app.post(
    '/vehicles/:id/renders',
    {
      config: MEMBER,
      schema: {
        summary: 'Start an export',
        params: byId,
        body: newRenderSchema,
        response: creates(renderJobSchema),
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(
          presentRender(
            linksFor(services, request.caller),
            await startRender(db, refOf(request), request.body),
          ),
        ),
  );

  app.get(
    '/vehicles/:id/renders',
    {
      config: MEMBER,
      schema: {
        summary: 'List the exports of the vehicle as it now is',
        params: byId,
        response: answers(listOf(renderJobSchema)),
      },
    },
    async (request) => {
      const links = linksFor(services, request.caller);
      return { items: (await listRenders(db, refOf(request))).map((render) => presentRender(links, render)) };
    },
  );

  app.get(
    '/renders/:id',
    {
      config: MEMBER,
      schema: { summary: "An export's state", params: byId, response: answers(renderJobSchema) },
    },
    async (request) =>
      presentRender(linksFor(services, request.caller), (await getRender(db, refOf(request))).render),
  );

  app.get(
    '/renders/:id/file',
    {
      config: { ...MEMBER, passFor: 'id' },
      compress: false,
      schema: { summary: "An export's output. For tiles it is the manifest", params: byId },
    },
    async (request, reply) => {
      const { render, vehicle } = await getRender(db, refOf(request));
      if (!render.outputBundle)
        throw new Refusal('not_ready', render.error ?? 'The export is not finished yet');
      if (render.format === 'tiles')
        return tilesManifest(linksFor(services, request.caller).media, render, vehicle);

      // iPhones play a video only from a server that answers ranges.
      const bytes = render.bytes!;
      const ranges = parseRange(bytes, request.headers.range ?? '', { combine: true });
      if (ranges === -1) return reply.code(416).header('content-range', `bytes */${bytes}`).send();
      const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;

      const { file, type } = OUTPUT_TYPES[render.format];
      const stream = await storage.stream(keyOf(render.outputBundle, file), range);
      if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes}`);
      return reply
        .type(type)
        .headers({
          'accept-ranges': 'bytes',
          'content-length': range ? range.end - range.start + 1 : bytes,
          'content-disposition': `inline; filename="${vehicle.vin}-${file}"`,
          'cache-control': PRIVATE_CACHING,
        })
        .send(stream);
    },
  );
}
