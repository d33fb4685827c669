import { type AngleCount, MILEAGE_UNITS, VEHICLE_STATUSES } from '@lotlap/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { dealershipId } from './accounts.ts';
import { CASCADE, id, timeNow } from './columns.ts';

export const STOCK_INDEX = 'vehicles_stock_no';

export const vehicles = pgTable(
  'vehicles',
  {
    id: id(),
    dealershipId: dealershipId(),
    vin: text().notNull(),
    stockNo: text().notNull(),
    year: integer().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    trim: text(),
    color: text(),
    mileage: integer(),
    mileageUnit: text({ enum: MILEAGE_UNITS }).notNull().default('mi'),
    status: text({ enum: VEHICLE_STATUSES }).notNull().default('draft'),
    angleCount: integer().$type<AngleCount>().notNull(),
    publicSlug: text().notNull().unique('vehicles_public_slug'),
    /** Its newest snapshot is public. */
    live: boolean().notNull().default(false),
    /** Rises with everything that delivery targets are told. */
    version: integer().notNull().default(0),
    /** The scheduled feed has listed it, and so may take it off the lot. */
    inFeed: boolean().notNull().default(false),
    offLot: boolean().notNull().default(false),
    /** It left the lot as `published`, and has not been edited since. */
    leftPublished: boolean().notNull().default(false),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`upper(stock_no) || chr(10) || vin`),
    createdAt: timeNow(),
    updatedAt: timeNow(),
  },
  (table) => [
    uniqueIndex(STOCK_INDEX).on(table.dealershipId, sql`upper(${table.stockNo})`),
    index().on(table.dealershipId, table.createdAt, table.id),
    index().on(table.dealershipId, table.status, table.createdAt, table.id),
    index().on(table.dealershipId, table.vin),
    // Counts the matches of a search that is too short for trigrams.
    index().on(table.dealershipId, table.searchText),
    index().using('gin', table.searchText.op('gin_trgm_ops')).with({ fastupdate: false }),
  ],
);
export type VehicleRow = typeof vehicles.$inferSelect;

export const vehicleId = () =>
  uuid()
    .notNull()
    .references(() => vehicles.id, CASCADE);

/** Ids of deleted vehicles and hotspots, so that a late retry cannot bring one back. */
export const tombstones = pgTable(
  'tombstones',
  { id: uuid().notNull(), dealershipId: dealershipId() },
  (table) => [primaryKey({ columns: [table.dealershipId, table.id] })],
);
