import type { Size } from '@lotlap/domain/geometry';
import sharp, { type Sharp } from 'sharp';

/** Three bytes a pixel, row by row. */
export type Rgb = Size & { data: Uint8Array };
/** One value a pixel, row by row. */
export type Plane<Values = Uint8Array> = Size & { data: Values };
/** Whole pixels, as sharp's `extract` takes them. */
export type Region = Size & { left: number; top: number };

export async function toRgb(image: Sharp): Promise<Rgb> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export const fromRgb = ({ data, width, height }: Rgb) => sharp(data, { raw: { width, height, channels: 3 } });

export const fromPlane = ({ data, width, height }: Plane) =>
  sharp(data, { raw: { width, height, channels: 1 } }).toColourspace('b-w');

export const stretched = (image: Sharp, { width, height }: Size) =>
  image.resize(width, height, { fit: 'fill', fastShrinkOnLoad: false });

/** The same shape, no wider than `maxWidth`. */
export function narrowed({ width, height }: Size, maxWidth: number): Size {
  if (width <= maxWidth) return { width, height };
  return { width: maxWidth, height: Math.max(1, Math.round((height * maxWidth) / width)) };
}

export const getLuma = (rgb: Uint8Array, index: number) =>
  0.299 * rgb[index * 3]! + 0.587 * rgb[index * 3 + 1]! + 0.114 * rgb[index * 3 + 2]!;

export function lumaOf({ data, width, height }: Rgb): Plane<Float32Array> {
  const luma = new Float32Array(width * height);
  for (let i = 0; i < luma.length; i++) luma[i] = getLuma(data, i);
  return { data: luma, width, height };
}

/** Bilinear. Pixel (i, j) has its centre at (i + 0.5, j + 0.5), and the border repeats outwards. */
export function samplePlane({ data, width, height }: Plane<Float32Array>, x: number, y: number) {
  const u = Math.min(Math.max(x - 0.5, 0), width - 1.001);
  const v = Math.min(Math.max(y - 0.5, 0), height - 1.001);
  const across = u - (u | 0);
  const i = (v | 0) * width + (u | 0);
  const upper = data[i]! + (data[i + 1]! - data[i]!) * across;
  const lower = data[i + width]! + (data[i + width + 1]! - data[i + width]!) * across;
  return upper + (lower - upper) * (v - (v | 0));
}

/** As `samplePlane`; writes red, green and blue from `out[at]` on. */
export function sampleRgb({ data, width, height }: Rgb, x: number, y: number, out: Float32Array, at = 0) {
  const u = Math.min(Math.max(x - 0.5, 0), width - 1.001);
  const v = Math.min(Math.max(y - 0.5, 0), height - 1.001);
  const across = u - (u | 0);
  const down = v - (v | 0);
  const row = width * 3;
  for (let c = 0, i = (v | 0) * row + (u | 0) * 3; c < 3; c++, i++) {
    const upper = data[i]! + (data[i + 3]! - data[i]!) * across;
    const lower = data[i + row]! + (data[i + row + 3]! - data[i + row]!) * across;
    out[at + c] = upper + (lower - upper) * down;
  }
}

/** The RMS difference of two pixels in an array of RGB triples. */
export function measureContrast(colors: Float32Array | Uint8Array, firstIndex: number, secondIndex: number) {
  let squaredDifference = 0;
  for (let channel = 0; channel < 3; channel++) {
    squaredDifference += (colors[3 * firstIndex + channel]! - colors[3 * secondIndex + channel]!) ** 2;
  }
  return Math.sqrt(squaredDifference / 3);
}

export function resizeNearest(source: Rgb, { width, height }: Size): Rgb {
  const data = new Uint8Array(3 * width * height);
  for (let y = 0, i = 0; y < height; y++) {
    const rowStart = Math.floor(((y + 0.5) * source.height) / height) * source.width;
    for (let x = 0; x < width; x++) {
      const offset = 3 * (rowStart + Math.floor(((x + 0.5) * source.width) / width));
      for (let channel = 0; channel < 3; channel++) data[i++] = source.data[offset + channel]!;
    }
  }
  return { data, width, height };
}

function boxBlur(from: Float32Array, to: Float32Array, width: number, height: number, radius: number) {
  const share = 1 / (2 * radius + 1);
  for (let y = 0, row = 0; y < height; y++, row += width) {
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += from[row + Math.min(Math.max(x, 0), width - 1)]!;
    for (let x = 0; x < width; x++) {
      to[x * height + y] = sum * share;
      sum += from[row + Math.min(x + radius + 1, width - 1)]! - from[row + Math.max(x - radius, 0)]!;
    }
  }
}

/** Three box blurs each way: close to a Gaussian whose deviation is the radius plus a half. */
export function blurred(
  { data, width, height }: Plane<ArrayLike<number>>,
  across: number,
  down = across,
): Plane<Float32Array> {
  const result = new Float32Array(data);
  const transposed = new Float32Array(result.length);
  for (let pass = 0; pass < 3; pass++) {
    boxBlur(result, transposed, width, height, Math.round(across));
    boxBlur(transposed, result, height, width, Math.round(down));
  }
  return { data: result, width, height };
}

export const sharedBytes = (length: number) => new Uint8Array(new SharedArrayBuffer(length));

/** A copy that passes between threads without being copied again. */
export function shared(picture: Rgb): Rgb {
  const data = sharedBytes(picture.data.length);
  data.set(picture.data);
  return { ...picture, data };
}
