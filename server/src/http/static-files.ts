import { existsSync } from 'node:fs';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { Refusal } from '@lotlap/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Settings } from '../settings.ts';
import { type App, PUBLIC } from './routing.ts';

const HASHED_NAME = /[-.]([0-9a-f]{32}|[0-9A-Z]{8})(@\dx)?\.\w+$/;

/** The viewer's scripts and the web app. */
export async function staticRoutes(app: App, { VIEWER_DIR, WEB_APP_DIR }: Settings) {
  await app.register(serveStatic, { root: VIEWER_DIR, serve: false, cacheControl: false });

  const send = (reply: FastifyReply, folder: string, path: string) =>
    reply
      .header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(path, folder);

  const page = { config: PUBLIC, schema: { hide: true } };
  const tree = { config: PUBLIC, schema: { hide: true, params: z.object({ '*': z.string() }) } };

  app.get('/viewer/*', tree, ({ params }, reply) => send(reply, VIEWER_DIR, params['*']));
  app.get('/embed.js', page, (_request, reply) => send(reply, VIEWER_DIR, 'embed.js'));

  for (const path of ['/', '/app']) app.get(path, page, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', tree, ({ params }, reply) => {
    if (/\.\w+$/.test(params['*'])) return send(reply, WEB_APP_DIR, params['*']);
    if (!existsSync(join(WEB_APP_DIR, 'index.html')))
      throw new Refusal('not_found', 'The web app is not built. Run `npm run build`');
    return send(reply, WEB_APP_DIR, 'index.html');
  });
}
