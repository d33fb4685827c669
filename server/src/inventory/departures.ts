import type { FeedRow } from '../db/schema/index.ts';
import type { LotCar } from './lot.ts';
import type { FeedContent } from './reading/read-feed.ts';

/** A feed that has stayed small for this long is no longer suddenly small. */
const SETTLED_DAYS = 3;

const isSuddenDrop = (leaving: number, listed: number) =>
  leaving > listed / 2 || (leaving > 3 && leaving > listed * 0.3);

/** The cars that a pull takes off the lot, or the doubt that keeps them all on it. */
export function judgeDepartures(
  lot: LotCar[],
  content: FeedContent,
  feed: Pick<FeedRow, 'shrunkAt' | 'endedWithLineBreak'>,
  now: Date,
) {
  const listed = lot.filter(({ inFeed, offLot }) => inFeed && !offLot);
  const absent = listed.filter(({ vin }) => !content.vins.has(vin));
  const keepAll = (doubt: string, shrunkAt: Date | null = null) => ({
    leaving: [],
    problem: `${doubt}, so no car was taken off the lot`,
    shrunkAt,
  });

  if (content.cars.length === 0) return keepAll('The file lists no cars');
  if (content.cutOff) return keepAll('The file is cut off');

  const shrunkAt = feed.shrunkAt ?? now;
  if (absent.length > 0 && now.getTime() - shrunkAt.getTime() < SETTLED_DAYS * 86_400_000) {
    if (isSuddenDrop(absent.length, listed.length))
      return keepAll(
        `${absent.length} of ${listed.length} cars are suddenly missing from the file`,
        shrunkAt,
      );
    // A cut inside a row's last cell shows only in the missing line break.
    if (feed.endedWithLineBreak && !content.endsWithLineBreak)
      return keepAll('The file looks cut off', shrunkAt);
  }
  return { leaving: absent, problem: null, shrunkAt: null };
}
