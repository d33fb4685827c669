import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { parseOrRefuse, Refusal } from '@lotlap/domain';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { apiKeyRoutes } from '../api-keys/routes.ts';
import { guardRoutes } from '../auth/access.ts';
import { authRoutes } from '../auth/routes.ts';
import { backgroundRoutes } from '../backgrounds/routes.ts';
import { notFound } from '../db/query.ts';
import { dealershipRoutes } from '../dealerships/routes.ts';
import { deliveryRoutes } from '../deliveries/routes.ts';
import { hotspotRoutes } from '../hotspots/routes.ts';
import { inventoryRoutes } from '../inventory/routes.ts';
import { startSchedule } from '../jobs/schedule.ts';
import { createMediaReader } from '../media/reader.ts';
import { mediaRoutes } from '../media/routes.ts';
import { pruneScratch } from '../media/scratch.ts';
import { renderRoutes } from '../renders/routes.ts';
import type { Services } from '../services.ts';
import { spinRoutes } from '../spins/routes.ts';
import { staffRoutes } from '../staff/routes.ts';
import { oembedRoutes } from '../tours/oembed.routes.ts';
import { publishingRoutes } from '../tours/publishing.routes.ts';
import { tourRoutes } from '../tours/routes.ts';
import { uploadRoutes } from '../uploads/routes.ts';
import { vehicleRoutes } from '../vehicles/routes.ts';
import { MAX_JSON_BYTES, sendError } from './errors.ts';
import { describeRoutes } from './openapi.ts';
import { type App, PUBLIC } from './routing.ts';
import { staticRoutes } from './static-files.ts';

const FEATURES = [
  authRoutes,
  dealershipRoutes,
  staffRoutes,
  apiKeyRoutes,
  backgroundRoutes,
  vehicleRoutes,
  uploadRoutes,
  spinRoutes,
  hotspotRoutes,
  mediaRoutes,
  publishingRoutes,
  tourRoutes,
  oembedRoutes,
  renderRoutes,
  deliveryRoutes,
  inventoryRoutes,
];

/** Tour pages and pictures set their own policy and caching. */
const DEFAULT_HEADERS = {
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'strict-origin',
  'content-security-policy': "frame-ancestors 'none'",
  'cache-control': 'no-store',
};

const IDLE_CONNECTION_MS = 120_000;

function readJsonWithZod(app: App) {
  // Many clients name a JSON body on every POST, and send none.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    parseJson(request, body || '{}', done),
  );

  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    try {
      return { value: parseOrRefuse(schema, input) };
    } catch (error) {
      return { error: httpPart === 'params' ? notFound('Address') : (error as Refusal) };
    }
  });
}

export async function buildApi(services: Services) {
  const { db, storage, settings, log } = services;
  const app: App = fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: settings.LOG_LEVEL !== 'debug' }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: IDLE_CONNECTION_MS,
    // Router errors, such as a malformed URL, bypass the hooks and the error handler.
    frameworkErrors: (error, request, reply) => sendError(error, request, reply.headers(DEFAULT_HEADERS)),
  }).withTypeProvider<ZodTypeProvider>();

  readJsonWithZod(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(notFound('Address')));
  app.addHook('onRequest', async (_request, reply) => void reply.headers(DEFAULT_HEADERS));
  // Any origin may call: nothing rests on cookies, so a page without the token gets only what is public.
  await app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false, syncThreshold: 65_536 });
  await app.register(multipart);
  guardRoutes(app, services);

  await describeRoutes(app, settings.PUBLIC_URL);
  await staticRoutes(app, settings);
  app.get(
    '/health',
    { config: PUBLIC, schema: { summary: 'Whether the server and its database answer' } },
    async () => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  );

  const reader = createMediaReader(storage);
  for (const addRoutes of FEATURES) await addRoutes(app, services, reader);
  return app;
}

export async function startApi(services: Services) {
  const { HOST: host, PORT: port } = services.settings;
  const app = await buildApi(services);
  await app
    .listen({ host, port, listenTextResolver: (address) => `Lotlap is listening at ${address}` })
    .catch((error: NodeJS.ErrnoException) => {
      const cause =
        error.code === 'EADDRINUSE'
          ? `Port ${port} is already in use`
          : `Cannot listen at ${host}:${port}: ${error.message}`;
      throw new Refusal('unavailable', `${cause}. Check PORT and HOST.`);
    });
  // Scratch files are local to a machine, and this one may run no worker.
  const scratchCleanup = startSchedule(services, { intervalSeconds: 3600, tasks: [pruneScratch] });

  return {
    /** Takes no more requests, and waits for those under way. */
    async stop() {
      // A kept-alive connection that was busy when closing began would otherwise stay open.
      const closing = setInterval(() => app.server.closeIdleConnections(), 100);
      await Promise.all([app.close(), scratchCleanup.stop()]);
      clearInterval(closing);
    },
  };
}
