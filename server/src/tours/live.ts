import { Refusal, tidyVin } from '@lotlap/domain';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { dealerships, publicBundles, snapshots, vehicles } from '../db/schema/index.ts';

export async function findLiveTour(db: Db, match: SQL | undefined) {
  const [tour] = await db
    .select({
      slug: vehicles.publicSlug,
      dealership: { id: dealerships.id, name: dealerships.name },
      snapshot: snapshots,
    })
    .from(vehicles)
    .innerJoin(snapshots, eq(snapshots.vehicleId, vehicles.id))
    .innerJoin(dealerships, eq(dealerships.id, vehicles.dealershipId))
    .where(and(eq(vehicles.live, true), match))
    .orderBy(desc(snapshots.createdAt))
    .limit(1);
  return tour;
}

export type LiveTour = NonNullable<Awaited<ReturnType<typeof findLiveTour>>>;

export const findTourBySlug = async (db: Db, slug: string) =>
  /^\w+$/.test(slug) ? findLiveTour(db, eq(vehicles.publicSlug, slug)) : undefined;

export async function requireTourBySlug(db: Db, slug: string) {
  const tour = await findTourBySlug(db, slug);
  if (!tour) throw new Refusal('not_found', 'Tour unavailable');
  return tour;
}

/** A VIN decides alone when it is given, since dealers reuse stock numbers. */
export async function findTourByCar(
  db: Db,
  dealershipId: string,
  { vin, stock }: { vin?: string; stock?: string },
) {
  const car = vin ? eq(vehicles.vin, tidyVin(vin)) : sql`upper(${vehicles.stockNo}) = upper(${stock ?? ''})`;
  return findLiveTour(db, and(eq(vehicles.dealershipId, dealershipId), car));
}

/**
 * Gives the widest zoom that a live tour allows for one of its bundles. Every picture request asks, so that
 * a tour goes dark at once on every server; requests that arrive together share one query.
 */
export function createPublicGate(db: Db) {
  const query = db
    .select({ maxWidth: publicBundles.maxWidth, slug: vehicles.publicSlug })
    .from(publicBundles)
    .innerJoin(vehicles, eq(vehicles.id, publicBundles.vehicleId))
    .where(and(eq(publicBundles.bundle, sql.placeholder('bundle')), eq(vehicles.live, true)))
    .prepare('public_bundle');
  const asking = new Map<string, ReturnType<typeof query.execute>>();

  return async (slug: string, bundle: string) => {
    const answer = asking.get(bundle) ?? query.execute({ bundle }).finally(() => asking.delete(bundle));
    asking.set(bundle, answer);
    return (await answer).find((row) => row.slug === slug)?.maxWidth;
  };
}
