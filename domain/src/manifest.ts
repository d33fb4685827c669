import { z } from 'zod';
import { timeSchema } from './fields.ts';
import { hotspotSchema } from './hotspot.ts';
import { bandSchema } from './panorama.ts';
import { BACKGROUND_MODES } from './spin.ts';
import { vehicleFactsSchema } from './vehicle.ts';

const levelSchema = z.object({
  level: z.int(),
  width: z.int(),
  height: z.int(),
  tileSize: z.int(),
  columns: z.int(),
  rows: z.int(),
  enlarged: z.boolean(),
  /** Holds `{frame}`, `{column}` and `{row}`, each counted from 0. */
  tileUrl: z.string(),
  /** The whole frame at this size, as a JPEG. Holds `{frame}`. Only an export has it. */
  frameUrl: z.string().optional(),
});

const tourHotspotSchema = hotspotSchema.omit({ vehicleId: true, photoKey: true }).extend({
  /** Where an exterior hotspot shows in each frame that sees it, its own included. */
  track: z.array(z.object({ frameIndex: z.int(), x: z.number(), y: z.number() })),
});
/** Its `x` and `y` are fractions of the finished picture. */
export type TourHotspot = z.infer<typeof tourHotspotSchema>;

export const manifestSchema = z.object({
  /** The shape of this document. */
  format: z.literal(1),
  /** Rises each time the vehicle is published or taken down. */
  version: z.int(),
  url: z.string(),
  publishedAt: timeSchema,
  dealership: z.object({ id: z.string(), name: z.string() }),
  vehicle: vehicleFactsSchema,
  spin: z.object({
    width: z.int(),
    height: z.int(),
    backgroundMode: z.enum(BACKGROUND_MODES),
    /** A JPEG of the front three-quarter view, for link previews. */
    posterUrl: z.string(),
    /** `url` is at most 1920 pixels wide and `smallUrl` at most 640. */
    frames: z.array(
      z.object({ index: z.int(), headingDeg: z.number(), url: z.string(), smallUrl: z.string() }),
    ),
    levels: z.array(levelSchema),
  }),
  panorama: z
    .object({ url: z.string(), smallUrl: z.string(), widthPx: z.int(), heightPx: z.int(), band: bandSchema })
    .nullable(),
  hotspots: z.array(tourHotspotSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;
