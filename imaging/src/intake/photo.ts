import type { Size } from '@lotlap/domain/geometry';
import { MAX_PHOTO_PIXELS } from '@lotlap/domain/limits';
import sharp from 'sharp';

// No picture is opened twice in the same way, so libvips's cache would only hold memory.
sharp.cache(false);

/** Bytes that sharp can decode, and their upright size. */
export type Photo = Size & { data: Buffer };

/** Upright, opaque and sRGB. `ignoreIcc` skips the colour conversion, which is most of a decode's time. */
export const openPhoto = ({ data }: Photo, { ignoreIcc = false } = {}) =>
  // Some phones write JPEGs that raise harmless warnings, which sharp refuses by default.
  sharp(data, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS, ignoreIcc })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .timeout({ seconds: 120 });
