import { z } from 'zod';
import { fractionSchema, idSchema, timeSchema } from './fields.ts';
import { RESOLUTIONS } from './zoom.ts';

export const RENDER_FORMATS = ['mp4', 'gif', 'tiles', 'pdf'] as const;
export type RenderFormat = (typeof RENDER_FORMATS)[number];

export const RENDER_STATES = ['queued', 'running', 'done', 'failed'] as const;

export const VIDEO_RESOLUTIONS = ['HD', '4K', '8K'] as const;
export type VideoResolution = (typeof VIDEO_RESOLUTIONS)[number];

export const newRenderSchema = z
  .object({
    format: z.enum(RENDER_FORMATS),
    /** Defaults to HD. A GIF or PDF has one size. */
    resolution: z.enum(RESOLUTIONS).optional(),
  })
  .refine(({ format, resolution }) => format !== 'mp4' || resolution !== '16K', {
    error: 'Video comes in HD, 4K or 8K. 16K is for zoom tiles',
    path: ['resolution'],
  });
export type NewRender = z.infer<typeof newRenderSchema>;

export const renderJobSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  format: z.enum(RENDER_FORMATS),
  resolution: z.enum(RESOLUTIONS),
  state: z.enum(RENDER_STATES),
  progress: fractionSchema,
  outputKey: z.string().nullable(),
  /** The output, for a player or a download that cannot send a bearer token. */
  fileUrl: z.string().nullable(),
  bytes: z.int().nullable(),
  error: z.string().nullable(),
  createdAt: timeSchema,
});
export type RenderJob = z.infer<typeof renderJobSchema>;
