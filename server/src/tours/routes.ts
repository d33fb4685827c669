import { line, manifestSchema } from '@lotlap/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { notFound } from '../db/query.ts';
import { answers, type App, byId, PUBLIC } from '../http/routing.ts';
import { type MediaReader, pictureType } from '../media/reader.ts';
import { mediaParams } from '../media/routes.ts';
import type { Needs } from '../services.ts';
import { createPublicGate, findTourByCar, findTourBySlug, type LiveTour, requireTourBySlug } from './live.ts';
import { getTourLink, manifestOf } from './manifest.ts';
import { loadTourPages } from './pages/index.ts';

/** Short enough that a tour taken down leaves a CDN within minutes. */
const PICTURE_CACHING = 'public, max-age=300';
const PAGE_CACHING = 'public, max-age=0, s-maxage=60';

const bySlug = z.object({ slug: z.string() });
const byCar = z.object({ vin: line('vin', 100).optional(), stock: line('stock', 100).optional() });

export async function tourRoutes(app: App, { db, settings }: Needs<'db' | 'settings'>, reader: MediaReader) {
  const { PUBLIC_URL } = settings;
  const pages = await loadTourPages(settings.VIEWER_DIR, PUBLIC_URL);
  const widestZoom = createPublicGate(db);

  const sendPage = (reply: FastifyReply, { html, csp }: ReturnType<typeof pages.blank>) =>
    reply
      .type('text/html; charset=utf-8')
      .headers({ 'content-security-policy': csp, 'cache-control': PAGE_CACHING })
      .send(html);

  const pageOf = (tour: LiveTour) => pages.tour(manifestOf(PUBLIC_URL, tour));

  app.get(
    '/tours/:slug',
    { config: PUBLIC, schema: { summary: "The shopper's tour", params: bySlug } },
    async ({ params }, reply) => {
      const tour = await findTourBySlug(db, params.slug);
      return tour ? sendPage(reply, pageOf(tour)) : sendPage(reply.code(404), pages.unavailable());
    },
  );

  app.get(
    '/tours/:slug/manifest.json',
    {
      config: PUBLIC,
      schema: { summary: "A tour's manifest", params: bySlug, response: answers(manifestSchema) },
    },
    async ({ params }, reply) =>
      reply
        .header('cache-control', PAGE_CACHING)
        .send(manifestOf(PUBLIC_URL, await requireTourBySlug(db, params.slug))),
  );

  app.get(
    '/tours/:slug/media/:bundle/*',
    {
      config: PUBLIC,
      compress: false,
      schema: { summary: 'A published picture or tile', params: mediaParams.extend(bySlug.shape) },
    },
    async ({ params: { slug, bundle, '*': path }, headers }, reply) => {
      const maxWidth = await widestZoom(slug, bundle);
      if (!maxWidth) throw notFound('File');
      // A bundle's files never change.
      const caching = { 'cache-control': PICTURE_CACHING, etag: `"${bundle}"` };
      if (headers['if-none-match']?.includes(caching.etag)) return reply.code(304).headers(caching).send();
      const bytes = await reader.picture(bundle, path, { maxWidth, wholeFrames: false });
      return reply.type(pictureType(path)).headers(caching).send(bytes);
    },
  );

  app.get(
    '/dealers/:id/tour',
    {
      config: PUBLIC,
      schema: {
        summary: 'The tour of a VIN or stock number, or a blank page',
        params: byId,
        querystring: byCar,
      },
    },
    async ({ params, query }, reply) => {
      const tour = await findTourByCar(db, params.id, query);
      return sendPage(reply, tour ? pageOf(tour) : pages.blank());
    },
  );

  app.get(
    '/dealers/:id/tour.json',
    {
      config: PUBLIC,
      schema: {
        summary: 'The address of the tour of a VIN or stock number',
        params: byId,
        querystring: byCar,
      },
    },
    async ({ params, query }, reply) => {
      const tour = await findTourByCar(db, params.id, query);
      return reply
        .header('cache-control', PAGE_CACHING)
        .send({ tour: tour ? getTourLink(PUBLIC_URL, tour) : null });
    },
  );
}
