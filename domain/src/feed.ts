import { z } from 'zod';
import { idSchema, text, timeSchema } from './fields.ts';
import { remoteFieldsSchema, remoteSchema } from './remote.ts';
import { vehicleFactsSchema } from './vehicle.ts';

export const FEED_FIELD_LABELS = {
  vin: 'VIN',
  stockNo: 'Stock number',
  year: 'Year',
  make: 'Make',
  model: 'Model',
  trim: 'Trim',
  color: 'Color',
  mileage: 'Mileage',
  mileageUnit: 'Mileage unit',
} as const;
export type FeedField = keyof typeof FEED_FIELD_LABELS;
export const FEED_FIELDS = Object.keys(FEED_FIELD_LABELS) as FeedField[];

/** For each of our fields, the file's column. Null means that none is read. */
export const columnMatchSchema = z.partialRecord(z.enum(FEED_FIELDS), text('Column', 200).nullable());
export type ColumnMatch = z.infer<typeof columnMatchSchema>;

export const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** `row` is the row that a spreadsheet shows, or the record's number in XML. */
  skipped: z.array(z.object({ row: z.int(), reason: z.string() })),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importPreviewSchema = importResultSchema.extend({
  headers: z.array(z.string()),
  columns: columnMatchSchema,
  /** Why the file cannot be imported with these columns. */
  blocker: z.string().nullable(),
  sample: z.array(vehicleFactsSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const FEED_INTERVALS_HOURS = [1, 4, 24] as const;
export const DEFAULT_FEED_INTERVAL_HOURS = 4;

export const feedFieldsSchema = remoteFieldsSchema.extend({
  everyHours: z.literal(FEED_INTERVALS_HOURS, 'Choose 1, 4 or 24 hours').optional(),
  columns: columnMatchSchema.optional(),
});
export type FeedFields = z.infer<typeof feedFieldsSchema>;

export const feedSchema = remoteSchema.extend({
  id: idSchema,
  enabled: z.boolean(),
  everyHours: z.literal(FEED_INTERVALS_HOURS),
  columns: columnMatchSchema,
  syncing: z.boolean(),
  nextSyncAt: timeSchema,
});
export type Feed = z.infer<typeof feedSchema>;

export const SYNC_SOURCES = ['file', 'feed'] as const;

export const syncSchema = importResultSchema.extend({
  id: idSchema,
  source: z.enum(SYNC_SOURCES),
  /** The uploaded file's name, as plain text. Null for a scheduled feed or an upload without a name. */
  fileName: z.string().nullable(),
  /** `skipped` lists only the first hundred. */
  skippedCount: z.int(),
  /** Cars marked as gone from the lot. */
  gone: z.int(),
  /** Why the sync failed, or why it took no car off the lot. */
  problem: z.string().nullable(),
  ok: z.boolean(),
  createdAt: timeSchema,
});
export type Sync = z.infer<typeof syncSchema>;

export const inventoryStatusSchema = z.object({ feed: feedSchema.nullable(), syncs: z.array(syncSchema) });
export type InventoryStatus = z.infer<typeof inventoryStatusSchema>;
