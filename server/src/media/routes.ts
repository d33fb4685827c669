import { idSchema } from '@lotlap/domain';
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import { z } from 'zod';
import { one } from '../db/query.ts';
import { bundles, vehicles } from '../db/schema/index.ts';
import { type App, MEMBER } from '../http/routing.ts';
import type { Stores } from '../services.ts';
import { FILES, keyOf } from './files.ts';
import { type MediaReader, pictureType } from './reader.ts';

export const PRIVATE_CACHING = 'private, max-age=86400, immutable';

export const mediaParams = z.object({ bundle: idSchema, '*': z.string() });

export function mediaRoutes(app: App, { db, storage }: Stores, reader: MediaReader) {
  app.get(
    '/media/:bundle/*',
    {
      config: { ...MEMBER, passFor: 'bundle' },
      compress: false,
      schema: { summary: 'A private picture: /media/ and its remoteKey', params: mediaParams },
    },
    async ({ caller, params: { bundle, '*': path } }, reply) => {
      await one(
        db
          .select({ id: bundles.id })
          .from(bundles)
          .leftJoin(vehicles, eq(vehicles.id, bundles.vehicleId))
          .where(
            and(
              eq(bundles.id, bundle),
              eq(bundles.dealershipId, caller.dealershipId),
              or(isNull(bundles.vehicleId), isNotNull(vehicles.id)),
            ),
          ),
        'File',
      );
      if (path === FILES.original)
        return reply.type('application/octet-stream').send(await storage.stream(keyOf(bundle, path)));
      const bytes = await reader.picture(bundle, path, { maxWidth: Infinity, wholeFrames: true });
      return reply.type(pictureType(path)).header('cache-control', PRIVATE_CACHING).send(bytes);
    },
  );
}
