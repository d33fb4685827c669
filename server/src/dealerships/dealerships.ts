import type { DealershipChanges } from '@lotlap/domain';
import { eq } from 'drizzle-orm';
import { holdBackground } from '../backgrounds/backgrounds.ts';
import type { Db } from '../db/connect.ts';
import { one } from '../db/query.ts';
import { dealerships } from '../db/schema/index.ts';

export const getDealership = (db: Db, id: string) =>
  one(db.select().from(dealerships).where(eq(dealerships.id, id)), 'Dealership');

export const updateDealership = (db: Db, id: string, changes: DealershipChanges) =>
  db.transaction(async (tx) => {
    if (changes.defaultBackgroundId) await holdBackground(tx, id, changes.defaultBackgroundId);
    return one(
      tx
        .update(dealerships)
        .set({ ...changes, id })
        .where(eq(dealerships.id, id))
        .returning(),
      'Dealership',
    );
  });
