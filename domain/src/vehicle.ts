import { z } from 'zod';
import { angleCountSchema } from './account.ts';
import { idSchema, line, optionalLine, requiredLine, timeSchema } from './fields.ts';
import { frameSchema } from './frame.ts';
import { hotspotSchema } from './hotspot.ts';
import { MILEAGE_UNITS } from './labels.ts';
import { panoramaSchema } from './panorama.ts';
import { spinSchema } from './spin.ts';
import { VEHICLE_STATUSES } from './status.ts';

/** A pasted VIN brings spaces, dashes and invisible marks with it. */
export const tidyVin = (typed: string) => typed.replace(/[\s\u200b-\u2015\u202a-\u202e-]/g, '').toUpperCase();

export const vinSchema = z
  .string('VIN must be 17 characters')
  .overwrite(tidyVin)
  .length(17, { error: 'VIN must be 17 characters', abort: true })
  .regex(/^[^IOQ]*$/, { error: 'A VIN never has the letters I, O or Q', abort: true })
  .regex(/^[A-Z0-9]*$/, 'A VIN has only letters and digits');

/** Digits, plain or grouped in thousands by one kind of mark: 12345, 12,345, 12.345, 12 345. */
const GROUPED_DIGITS = /^(\d+|\d{1,3}([,.'’\s])\d{3}(\2\d{3})*)$/;

function readWholeNumber(typed: string | number | null) {
  if (typeof typed !== 'string') return typed;
  const digits = typed.trim();
  if (!digits) return null;
  return GROUPED_DIGITS.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

const typedNumber = (message: string) =>
  z.union([z.number(), z.string().max(40), z.null()], message).transform(readWholeNumber);

const BAD_YEAR = 'Enter a four-digit year';
const BAD_MILEAGE = 'Mileage must be a whole number, such as 12,345';

/** The form's fields. Numbers may arrive as typed text. */
export const vehicleFieldsSchema = z.object({
  vin: vinSchema,
  stockNo: requiredLine('Stock number', 40),
  year: typedNumber(BAD_YEAR).pipe(z.int(BAD_YEAR).min(1886, BAD_YEAR).max(2100, BAD_YEAR)),
  make: requiredLine('Make', 60),
  model: requiredLine('Model', 100),
  trim: optionalLine('Trim', 150).optional(),
  color: optionalLine('Color', 100).optional(),
  mileage: typedNumber(BAD_MILEAGE)
    .pipe(
      z.int(BAD_MILEAGE).min(0, BAD_MILEAGE).max(9_999_999, 'Mileage can be at most 9,999,999').nullable(),
    )
    .optional(),
  mileageUnit: z.enum(MILEAGE_UNITS).optional(),
});
export type VehicleFields = z.output<typeof vehicleFieldsSchema>;

export const newVehicleSchema = vehicleFieldsSchema.extend({
  id: idSchema.optional(),
  angleCount: angleCountSchema.optional(),
});
export type NewVehicle = z.output<typeof newVehicleSchema>;

/** Another `angleCount` discards the exterior frames and returns the vehicle to draft. */
export const vehicleChangesSchema = newVehicleSchema.omit({ id: true }).partial();
export type VehicleChanges = z.output<typeof vehicleChangesSchema>;

export const vehicleFactsSchema = z.object({
  vin: z.string(),
  stockNo: z.string(),
  year: z.int(),
  make: z.string(),
  model: z.string(),
  trim: z.string().nullable(),
  color: z.string().nullable(),
  mileage: z.int().nullable(),
  mileageUnit: z.enum(MILEAGE_UNITS),
});
export type VehicleFacts = z.infer<typeof vehicleFactsSchema>;

export const vehicleSchema = vehicleFactsSchema.extend({
  id: idSchema,
  dealershipId: idSchema,
  status: z.enum(VEHICLE_STATUSES),
  angleCount: angleCountSchema,
  /** Exterior and interior frames on the server. */
  photoCount: z.int(),
  thumbnailUrl: z.string().nullable(),
  publicSlug: z.string(),
  tourUrl: z.string(),
  /** Shoppers can see a snapshot. With any status but `published`, there are unpublished changes. */
  live: z.boolean(),
  /** It has left the inventory feed. */
  offLot: z.boolean(),
  deliveryFailed: z.boolean(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleDetailSchema = vehicleSchema.extend({
  frames: z.array(frameSchema),
  /** Null until the first Save. */
  spin: spinSchema.nullable(),
  panorama: panoramaSchema.nullable(),
  hotspots: z.array(hotspotSchema),
});
export type VehicleDetail = z.infer<typeof vehicleDetailSchema>;

export const vehicleQuerySchema = z.object({
  /** Any part of a stock number or VIN, in any letter case. */
  search: line('Search', 100).optional(),
  status: z.preprocess((value) => value || undefined, z.enum(VEHICLE_STATUSES).optional()).optional(),
  /** From 1. Newest vehicles come first. */
  page: z.coerce.number().int().min(1, 'page counts from 1').max(100_000).optional(),
});
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;

export const vehiclePageSchema = z.object({ items: z.array(vehicleSchema), total: z.int(), page: z.int() });
export type VehiclePage = z.infer<typeof vehiclePageSchema>;

export const stockTakenMessage = (stockNo: string) => `Stock number ${stockNo} is already in use`;
