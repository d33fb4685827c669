import type { Size } from '@lotlap/domain/geometry';
import type { Plane } from '../raster/picture.ts';

/**
 * A 4:2:0 picture: luma, then two chroma planes at half the size. It is not a SharedArrayBuffer, because V8 does
 * not count those towards garbage collection and finished pictures would accumulate.
 */
export const allocateYuv = ({ width, height }: Size) =>
  new Uint8Array(new ArrayBuffer(4 * Math.ceil((width * height * 1.5) / 4)), 0, width * height * 1.5);

export function getPlanes({ buffer }: Uint8Array, { width, height }: Size): [Plane, Plane, Plane] {
  const area = width * height;
  const getChromaPlane = (start: number) => ({
    width: width / 2,
    height: height / 2,
    data: new Uint8Array(buffer, start, area / 4),
  });
  return [
    { width, height, data: new Uint8Array(buffer, 0, area) },
    getChromaPlane(area),
    getChromaPlane(area * 1.25),
  ];
}

/** BT.709 in studio range, which is what players assume of HD video. */
export function toYuv(rgb: Uint8Array, size: Size): Uint8Array {
  const { width, height } = size;
  const yuv = allocateYuv(size);
  const [{ data: luma }, { data: blue }, { data: red }] = getPlanes(yuv, size);
  for (let index = 0, source = 0; index < luma.length; index++, source += 3) {
    luma[index] = (11966 * rgb[source]! + 40254 * rgb[source + 1]! + 4064 * rgb[source + 2]! + 1081344) >> 16;
  }
  const below = width * 3;
  const sumBlock = (source: number) =>
    rgb[source]! + rgb[source + 3]! + rgb[source + below]! + rgb[source + below + 3]!;
  for (let y = 0, index = 0; y < height; y += 2) {
    for (let x = 0, source = y * below; x < width; x += 2, source += 6, index++) {
      const r = sumBlock(source);
      const g = sumBlock(source + 1);
      const b = sumBlock(source + 2);
      blue[index] = (-6596 * r - 22188 * g + 28784 * b + 33685504) >> 18;
      red[index] = (28784 * r - 26145 * g - 2639 * b + 33685504) >> 18;
    }
  }
  return yuv;
}
