import { z } from 'zod';
import { idSchema, line, timeSchema } from './fields.ts';
import { remoteFieldsSchema, remoteSchema } from './remote.ts';

export const TARGET_KINDS = ['ftp', 'api'] as const;
export const DELIVERY_STATES = ['pending', 'sent', 'failed'] as const;
export const DELIVERY_EVENTS = ['published', 'unpublished', 'deleted'] as const;
export type DeliveryEvent = (typeof DELIVERY_EVENTS)[number];

export const DELIVERY_ATTEMPTS = 3;
export const DEFAULT_PHOTO_NAME = '{vin}_{nn}';

const photoNameSchema = line('Photo name', 60)
  .overwrite((pattern) =>
    pattern.replace(/\.jpe?g$/i, '').replace(/\{\w+\}/g, (token) => token.toLowerCase()),
  )
  .regex(/^(\{(vin|stock|nn?)\}|[\w-])*$/, 'Use letters, digits, - and _ with {vin}, {stock}, {n} or {nn}')
  .regex(/\{(vin|stock)\}/, 'The name needs {vin} or {stock}')
  .regex(/\{nn?\}/, 'The name needs the photo number, {n} or {nn}');

export const newTargetSchema = remoteFieldsSchema.extend({
  kind: z.enum(TARGET_KINDS),
  photoName: photoNameSchema.optional(),
});
export type NewTarget = z.infer<typeof newTargetSchema>;

export const targetChangesSchema = newTargetSchema.omit({ kind: true }).partial();
export type TargetChanges = z.infer<typeof targetChangesSchema>;

export const deliveryTargetSchema = remoteSchema.extend({
  id: idSchema,
  dealershipId: idSchema,
  kind: z.enum(TARGET_KINDS),
  /** Names the stored secret without revealing it. */
  secretRef: z.string(),
  photoName: z.string(),
  enabled: z.boolean(),
  lastResult: z.string().nullable(),
  lastOk: z.boolean().nullable(),
});
export type DeliveryTarget = z.infer<typeof deliveryTargetSchema>;

export const deliverySchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  targetId: idSchema,
  ...remoteSchema.pick({ protocol: true, host: true }).shape,
  event: z.enum(DELIVERY_EVENTS),
  version: z.int(),
  state: z.enum(DELIVERY_STATES),
  attempt: z.int(),
  error: z.string().nullable(),
  /** A later version has gone to the same target, so this one is never sent again. */
  superseded: z.boolean(),
  sentAt: timeSchema.nullable(),
  createdAt: timeSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

/** Unsafe characters become their code, so that two stock numbers never share a name. */
const fileSafe = (text: string) =>
  text.replace(/[^\w-]|^-/gu, (mark) => `(${mark.codePointAt(0)!.toString(16)})`);

/** The file name of a still. `number` counts from 1. */
export function photoFileName(pattern: string, car: { vin: string; stockNo: string }, number: number) {
  const values: Record<string, string> = {
    vin: car.vin,
    stock: fileSafe(car.stockNo),
    n: String(number),
    nn: String(number).padStart(2, '0'),
  };
  return `${pattern.replace(/\{(\w+)\}/g, (_, token: string) => values[token]!)}.jpg`;
}
