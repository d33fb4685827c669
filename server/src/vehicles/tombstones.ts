import { Refusal } from '@lotlap/domain';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { takeTurn } from '../db/query.ts';
import { tombstones } from '../db/schema/index.ts';
import type { Ref } from './records.ts';

/** Also for an id that we have never seen, since its creation may still be on its way. */
export const markDeleted = (db: Db, { id, dealershipId }: Ref) =>
  db.transaction(async (tx) => {
    await takeTurn(tx, id);
    await tx.insert(tombstones).values({ id, dealershipId }).onConflictDoNothing();
  });

export async function requireNotDeleted(tx: Db, { id, dealershipId }: Ref, what: string) {
  await takeTurn(tx, id);
  const marked = await tx.$count(
    tombstones,
    and(eq(tombstones.dealershipId, dealershipId), eq(tombstones.id, id)),
  );
  if (marked) throw new Refusal('deleted', `This ${what} was deleted`);
}
