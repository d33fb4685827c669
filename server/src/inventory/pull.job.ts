import { and, eq } from 'drizzle-orm';
import { feeds } from '../db/schema/index.ts';
import { type Job, requireCurrent } from '../jobs/queue.ts';
import { judgeDepartures } from './departures.ts';
import { fetchFeed } from './download.ts';
import { applyFeed } from './imports.ts';
import { changeCars, gone } from './lot.ts';
import { recordSync } from './syncs.ts';

const DOWNLOAD_LIMIT_SECONDS = 600;

const underWay = (feedId: string) => and(eq(feeds.id, feedId), eq(feeds.syncing, true));

export const pullFeedJob: Job<'pull_feed'> = {
  async run(services, { feedId }) {
    const { db } = services;
    const content = await fetchFeed(
      services,
      await requireCurrent(db.select().from(feeds).where(underWay(feedId))),
      DOWNLOAD_LIMIT_SECONDS,
    );

    await db.transaction(async (tx) => {
      const feed = await requireCurrent(tx.select().from(feeds).where(underWay(feedId)).for('update'));
      const { dealershipId } = feed;
      const { result, lot } = await applyFeed(tx, dealershipId, content, true);
      const { leaving, problem, shrunkAt } = judgeDepartures(lot, content, feed, new Date());
      await changeCars(
        tx,
        leaving.map((car) => ({ before: car, after: gone(car) })),
      );
      await recordSync(tx, {
        dealershipId,
        source: 'feed',
        ok: true,
        ...result,
        gone: leaving.length,
        problem,
      });
      const endedWithLineBreak = problem ? feed.endedWithLineBreak : content.endsWithLineBreak;
      await tx.update(feeds).set({ syncing: false, shrunkAt, endedWithLineBreak }).where(underWay(feedId));
    });
  },

  giveUp: ({ db }, { feedId }, problem) =>
    db.transaction(async (tx) => {
      const [feed] = await tx.update(feeds).set({ syncing: false }).where(underWay(feedId)).returning();
      if (feed) await recordSync(tx, { dealershipId: feed.dealershipId, source: 'feed', ok: false, problem });
    }),
};
