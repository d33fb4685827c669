import { z } from 'zod';
import { fractionSchema, idSchema } from './fields.ts';
import { RESOLUTIONS } from './zoom.ts';

export const BACKGROUND_MODES = ['original', 'white', 'custom'] as const;
export type BackgroundMode = (typeof BACKGROUND_MODES)[number];

export const MIN_CROP_FRACTION = 0.3;

const cropSide = z
  .number()
  .min(MIN_CROP_FRACTION - 1e-6, 'The crop must keep at least 30% of each side')
  .max(1);

/** Fractions of the picture after alignment. */
const cropSchema = z
  .object({ x: fractionSchema, y: fractionSchema, width: cropSide, height: cropSide })
  .refine(
    ({ x, y, width, height }) => Math.max(x + width, y + height) <= 1 + 1e-6,
    'The crop must lie inside the picture',
  );

export const spinSettingsSchema = z
  .object({
    backgroundMode: z.enum(BACKGROUND_MODES),
    aligned: z.boolean(),
    backgroundId: idSchema.nullish(),
    crop: cropSchema.nullish(),
    /** Left out, it stays as it was. */
    maxResolution: z.enum(RESOLUTIONS).optional(),
  })
  .refine((settings) => settings.backgroundMode !== 'custom' || settings.backgroundId, {
    error: 'Choose a background',
    path: ['backgroundId'],
  });
export type SpinSettings = z.infer<typeof spinSettingsSchema>;

const term = z.number();

export const spinPicturesSchema = z.object({
  width: z.int(),
  height: z.int(),
  frames: z.array(
    z.object({
      url: z.string(),
      smallUrl: z.string(),
      /** From a point of the upright photo to the same point of this picture, both in fractions. */
      transform: z.tuple([term, term, term, term, term, term]),
    }),
  ),
});
export type SpinPictures = z.infer<typeof spinPicturesSchema>;

export const spinSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  angleCount: z.int(),
  backgroundMode: z.enum(BACKGROUND_MODES),
  backgroundId: idSchema.nullable(),
  aligned: z.boolean(),
  crop: cropSchema.nullable(),
  maxResolution: z.enum(RESOLUTIONS),
  zoomLevels: z.int(),
  /** Of the latest Save. */
  progress: fractionSchema,
  error: z.string().nullable(),
  /** The last finished result, which stays while a newer Save is processed. */
  pictures: spinPicturesSchema.nullable(),
});
export type Spin = z.infer<typeof spinSchema>;

export const backgroundSchema = z.object({
  id: idSchema,
  dealershipId: idSchema,
  name: z.string(),
  remoteKey: z.string(),
  thumbnailUrl: z.string(),
});
export type Background = z.infer<typeof backgroundSchema>;
