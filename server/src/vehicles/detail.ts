import type { VehicleDetail } from '@lotlap/domain';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { one } from '../db/query.ts';
import { vehicles } from '../db/schema/index.ts';
import { presentFrame } from '../frames/frames.ts';
import { presentHotspot } from '../hotspots/hotspots.ts';
import type { Links } from '../media/links.ts';
import { presentPanorama } from '../panoramas/panoramas.ts';
import { presentSpin } from '../spins/spins.ts';
import { readParts } from './parts.ts';
import type { Ref } from './records.ts';
import { readSummaries } from './summaries.ts';

/** One consistent view: the status never runs ahead of the pictures. */
export const readDetail = (db: Db, links: Links, { id, dealershipId }: Ref): Promise<VehicleDetail> =>
  db.transaction(
    async (tx) => {
      const vehicle = await one(
        readSummaries(tx, links, and(eq(vehicles.id, id), eq(vehicles.dealershipId, dealershipId))),
        'Vehicle',
      );
      const { frames, spin, panorama, hotspots } = await readParts(tx, id);
      return {
        ...vehicle,
        frames: frames.map((frame) => presentFrame(links, frame)),
        spin: spin ? presentSpin(links, spin, vehicle.angleCount, frames) : null,
        panorama: panorama ? presentPanorama(links, panorama) : null,
        hotspots: hotspots.map((hotspot) => presentHotspot(links, hotspot)),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
