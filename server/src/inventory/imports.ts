import { type ColumnMatch, type ImportPreview, Refusal } from '@lotlap/domain';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { takeTurn, violates } from '../db/query.ts';
import { columnMatches, STOCK_INDEX } from '../db/schema/index.ts';
import { differs } from '../vehicles/records.ts';
import { addCars, changeCars, listed, selectLot } from './lot.ts';
import { mergeFeed } from './merge.ts';
import { readFeedInThread } from './reading/in-thread.ts';
import type { FeedContent } from './reading/read-feed.ts';
import { recordSync } from './syncs.ts';

const SAMPLE_CARS = 3;

/** Reads a file with the corrections that this dealership has made before. */
export async function openFeed(db: Db, dealershipId: string, path: string, chosen?: ColumnMatch) {
  const earlier = await db.select().from(columnMatches).where(eq(columnMatches.dealershipId, dealershipId));
  return readFeedInThread({
    path,
    chosen,
    remembered: Object.fromEntries(earlier.map(({ layout, columns }) => [layout, columns])),
  });
}

export async function previewImport(db: Db, dealershipId: string, feed: FeedContent): Promise<ImportPreview> {
  const { matches, result } = mergeFeed(await selectLot(db, dealershipId, feed.cars), feed);
  return { ...feed, ...result, sample: matches.slice(0, SAMPLE_CARS).map(({ facts }) => facts) };
}

/** Adds and updates cars. It leaves those that the feed can affect locked, and returns them as they were. */
export async function applyFeed(tx: Db, dealershipId: string, feed: FeedContent, scheduled: boolean) {
  if (feed.blocker) throw new Refusal('unreadable', feed.blocker);
  await takeTurn(tx, `inventory ${dealershipId}`);
  const lot = await selectLot(tx, dealershipId, feed.cars, scheduled).for('update');
  const { matches, result } = mergeFeed(lot, feed);

  const changes = matches.flatMap(({ car, facts }) =>
    car ? { before: car, after: listed(car, facts, scheduled) } : [],
  );
  try {
    await changeCars(
      tx,
      changes.filter(({ before, after }) => differs(before, after)),
    );
    await addCars(
      tx,
      dealershipId,
      matches.flatMap(({ car, facts }) => (car ? [] : facts)),
      scheduled,
    );
  } catch (error) {
    throw violates(error, STOCK_INDEX)
      ? new Refusal('conflict', 'Someone took one of these stock numbers just now. Import the file again')
      : error;
  }
  return { result, lot };
}

/** `corrected` is true when the request chose the columns, which are then stored for this header layout. */
export type FeedUpload = { feed: FeedContent; fileName: string | null; corrected: boolean };

export const importFile = (db: Db, dealershipId: string, { feed, fileName, corrected }: FeedUpload) =>
  db.transaction(async (tx) => {
    const { result } = await applyFeed(tx, dealershipId, feed, false);
    const { layout, columns } = feed;
    if (corrected) {
      await tx
        .insert(columnMatches)
        .values({ dealershipId, layout, columns })
        .onConflictDoUpdate({ target: [columnMatches.dealershipId, columnMatches.layout], set: { columns } });
    }
    await recordSync(tx, { dealershipId, source: 'file', fileName, ok: true, ...result });
    return result;
  });
