import { z } from 'zod';
import { turnBetween } from './angles.ts';
import { idSchema } from './fields.ts';
import type { Point, Size } from './geometry.ts';
import { Refusal } from './problem.ts';

/** The pitches between which every yaw has picture. Up is positive. */
export const bandSchema = z.object({ topDeg: z.number(), bottomDeg: z.number() });
export type Band = z.infer<typeof bandSchema>;

export const WHOLE_SPHERE: Band = { topDeg: 90, bottomDeg: -90 };
export const PANORAMA_STATES = ['stitching', 'ready', 'failed'] as const;

/** A whole 2:1 equirectangular picture. The last good one stays while another is stitched. */
export const panoramaSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  state: z.enum(PANORAMA_STATES),
  error: z.string().nullable(),
  remoteKey: z.string().nullable(),
  widthPx: z.int(),
  heightPx: z.int(),
  band: bandSchema,
  url: z.string().nullable(),
  /** At most 4096 pixels wide. */
  smallUrl: z.string().nullable(),
});
export type Panorama = z.infer<typeof panoramaSchema>;

/** Yaw 0 is the picture's centre, where the first frame looks, and grows to the right. */
export type Direction = { yawDeg: number; pitchDeg: number };

export const pointOfDirection = ({ yawDeg, pitchDeg }: Direction): Point => ({
  x: 0.5 + turnBetween(0, yawDeg) / 360,
  y: 0.5 - pitchDeg / 180,
});

export function requirePanoramaShape({ width, height }: Size) {
  if (Math.abs(width / height - 2) <= 0.02) return;
  throw new Refusal(
    'unreadable',
    `A 360° picture is twice as wide as it is high (2:1). This one is ${width} × ${height}, so it would look stretched. Export it from the camera's app as an equirectangular photo.`,
  );
}
