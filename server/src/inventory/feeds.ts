import {
  DEFAULT_FEED_INTERVAL_HOURS,
  type Feed,
  type FeedFields,
  isWebProtocol,
  Refusal,
} from '@lotlap/domain';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { inSeconds, one, takeTurn } from '../db/query.ts';
import { type FeedRow, feeds, vehicles } from '../db/schema/index.ts';
import { enqueueAll } from '../jobs/queue.ts';
import { blankRemote, changeRemote } from '../outbound/remote.ts';
import type { Needs } from '../services.ts';

export const selectFeed = (db: Db, dealershipId: string) =>
  db.select().from(feeds).where(eq(feeds.dealershipId, dealershipId));

export const presentFeed = ({ sealedSecret, hostKey, ...row }: FeedRow): Feed => ({
  ...row,
  nextSyncAt: row.nextSyncAt.toISOString(),
});

/** Another feed did not bring these cars, so it may not take them off the lot. */
const disownCars = (tx: Db, dealershipId: string) =>
  tx
    .update(vehicles)
    .set({ inFeed: false })
    .where(and(eq(vehicles.dealershipId, dealershipId), eq(vehicles.inFeed, true)));

/** An enabled feed is pulled at once. It gets a new id, so a pull with the old settings is discarded. */
export const saveFeed = (
  { db, keyring }: Needs<'db' | 'keyring'>,
  dealershipId: string,
  fields: FeedFields,
) =>
  db.transaction(async (tx) => {
    await takeTurn(tx, `feed ${dealershipId}`);
    const [current] = await tx.delete(feeds).where(eq(feeds.dealershipId, dealershipId)).returning();
    const remote = changeRemote(keyring, current ?? blankRemote('https'), fields);
    const noFile = 'Enter the path of the file, such as /inventory.csv';
    if (!remote.path && !isWebProtocol(remote.protocol))
      throw new Refusal('invalid', noFile, { path: noFile });

    const sameSource =
      current?.host === remote.host && current.path === remote.path && current.username === remote.username;
    if (!sameSource) await disownCars(tx, dealershipId);
    const {
      everyHours = current?.everyHours ?? DEFAULT_FEED_INTERVAL_HOURS,
      columns = sameSource ? current.columns : {},
    } = fields;
    const memory = sameSource && {
      shrunkAt: current.shrunkAt,
      endedWithLineBreak: current.endedWithLineBreak,
    };
    return presentFeed(
      await one(
        tx
          .insert(feeds)
          .values({ dealershipId, ...remote, everyHours, columns, ...memory })
          .returning(),
        'Feed',
      ),
    );
  });

export const removeFeed = (db: Db, dealershipId: string) =>
  db.transaction(async (tx) => {
    await one(tx.delete(feeds).where(eq(feeds.dealershipId, dealershipId)).returning(), 'Feed');
    await disownCars(tx, dealershipId);
  });

const startPulls = (db: Db, match: SQL | undefined) =>
  db.transaction(async (tx) => {
    const started = await tx
      .update(feeds)
      .set({ syncing: true, nextSyncAt: sql`now() + make_interval(hours => ${feeds.everyHours})` })
      .where(and(match, eq(feeds.syncing, false)))
      .returning({ feedId: feeds.id });
    await enqueueAll(
      tx,
      'pull_feed',
      started.map((payload) => ({ payload })),
    );
  });

export const startDueFeeds = ({ db }: Needs<'db'>) =>
  startPulls(db, and(eq(feeds.enabled, true), lte(feeds.nextSyncAt, inSeconds(0))));

export async function syncNow(db: Db, dealershipId: string) {
  await startPulls(db, eq(feeds.id, (await one(selectFeed(db, dealershipId), 'Feed')).id));
}
