import type { FrameKind } from '@lotlap/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { type FrameRow, frames, hotspots, panoramas, spins } from '../db/schema/index.ts';

/** A frame without its bulky `facts`. */
export type FrameSummary = Omit<FrameRow, 'facts'>;

const { facts, ...summaryColumns } = getTableColumns(frames);

export const framesOf = (vehicleId: string, kind: FrameKind) =>
  and(eq(frames.vehicleId, vehicleId), eq(frames.kind, kind));

export const readFrames = (db: Db, vehicleId: string, kind: FrameKind) =>
  db.select().from(frames).where(framesOf(vehicleId, kind)).orderBy(frames.index);

export const readSpin = async (db: Db, vehicleId: string) =>
  (await db.select().from(spins).where(eq(spins.vehicleId, vehicleId)))[0];

export const readParts = async (db: Db, vehicleId: string) => ({
  frames: await db
    .select(summaryColumns)
    .from(frames)
    .where(eq(frames.vehicleId, vehicleId))
    .orderBy(frames.kind, frames.index),
  spin: await readSpin(db, vehicleId),
  panorama: (await db.select().from(panoramas).where(eq(panoramas.vehicleId, vehicleId)))[0],
  hotspots: await db
    .select()
    .from(hotspots)
    .where(eq(hotspots.vehicleId, vehicleId))
    .orderBy(hotspots.createdAt, hotspots.id),
});

export type Parts = Awaited<ReturnType<typeof readParts>>;
