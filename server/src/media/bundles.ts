import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { inSeconds, one } from '../db/query.ts';
import { bundles, type VehicleRow } from '../db/schema/index.ts';
import type { Stores } from '../services.ts';
import type { Storage } from '../storage/storage.ts';
import { keyOf } from './files.ts';
import { tryLockForSweep } from './sweep-lock.ts';

/*
 * Files follow rows. A bundle's row is written before its files, so a crash leaves nothing unrecorded.
 * Dropping a reference makes a trigger mark the bundle, and the sweep then tries to delete its row:
 * the foreign keys refuse that for as long as anything uses it.
 */

const HOLD_SECONDS = 60;

export type Bundle = { id: string; put(file: string, content: Parameters<Storage['put']>[1]): Promise<void> };

/** Gives `fill` a new bundle. It is kept only if `fill` commits a reference to it. */
export async function withBundle<Result>(
  { db, storage }: Stores,
  owner: { dealershipId: string; vehicleId?: string },
  fill: (bundle: Bundle) => Promise<Result>,
) {
  const row = {
    dealershipId: owner.dealershipId,
    vehicleId: owner.vehicleId,
    checkAt: inSeconds(HOLD_SECONDS),
  };
  const { id } = await one(db.insert(bundles).values(row).returning(), 'Bundle');

  // When one of these updates fails, the hold runs out and the sweep decides.
  const renewal = setInterval(
    () => {
      db.update(bundles)
        .set(row)
        .where(eq(bundles.id, id))
        .catch(() => {});
    },
    (HOLD_SECONDS * 1000) / 4,
  );

  let open = true;
  const writes: Promise<void>[] = [];
  const put: Bundle['put'] = async (file, content) => {
    if (!open) throw new Error('The bundle is closed');
    const write = storage.put(keyOf(id, file), content);
    writes.push(write);
    await write;
  };

  try {
    return await fill({ id, put });
  } finally {
    open = false;
    await Promise.allSettled(writes);
    clearInterval(renewal);
    // An insert, because a process that was frozen past its hold finds the row already swept.
    const due = { checkAt: inSeconds(0) };
    await db
      .insert(bundles)
      .values({ ...row, ...due, id })
      .onConflictDoUpdate({ target: bundles.id, set: due })
      .catch(() => {});
  }
}

/** `withBundle` for files that belong to `vehicle`. */
export const withVehicleBundle = <Result>(
  stores: Stores,
  vehicle: Pick<VehicleRow, 'id' | 'dealershipId'>,
  fill: (bundle: Bundle) => Promise<Result>,
) => withBundle(stores, { dealershipId: vehicle.dealershipId, vehicleId: vehicle.id }, fill);

const SWEEP_BATCH = 50;

/** Removes the files of every marked bundle that nothing uses, unless a backup has paused the sweep. */
export async function sweepBundles({ db, storage }: Stores) {
  for (let checked = SWEEP_BATCH; checked === SWEEP_BATCH;) {
    checked = await db.transaction(async (tx) => {
      if (!(await tryLockForSweep(tx))) return 0;
      const due = tx
        .select({ id: bundles.id })
        .from(bundles)
        .where(and(isNotNull(bundles.checkAt), lte(bundles.checkAt, sql`now()`)))
        .limit(SWEEP_BATCH)
        .for('update', { skipLocked: true })
        .as('due');
      const rows = await tx
        .select({ id: due.id, dropped: sql<boolean>`drop_unused_bundle(${due.id})` })
        .from(due);
      await Promise.all(rows.filter(({ dropped }) => dropped).map(({ id }) => storage.removeFolder(id)));
      return rows.length;
    });
  }
}
