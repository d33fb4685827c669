import { statusAfter, type VehicleFacts } from '@lotlap/domain';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { isAnyOf } from '../db/query.ts';
import { vehicles } from '../db/schema/index.ts';
import { getDealership } from '../dealerships/dealerships.ts';
import { announce } from '../deliveries/announce.ts';
import { differs, factsOf } from '../vehicles/records.ts';
import { newSlug } from '../vehicles/vehicles.ts';
import type { FeedCar } from './reading/car.ts';

const { angleCount, publicSlug, searchText, createdAt, updatedAt, ...lotColumns } = getTableColumns(vehicles);

/** The cars that a feed can affect, oldest first: by VIN, by stock number or, if scheduled, by their absence. */
export function selectLot(db: Db, dealershipId: string, cars: FeedCar[], scheduled = false) {
  const listOf = (field: 'vin' | 'stockNo') =>
    sql`(select upper(unnest(${sql.param(cars.map(({ fields }) => fields[field]))}::text[])))`;
  const affected = or(
    sql`${vehicles.vin} in ${listOf('vin')}`,
    sql`upper(${vehicles.stockNo}) in ${listOf('stockNo')}`,
    scheduled ? and(eq(vehicles.inFeed, true), eq(vehicles.offLot, false)) : undefined,
  );
  return db
    .select({
      ...lotColumns,
      hasSnapshot: sql<boolean>`exists (select from snapshots where vehicle_id = vehicles.id)`,
    })
    .from(vehicles)
    .where(and(eq(vehicles.dealershipId, dealershipId), affected))
    .orderBy(createdAt, vehicles.id);
}

export type LotCar = Awaited<ReturnType<typeof selectLot>>[number];
export type Change = { before: LotCar; after: LotCar };

/**
 * A car as an import leaves it. A published one is published again with its new facts; one with unpublished
 * edits is only updated. One that had left the lot is back, with the tour that it had.
 */
export function listed(car: LotCar, facts: VehicleFacts, scheduled: boolean): LotCar {
  const status = car.leftPublished ? statusAfter(car.status, 'published') : car.status;
  const live = car.hasSnapshot;
  const republished = live && (car.offLot || (status === 'published' && differs(car, facts)));
  return {
    ...car,
    ...facts,
    status,
    live,
    offLot: false,
    leftPublished: false,
    inFeed: car.inFeed || scheduled,
    version: car.version + Number(republished),
  };
}

/** Its snapshot and photos stay, so that this can be undone. */
export const gone = (car: LotCar): LotCar => ({
  ...car,
  status: statusAfter(car.status, 'unpublished'),
  live: false,
  offLot: true,
  leftPublished: car.status === 'published',
  version: car.version + Number(car.live),
});

const FACT_TYPES = sql`vin text, "stockNo" text, year int, make text, model text, trim text, color text, mileage int, "mileageUnit" text`;
const FACT_COLUMNS = sql`vin, stock_no, year, make, model, trim, color, mileage, mileage_unit`;
const FACT_VALUES = sql`car.vin, car."stockNo", car.year, car.make, car.model, car.trim, car.color, car.mileage, car."mileageUnit"`;

const rowsOf = (rows: object[]) => sql`json_to_recordset(${JSON.stringify(rows)}::json)`;

export async function addCars(tx: Db, dealershipId: string, cars: VehicleFacts[], inFeed: boolean) {
  const { defaultAngles } = await getDealership(tx, dealershipId);
  await tx.execute(sql`
    insert into vehicles (${FACT_COLUMNS}, public_slug, dealership_id, angle_count, in_feed)
    select ${FACT_VALUES}, car.slug, ${dealershipId}, ${defaultAngles}, ${inFeed}
    from ${rowsOf(cars.map((facts) => ({ ...facts, slug: newSlug() })))} as car(${FACT_TYPES}, slug text)`);
}

/** Writes changes to locked cars, with their snapshots and deliveries, in a few statements however many they are. */
export async function changeCars(tx: Db, changes: Change[]) {
  // The stock index is checked row by row, so cars that swap numbers must first let go of theirs.
  const renumbered = changes
    .filter(({ before, after }) => before.stockNo !== after.stockNo)
    .map(({ after }) => after.id);
  await tx
    .update(vehicles)
    .set({ stockNo: sql`id::text` })
    .where(isAnyOf(vehicles.id, renumbered));
  await tx.execute(sql`
    update vehicles
    set (${FACT_COLUMNS}, status, live, off_lot, left_published, in_feed, version, updated_at) =
      (${FACT_VALUES}, car.status, car.live, car."offLot", car."leftPublished", car."inFeed", car.version, now())
    from ${rowsOf(changes.map(({ after }) => after))} as car(
      id uuid, ${FACT_TYPES}, status text, live bool, "offLot" bool, "leftPublished" bool, "inFeed" bool, version int)
    where vehicles.id = car.id`);

  const news = changes
    .filter(({ before, after }) => before.version !== after.version)
    .map(({ after }) => after);
  const up = news.filter(({ live }) => live);
  const swaps = up.map((car) => ({
    id: car.id,
    version: car.version,
    facts: car.status === 'published' ? factsOf(car) : null,
  }));
  await tx.execute(sql`
    update snapshots set version = car.version, facts = coalesce(car.facts, snapshots.facts), created_at = now()
    from ${rowsOf(swaps)} as car(id uuid, version int, facts jsonb) where vehicle_id = car.id`);
  await announce(tx, 'published', up);
  await announce(
    tx,
    'unpublished',
    news.filter(({ live }) => !live),
  );
}
