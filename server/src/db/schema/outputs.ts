import {
  type BackgroundMode,
  type Band,
  RENDER_FORMATS,
  RENDER_STATES,
  type Resolution,
  RESOLUTIONS,
  type Size,
  type TourHotspot,
  type VehicleFacts,
} from '@lotlap/domain';
import { isNotNull } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, real, text } from 'drizzle-orm/pg-core';
import { id, time, timeNow } from './columns.ts';
import { bundle } from './media.ts';
import { vehicleId } from './vehicles.ts';

/** A finished spin's pictures. */
export type SpinSet = Size & { bundle: string; count: number; backgroundMode: BackgroundMode };

export type TourContent = {
  spin: SpinSet;
  resolution: Resolution;
  panorama: (Size & { bundle: string; band: Band }) | null;
  hotspots: (Omit<TourHotspot, 'photoUrl'> & { photoBundle: string | null })[];
  /** False while exterior hotspots show only on their own frame. */
  tracked: boolean;
};

/** What shoppers see. No edit reaches it: publishing swaps in a whole new version. */
export const snapshots = pgTable('snapshots', {
  vehicleId: vehicleId().primaryKey(),
  version: integer().notNull(),
  facts: jsonb().$type<VehicleFacts>().notNull(),
  content: jsonb().$type<TourContent>().notNull(),
  /** When the spin's pictures last changed, which importers use to refresh photos. */
  picturesAt: timeNow(),
  createdAt: timeNow(),
});
export type SnapshotRow = typeof snapshots.$inferSelect;

/** The files that a tour's address serves. */
export const publicBundles = pgTable(
  'public_bundles',
  {
    bundle: bundle().primaryKey(),
    vehicleId: vehicleId(),
    /** The widest zoom level that has been published. */
    maxWidth: integer().notNull(),
    /** When a newer snapshot stopped using it. It stays a while for pages that are already open. */
    retiredAt: time(),
  },
  (table) => [index().on(table.vehicleId), index().on(table.retiredAt).where(isNotNull(table.retiredAt))],
);

export const renders = pgTable(
  'renders',
  {
    id: id(),
    vehicleId: vehicleId(),
    format: text({ enum: RENDER_FORMATS }).notNull(),
    resolution: text({ enum: RESOLUTIONS }).notNull(),
    /** Equal for two requests that would give the same output. */
    inputs: text().notNull(),
    spin: jsonb().$type<SpinSet>(),
    spinBundle: bundle(),
    state: text({ enum: RENDER_STATES }).notNull().default('queued'),
    progress: real().notNull().default(0),
    error: text(),
    outputBundle: bundle(),
    bytes: bigint({ mode: 'number' }),
    createdAt: timeNow(),
  },
  (table) => [index().on(table.vehicleId), index().on(table.spinBundle), index().on(table.outputBundle)],
);
export type RenderRow = typeof renders.$inferSelect;
