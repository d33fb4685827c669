import {
  columnMatchSchema,
  feedFieldsSchema,
  feedSchema,
  importPreviewSchema,
  importResultSchema,
  inventoryStatusSchema,
  MAX_FEED_BYTES,
  parseOrRefuse,
} from '@lotlap/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { one } from '../db/query.ts';
import { multipartOf } from '../http/openapi.ts';
import { answers, type App, IMPORTER, NO_CONTENT, OWNER } from '../http/routing.ts';
import type { Services } from '../services.ts';
import { withUpload } from '../uploads/receive.ts';
import { fetchFeed } from './download.ts';
import { presentFeed, removeFeed, saveFeed, selectFeed, syncNow } from './feeds.ts';
import { type FeedUpload, importFile, openFeed, previewImport } from './imports.ts';
import { listSyncs } from './syncs.ts';

const PREVIEW_LIMIT_SECONDS = 40;

function fromJson(field: unknown) {
  try {
    return JSON.parse(field as string);
  } catch {
    return field;
  }
}

const correctionSchema = z.object({ columns: z.preprocess(fromJson, columnMatchSchema).optional() });

export function inventoryRoutes(app: App, services: Services) {
  const { db } = services;
  const config = { ...IMPORTER, ...multipartOf(correctionSchema) };

  const receiveFeed = (request: FastifyRequest): Promise<FeedUpload> =>
    withUpload(request, MAX_FEED_BYTES, async ({ path, name }, fields) => {
      const { columns } = parseOrRefuse(correctionSchema, fields);
      return {
        feed: await openFeed(db, request.caller.dealershipId, path, columns),
        fileName: name || null,
        corrected: Boolean(columns),
      };
    });

  app.post(
    '/inventory/imports',
    { config, schema: { summary: 'Import an inventory file', response: answers(importResultSchema) } },
    async (request) => importFile(db, request.caller.dealershipId, await receiveFeed(request)),
  );

  app.post(
    '/inventory/imports/preview',
    { config, schema: { summary: 'What importing a file would do', response: answers(importPreviewSchema) } },
    async (request) => previewImport(db, request.caller.dealershipId, (await receiveFeed(request)).feed),
  );

  app.get(
    '/inventory',
    {
      config: OWNER,
      schema: {
        summary: 'The scheduled feed and the latest syncs',
        response: answers(inventoryStatusSchema),
      },
    },
    async ({ caller }) => {
      const [feed] = await selectFeed(db, caller.dealershipId);
      return { feed: feed ? presentFeed(feed) : null, syncs: await listSyncs(db, caller.dealershipId) };
    },
  );

  app.put(
    '/inventory/feed',
    {
      config: OWNER,
      schema: { summary: 'Set up the scheduled feed', body: feedFieldsSchema, response: answers(feedSchema) },
    },
    ({ caller, body }) => saveFeed(services, caller.dealershipId, body),
  );

  app.delete(
    '/inventory/feed',
    { config: OWNER, schema: { summary: 'Remove the scheduled feed', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await removeFeed(db, caller.dealershipId);
      reply.code(204);
    },
  );

  app.post(
    '/inventory/feed/sync',
    { config: IMPORTER, schema: { summary: 'Pull the feed now', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await syncNow(db, caller.dealershipId);
      reply.code(204);
    },
  );

  app.post(
    '/inventory/feed/preview',
    {
      config: OWNER,
      schema: {
        summary: 'What pulling the feed would add and update',
        body: correctionSchema,
        response: answers(importPreviewSchema),
      },
    },
    async ({ caller: { dealershipId }, body }) => {
      const feed = await one(selectFeed(db, dealershipId), 'Feed');
      return previewImport(
        db,
        dealershipId,
        await fetchFeed(services, feed, PREVIEW_LIMIT_SECONDS, body.columns),
      );
    },
  );
}
