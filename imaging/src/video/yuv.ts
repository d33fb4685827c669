import type { Size } from '@lotlap/domain/geometry';
import type { Plane } from '../raster/picture.ts';

/** A 4:2:0 picture in memory that threads share: brightness, then two colour planes at half the size. */
export const blankYuv = ({ width, height }: Size) =>
  new Uint8Array(new SharedArrayBuffer(4 * Math.ceil((width * height * 1.5) / 4)), 0, width * height * 1.5);

export function planesOf({ buffer }: Uint8Array, { width, height }: Size): [Plane, Plane, Plane] {
  const area = width * height;
  const colour = (start: number) => ({
    width: width / 2,
    height: height / 2,
    data: new Uint8Array(buffer, start, area / 4),
  });
  return [{ width, height, data: new Uint8Array(buffer, 0, area) }, colour(area), colour(area * 1.25)];
}

/** BT.709 in studio range, which is what players assume of HD video. */
export function toYuv(rgb: Uint8Array, size: Size): Uint8Array {
  const { width, height } = size;
  const yuv = blankYuv(size);
  const [{ data: luma }, { data: blue }, { data: red }] = planesOf(yuv, size);
  for (let at = 0, from = 0; at < luma.length; at++, from += 3) {
    luma[at] = (11966 * rgb[from]! + 40254 * rgb[from + 1]! + 4064 * rgb[from + 2]! + 1081344) >> 16;
  }
  const below = width * 3;
  const sumOfFour = (from: number) =>
    rgb[from]! + rgb[from + 3]! + rgb[from + below]! + rgb[from + below + 3]!;
  for (let y = 0, at = 0; y < height; y += 2) {
    for (let x = 0, from = y * below; x < width; x += 2, from += 6, at++) {
      const r = sumOfFour(from);
      const g = sumOfFour(from + 1);
      const b = sumOfFour(from + 2);
      blue[at] = (-6596 * r - 22188 * g + 28784 * b + 33685504) >> 18;
      red[at] = (28784 * r - 26145 * g - 2639 * b + 33685504) >> 18;
    }
  }
  return yuv;
}
