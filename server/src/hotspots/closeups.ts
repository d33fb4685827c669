import { idSchema, Refusal } from '@lotlap/domain';
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { daysAgo } from '../db/query.ts';
import { closeups, hotspots } from '../db/schema/index.ts';
import type { Needs } from '../services.ts';

/** A phone may upload a close-up and then stay offline for long before it sends the hotspot. */
const UNCLAIMED_DAYS = 30;

/** The bundle that a `photoKey` names, which must be one of this vehicle's close-ups. */
export async function closeupBundle(tx: Db, vehicleId: string, photoKey: string) {
  const bundle = idSchema.safeParse(photoKey.split('/')[0]).data;
  if (
    bundle &&
    (await tx.$count(closeups, and(eq(closeups.vehicleId, vehicleId), eq(closeups.bundle, bundle))))
  )
    return bundle;
  throw new Refusal('invalid', "photoKey must be the remoteKey of one of this vehicle's close-ups");
}

const unclaimed = (db: Db) =>
  notExists(db.select().from(hotspots).where(eq(hotspots.photoBundle, closeups.bundle)));

export const dropCloseup = (tx: Db, bundle: string) =>
  tx.delete(closeups).where(and(eq(closeups.bundle, bundle), unclaimed(tx)));

export async function pruneCloseups({ db }: Needs<'db'>) {
  await db.delete(closeups).where(and(lt(closeups.createdAt, daysAgo(UNCLAIMED_DAYS)), unclaimed(db)));
}
