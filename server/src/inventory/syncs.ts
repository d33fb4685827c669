import type { Sync } from '@lotlap/domain';
import { desc, eq, lt } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { daysAgo } from '../db/query.ts';
import { syncs } from '../db/schema/index.ts';
import type { Needs } from '../services.ts';

const KEPT_SKIPS = 100;
const HISTORY_LENGTH = 20;
const HISTORY_DAYS = 90;

export const recordSync = (db: Db, { skipped = [], ...sync }: typeof syncs.$inferInsert) =>
  db.insert(syncs).values({ ...sync, skipped: skipped.slice(0, KEPT_SKIPS), skippedCount: skipped.length });

export async function listSyncs(db: Db, dealershipId: string): Promise<Sync[]> {
  const rows = await db
    .select()
    .from(syncs)
    .where(eq(syncs.dealershipId, dealershipId))
    .orderBy(desc(syncs.createdAt))
    .limit(HISTORY_LENGTH);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function pruneSyncs({ db }: Needs<'db'>) {
  await db.delete(syncs).where(lt(syncs.createdAt, daysAgo(HISTORY_DAYS)));
}
