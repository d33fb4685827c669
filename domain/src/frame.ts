import { z } from 'zod';
import { angleCountSchema } from './account.ts';
import { INTERIOR_FRAME_COUNT } from './angles.ts';
import { idSchema, requiredLine, timeSchema } from './fields.ts';
import { Refusal } from './problem.ts';

export const FRAME_KINDS = ['exterior', 'interior'] as const;
export type FrameKind = (typeof FRAME_KINDS)[number];

export const FRAME_FAULT_LABELS = {
  no_car: 'No car was found',
  cut_off: 'The car is cut off',
  blurred: 'The photo is blurred',
  odd_outline: 'The outline differs from the frames beside it',
  unplaced: 'It does not line up with the frames beside it',
} as const;
export type FrameFault = keyof typeof FRAME_FAULT_LABELS;

export const frameSchema = z.object({
  /** The upload's `captureId`. */
  id: idSchema,
  vehicleId: idSchema,
  kind: z.enum(FRAME_KINDS),
  index: z.int(),
  headingDeg: z.number(),
  remoteKey: z.string(),
  capturedAt: timeSchema,
  /** Of the upright photo. */
  width: z.int(),
  height: z.int(),
  /** An upright JPEG of at most 1280 pixels. Null until the worker has seen the frame. */
  previewUrl: z.string().nullable(),
  /** True when the worker has given up on the frame. The next Save retries it. */
  analysisFailed: z.boolean().optional(),
  fault: z.enum(Object.keys(FRAME_FAULT_LABELS) as FrameFault[]).nullable(),
});
export type Frame = z.infer<typeof frameSchema>;

/** Multipart fields arrive as text, and `Number('')` would be 0. */
const numeric = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);

/** Sending the same capture again changes nothing. */
const captureId = idSchema.optional();

const frameUploadSchema = z.object({
  kind: z.enum(FRAME_KINDS),
  captureId,
  index: numeric(z.int('index must be a whole number')),
  /** Clockwise from frame 0. */
  headingDeg: numeric(z.number('headingDeg must be a number').min(-720).max(720)),
  /** Above the horizon. Left out when no sensor measured it. */
  pitchDeg: numeric(z.number().min(-90).max(90)).optional(),
  /** The camera's turn about its lens, clockwise as the photographer sees it, from the upright picture. */
  rollDeg: numeric(z.number().min(-180).max(180)).optional(),
  /** Of two photos for one angle the later stays, whichever arrives last. Defaults to the request's start. */
  capturedAt: timeSchema.optional(),
  /** The lap that the frame was shot for. */
  angleCount: numeric(angleCountSchema).optional(),
});
export type FrameUpload = z.infer<typeof frameUploadSchema>;

export const uploadSchema = z.discriminatedUnion(
  'kind',
  [
    frameUploadSchema,
    z.object({ kind: z.literal('panorama'), captureId }),
    z.object({ kind: z.literal('closeup'), captureId }),
    z.object({ kind: z.literal('background'), captureId, name: requiredLine('Name', 60).optional() }),
  ],
  'kind must be exterior, interior, panorama, closeup or background',
);
export type Upload = z.infer<typeof uploadSchema>;

export const uploadReceiptSchema = z.object({ id: idSchema, remoteKey: z.string() });
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;

export const frameCountOf = (kind: FrameKind, angleCount: number) =>
  kind === 'exterior' ? angleCount : INTERIOR_FRAME_COUNT;

export function requireFrameFits({ kind, index, angleCount: shotFor }: FrameUpload, angleCount: number) {
  if (kind === 'exterior' && shotFor && shotFor !== angleCount) {
    throw new Refusal(
      'lap_changed',
      `This frame is from a lap of ${shotFor} angles, and the spin now has ${angleCount}`,
    );
  }
  const count = frameCountOf(kind, angleCount);
  if (index < 0 || index >= count) {
    const message = `index ${index} is out of range: ${kind} frames run from 0 to ${count - 1}`;
    throw new Refusal('invalid', message, { index: message });
  }
}
