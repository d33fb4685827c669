import {
  HERO_HEADING_DEG,
  heroIndex,
  tidyVin,
  type Vehicle,
  type VehiclePage,
  type VehicleQuery,
  VEHICLES_PER_PAGE,
} from '@lotlap/domain';
import { and, desc, eq, inArray, like, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { spins, vehicles } from '../db/schema/index.ts';
import { FILES } from '../media/files.ts';
import type { Links } from '../media/links.ts';

const NEWEST_FIRST = [desc(vehicles.createdAt), desc(vehicles.id)];

export async function readSummaries(db: Db, links: Links, match: SQL | undefined): Promise<Vehicle[]> {
  const rows = await db
    .select({
      vehicle: vehicles,
      pictures: spins.picturesBundle,
      photoCount: sql<number>`(select count(*)::int from frames where vehicle_id = ${vehicles.id})`,
      bestFrame: sql<string | null>`case when ${spins.picturesBundle} is null then (
        select analysis_bundle from frames where vehicle_id = ${vehicles.id} and analysis_bundle is not null
        order by kind, abs(index * 360 / ${vehicles.angleCount} - ${HERO_HEADING_DEG}) limit 1) end`,
      deliveryFailed: sql<boolean>`exists (
        select from deliveries join delivery_targets target on target.id = target_id
        where vehicle_id = ${vehicles.id} and state = 'failed' and not superseded and target.enabled)`,
    })
    .from(vehicles)
    .leftJoin(spins, eq(spins.vehicleId, vehicles.id))
    .where(match)
    .orderBy(...NEWEST_FIRST);

  return rows.map(({ vehicle, pictures, bestFrame, ...counts }) => ({
    ...vehicle,
    ...counts,
    thumbnailUrl: pictures
      ? links.media(pictures, FILES.small(heroIndex(vehicle.angleCount)))
      : bestFrame && links.media(bestFrame, FILES.thumbnail),
    tourUrl: links.tour(vehicle.publicSlug),
    createdAt: vehicle.createdAt.toISOString(),
    updatedAt: vehicle.updatedAt.toISOString(),
  }));
}

const escapeLikePattern = (text: string) => text.replace(/[\\%_]/g, '\\$&');

/** PostgreSQL converts the case, as it does for `searchText`. JavaScript's mapping differs for letters such as ß. */
function containing(search: string) {
  const spellings = [search, tidyVin(search) || search];
  const patterns = [...new Set(spellings)].map((text) => `%${escapeLikePattern(text)}%`);
  return or(...patterns.map((pattern) => like(vehicles.searchText, sql`upper(${pattern})`)));
}

export async function listVehicles(
  db: Db,
  links: Links,
  dealershipId: string,
  { search, status, page = 1 }: VehicleQuery,
): Promise<VehiclePage> {
  const match = and(
    eq(vehicles.dealershipId, dealershipId),
    status && eq(vehicles.status, status),
    search ? containing(search) : undefined,
  );
  const onPage = db
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(match)
    .orderBy(...NEWEST_FIRST)
    .limit(VEHICLES_PER_PAGE)
    .offset((page - 1) * VEHICLES_PER_PAGE);
  const [items, total] = await Promise.all([
    readSummaries(db, links, inArray(vehicles.id, onPage)),
    db.$count(vehicles, match),
  ]);
  return { items, total, page };
}
