import {
  type ColumnMatch,
  DELIVERY_EVENTS,
  DELIVERY_STATES,
  type Feed,
  type ImportResult,
  PROTOCOLS,
  SYNC_SOURCES,
  TARGET_KINDS,
} from '@lotlap/domain';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { dealershipId } from './accounts.ts';
import { CASCADE, id, time, timeNow } from './columns.ts';

const remote = () => ({
  protocol: text({ enum: PROTOCOLS }).notNull(),
  host: text().notNull(),
  port: integer().notNull(),
  path: text().notNull(),
  username: text(),
  sealedSecret: text().notNull(),
  /** The SFTP server's key, as first seen. */
  hostKey: text(),
  enabled: boolean().notNull().default(true),
});

export const targets = pgTable(
  'delivery_targets',
  {
    id: id(),
    dealershipId: dealershipId(),
    kind: text({ enum: TARGET_KINDS }).notNull(),
    ...remote(),
    photoName: text().notNull(),
    lastResult: text(),
    lastOk: boolean(),
    createdAt: timeNow(),
  },
  (table) => [index().on(table.dealershipId)],
);
export type TargetRow = typeof targets.$inferSelect;

const targetId = () =>
  uuid()
    .notNull()
    .references(() => targets.id, CASCADE);

/** It has no foreign key to its vehicle, because a deletion is delivered too. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: id(),
    targetId: targetId(),
    vehicleId: uuid().notNull(),
    vin: text().notNull(),
    stockNo: text().notNull(),
    event: text({ enum: DELIVERY_EVENTS }).notNull(),
    version: integer().notNull(),
    state: text({ enum: DELIVERY_STATES }).notNull().default('pending'),
    attempt: integer().notNull().default(0),
    error: text(),
    superseded: boolean().notNull().default(false),
    sentAt: time(),
    createdAt: timeNow(),
  },
  (table) => [index().on(table.vehicleId), index().on(table.targetId, table.state)],
);
export type DeliveryRow = typeof deliveries.$inferSelect;

/** What we have put on an FTP target, and so may remove from it. */
export const deliveredFiles = pgTable(
  'delivered_files',
  { targetId: targetId(), name: text().notNull(), vehicleId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.targetId, table.name] }), index().on(table.vehicleId)],
);

export const feeds = pgTable('feeds', {
  id: id(),
  dealershipId: dealershipId().unique('feeds_dealership'),
  ...remote(),
  everyHours: integer().$type<Feed['everyHours']>().notNull(),
  columns: jsonb().$type<ColumnMatch>().notNull().default({}),
  syncing: boolean().notNull().default(false),
  nextSyncAt: timeNow(),
  /** Since when every pull has been much smaller than the lot. */
  shrunkAt: time(),
  endedWithLineBreak: boolean().notNull().default(false),
});
export type FeedRow = typeof feeds.$inferSelect;

/** An owner's corrections, for files with this set of headers. */
export const columnMatches = pgTable(
  'column_matches',
  { dealershipId: dealershipId(), layout: text().notNull(), columns: jsonb().$type<ColumnMatch>().notNull() },
  (table) => [primaryKey({ columns: [table.dealershipId, table.layout] })],
);

export const syncs = pgTable(
  'syncs',
  {
    id: id(),
    dealershipId: dealershipId(),
    source: text({ enum: SYNC_SOURCES }).notNull(),
    fileName: text(),
    ok: boolean().notNull(),
    created: integer().notNull().default(0),
    updated: integer().notNull().default(0),
    unchanged: integer().notNull().default(0),
    gone: integer().notNull().default(0),
    skipped: jsonb().$type<ImportResult['skipped']>().notNull().default([]),
    skippedCount: integer().notNull().default(0),
    problem: text(),
    createdAt: timeNow(),
  },
  (table) => [index().on(table.dealershipId, table.createdAt)],
);
