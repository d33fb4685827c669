import { embedSize, iframeSnippet } from '@lotlap/domain';
import { z } from 'zod';
import { type App, PUBLIC } from '../http/routing.ts';
import type { Needs } from '../services.ts';
import { requireTourBySlug } from './live.ts';
import { getTourLink } from './manifest.ts';

const pixelsSchema = z.coerce.number().positive().optional();
const querySchema = z.object({
  url: z.url(),
  maxwidth: pixelsSchema,
  maxheight: pixelsSchema,
  format: z.string().optional(),
});

/** Returns an empty string unless `url` is a tour's address on this server. */
function parseSlug(url: string, publicUrl: string) {
  const { origin, pathname } = new URL(url);
  if (origin !== publicUrl) return '';
  return /^\/tours\/(\w+)\/?$/.exec(pathname)?.[1] ?? '';
}

function fitEmbedSize(maxWidth = Infinity, maxHeight = Infinity) {
  const { width, height } = embedSize();
  return embedSize(Math.floor(Math.min(width, maxWidth, (maxHeight * width) / height)));
}

export function oembedRoutes(app: App, { db, settings: { PUBLIC_URL } }: Needs<'db' | 'settings'>) {
  app.get(
    '/oembed',
    { config: PUBLIC, schema: { summary: "oEmbed for a tour's address", querystring: querySchema } },
    async ({ query }, reply) => {
      if (query.format && query.format !== 'json')
        return reply.code(501).send({ code: 'invalid', message: 'Only format=json is offered' });
      const tour = await requireTourBySlug(db, parseSlug(query.url, PUBLIC_URL));
      const { url, title } = getTourLink(PUBLIC_URL, tour);
      const size = fitEmbedSize(query.maxwidth, query.maxheight);
      return {
        version: '1.0',
        type: 'rich',
        provider_name: 'Lotlap',
        provider_url: PUBLIC_URL,
        title,
        html: iframeSnippet(url, title, size.width),
        ...size,
      };
    },
  );
}
