import {
  type Affine,
  BACKGROUND_MODES,
  type Band,
  FRAME_KINDS,
  type FrameFault,
  HOTSPOT_TARGETS,
  HOTSPOT_TYPES,
  PANELS,
  PANORAMA_STATES,
  type Rect,
  RESOLUTIONS,
  type Severity,
  type Size,
} from '@lotlap/domain';
import type { FrameFacts } from '@lotlap/imaging/cutout';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, time, timeNow } from './columns.ts';
import { bundle } from './media.ts';
import { vehicleId } from './vehicles.ts';

/** Every upload that was acknowledged, so that its repeat gets the same answer and changes nothing. */
export const receipts = pgTable(
  'receipts',
  { vehicleId: vehicleId(), id: uuid().notNull(), remoteKey: text().notNull() },
  (table) => [primaryKey({ columns: [table.vehicleId, table.id] })],
);

export const frames = pgTable(
  'frames',
  {
    vehicleId: vehicleId(),
    kind: text({ enum: FRAME_KINDS }).notNull(),
    index: integer().notNull(),
    id: uuid().notNull(),
    headingDeg: doublePrecision().notNull(),
    pitchDeg: doublePrecision(),
    rollDeg: doublePrecision(),
    capturedAt: time().notNull(),
    hash: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    photoBundle: bundle().notNull(),
    /** The preview and cut-out, once the worker has made them. */
    analysisBundle: bundle(),
    analysisFailed: boolean().notNull().default(false),
    facts: jsonb().$type<FrameFacts>(),
    fault: text().$type<FrameFault>(),
  },
  (table) => [
    primaryKey({ columns: [table.vehicleId, table.kind, table.index] }),
    index().on(table.photoBundle),
    index().on(table.analysisBundle),
  ],
);
export type FrameRow = typeof frames.$inferSelect;

export type SpinLayout = Size & { transforms: Affine[] };

export const spins = pgTable(
  'spins',
  {
    id: id(),
    vehicleId: vehicleId().unique('spins_vehicle'),
    backgroundMode: text({ enum: BACKGROUND_MODES }).notNull(),
    backgroundId: uuid(),
    backgroundBundle: bundle(),
    aligned: boolean().notNull(),
    crop: jsonb().$type<Rect>(),
    maxResolution: text({ enum: RESOLUTIONS }).notNull(),
    /** New with each Save or retake. A job's result counts only if this has not changed. */
    revision: uuid().notNull().defaultRandom(),
    /** Frames that still awaited their cut-out when this revision began. */
    awaited: integer().notNull().default(0),
    composed: integer().notNull().default(0),
    error: text(),
    picturesBundle: bundle(),
    layout: jsonb().$type<SpinLayout>(),
    motionBundle: bundle(),
  },
  (table) => [
    index().on(table.backgroundBundle),
    index().on(table.picturesBundle),
    index().on(table.motionBundle),
  ],
);
export type SpinRow = typeof spins.$inferSelect;

export const panoramas = pgTable(
  'panoramas',
  {
    id: id(),
    vehicleId: vehicleId().unique('panoramas_vehicle'),
    state: text({ enum: PANORAMA_STATES }).notNull(),
    revision: uuid().notNull().defaultRandom(),
    error: text(),
    /** A ready-made picture, used in place of the interior frames. */
    importBundle: bundle(),
    pictureBundle: bundle(),
    shape: jsonb().$type<Size & { band: Band }>(),
  },
  (table) => [index().on(table.importBundle), index().on(table.pictureBundle)],
);
export type PanoramaRow = typeof panoramas.$inferSelect;

/** Holds an uploaded close-up until a hotspot takes it. */
export const closeups = pgTable(
  'closeups',
  { bundle: bundle().primaryKey(), vehicleId: vehicleId(), createdAt: timeNow() },
  (table) => [index().on(table.vehicleId)],
);

export const hotspots = pgTable(
  'hotspots',
  {
    id: id(),
    vehicleId: vehicleId(),
    target: text({ enum: HOTSPOT_TARGETS }).notNull(),
    frameIndex: integer(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    yawDeg: doublePrecision(),
    pitchDeg: doublePrecision(),
    type: text({ enum: HOTSPOT_TYPES }).notNull(),
    title: text().notNull(),
    note: text().notNull(),
    severity: text().$type<Severity>(),
    panel: text({ enum: PANELS }),
    photoBundle: bundle(),
    createdAt: timeNow(),
  },
  (table) => [index().on(table.vehicleId), index().on(table.photoBundle)],
);
export type HotspotRow = typeof hotspots.$inferSelect;
