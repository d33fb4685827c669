import { mean } from './numbers.ts';
import type { Rgb } from './picture.ts';

/**
 * For red, green and blue in turn, what each of the 256 levels becomes under that channel's gain. The gain
 * fades out towards white, so that a blown highlight turns neither grey nor coloured.
 */
export const toneTable = (gains: number[]) =>
  Uint8ClampedArray.from({ length: 3 * 256 }, (_, i) => {
    const [gain, level] = [gains[i >> 8]!, (i & 255) / 255];
    return (255 * gain * level) / (1 + (gain ** 8 - 1) * level ** 8) ** (1 / 8);
  });

function applyLookupTable({ data, width, height }: Rgb, table: Uint8ClampedArray): Rgb {
  const result = new Uint8Array(data.length);
  for (let i = 0; i < data.length; i++) result[i] = table[data[i]!]!;
  return { data: result, width, height };
}

/** An `exponent` above 1 darkens the midtones. */
export const applyGamma = (image: Rgb, exponent: number) =>
  applyLookupTable(
    image,
    Uint8ClampedArray.from({ length: 256 }, (_, level) => 255 * (level / 255) ** exponent),
  );

/** The tallest bin of the histogram, as a multiple of the mean. A taller one would amplify noise in a plain sky. */
const CLIP_LIMIT = 2.5;

/** Blends an image with its contrast-limited histogram equalisation. A `strength` of 0 changes nothing. */
export function equalizeHistogram(image: Rgb, strength: number): Rgb {
  const { data } = image;
  const counts = new Uint32Array(256);
  for (let i = 0; i < data.length; i++) counts[data[i]!]!++;
  const slopes = Array.from(counts, (count) => Math.min(CLIP_LIMIT, (256 * count) / data.length));
  const clippedSlope = 1 - mean(slopes);
  const table = new Uint8ClampedArray(256);
  let equalizedLevel = 0;
  slopes.forEach((slope, level) => {
    table[level] = strength * equalizedLevel + (1 - strength) * level;
    equalizedLevel += slope + clippedSlope;
  });
  return applyLookupTable(image, table);
}
