import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { markup, nearestIndex } from '@lotlap/domain';
import fastify from 'fastify';
import { TEST_LOGINS } from './logins.ts';
import type { Mailbox } from './mailbox.ts';
import { sampleCabin, sampleLap } from './sample/index.ts';

function lapPhotos() {
  if (!process.env.DEV_CAMERA_DIR) return sampleLap.map(({ path }) => path);
  const folder = resolve(process.env.INIT_CWD ?? '.', process.env.DEV_CAMERA_DIR);
  const names = readdirSync(folder).filter((name) => /\.jpe?g$/i.test(name));
  if (names.length === 0) throw new Error(`DEV_CAMERA_DIR (${folder}) holds no JPEG`);
  return names.sort(new Intl.Collator('en', { numeric: true }).compare).map((name) => join(folder, name));
}

const mailboxPage = ({ mails }: Mailbox) =>
  markup`<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="3">
<title>Lotlap mailbox</title><body style="font: 16px system-ui; max-width: 40em; margin: 2em auto"><h1>Mailbox</h1>
${mails.toReversed().map(({ to, text, receivedAt }) => markup`<h2>${to}, ${receivedAt.toLocaleTimeString()}</h2><p>${text}</p>`)}`;

/** What the development app asks for: test logins, mailed codes and the stand-in camera's pictures. */
export async function startToolsServer(mailbox: Mailbox, port: number) {
  const scenes = { exterior: lapPhotos(), interior: sampleCabin.map(({ path }) => path) };
  const app = fastify({ forceCloseConnections: true });

  // Only pages on this machine may read the codes.
  app.addHook('onRequest', async ({ headers: { origin = '' } }, reply) => {
    reply.header('vary', 'origin');
    if (/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(origin))
      reply.header('access-control-allow-origin', origin);
  });
  app.get('/', (_request, reply) => reply.type('text/html').send(mailboxPage(mailbox).markup));
  app.get('/logins', () => TEST_LOGINS);
  app.get<{ Querystring: { email: string } }>('/code', ({ query }) => ({
    code: mailbox.codesFor(query.email).at(-1) ?? null,
  }));
  for (const [scene, photos] of Object.entries(scenes)) {
    app.get<{ Querystring: { headingDeg?: string } }>(`/camera/${scene}`, async ({ query }, reply) => {
      const photo = photos[nearestIndex(Number(query.headingDeg) || 0, photos.length)]!;
      return reply
        .type('image/jpeg')
        .header('cache-control', 'max-age=60')
        .send(await readFile(photo));
    });
  }

  return { url: await app.listen({ host: '127.0.0.1', port }), stop: () => app.close() };
}
