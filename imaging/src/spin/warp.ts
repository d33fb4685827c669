import type { Affine } from '@lotlap/domain/geometry';
import type { Region, Rgb } from '../raster/picture.ts';

const PHASES = 64;

/** Catmull-Rom weights in 128ths for each phase. Bilinear sampling would soften the scratches that shoppers zoom to. */
const WEIGHTS = new Int32Array(PHASES * 4);
for (let phase = 0; phase < PHASES; phase++) {
  const t = phase / PHASES;
  const [before, next, after] = [-t * (1 - t) ** 2, t * (1 + 4 * t - 3 * t * t), -t * t * (1 - t)].map(
    (weight) => Math.round(64 * weight),
  ) as [number, number, number];
  WEIGHTS.set([before, 128 - before - next - after, next, after], phase * 4);
}

/** Pixels that a source needs round what is drawn from it. */
export const SOURCE_BORDER = 3;

type Layer = {
  source: Rgb;
  /** From the canvas's pixels to the source's. */
  toSource: Affine;
  /** A `toneTable`. */
  tones: Uint8ClampedArray;
  /** The part of the canvas to draw on. */
  region: Region;
  /** How opaque the layer is in each pixel of the region. Null is wholly so. */
  cover: Uint8Array | null;
};

function drawRow(canvas: Rgb, { source, toSource, tones, region, cover }: Layer, row: number) {
  const [a, b, c, d, e, f] = toSource;
  const from = new DataView(source.data.buffer, source.data.byteOffset, source.data.length);
  const { data: to } = canvas;
  const stride = source.width * 3;
  const [x, y] = [region.left + 0.5, region.top + row + 0.5];
  const startU = (a * x + b * y + c - 0.5) * PHASES + 0.5;
  const startV = (d * x + e * y + f - 0.5) * PHASES + 0.5;
  const [lastU, lastV] = [(source.width - 3) * PHASES - 1, (source.height - 2) * PHASES - 1];
  const width = region.width | 0;
  const [stepU, stepV] = [a * PHASES, d * PHASES];
  // Red and blue are weighed together, as the two halves of one integer. The lift keeps each half above zero.
  const ends = 0xff00ff;
  const middle = 0xff00;
  const lift = 8192;
  const { imul } = Math;
  const weights = WEIGHTS;
  let out = (((region.top + row) * canvas.width + region.left) * 3) | 0;
  for (let column = 0; column < width; column++, out += 3) {
    const opacity = cover ? cover[row * width + column]! : 255;
    if (opacity === 0) continue;
    const u = Math.min(Math.max((startU + stepU * column) | 0, PHASES), lastU | 0);
    const v = Math.min(Math.max((startV + stepV * column) | 0, PHASES), lastV | 0);
    const across = (u & 63) * 4;
    const w0 = weights[across]!;
    const w1 = weights[across + 1]!;
    const w2 = weights[across + 2]!;
    const w3 = weights[across + 3]!;
    let red = -128 * lift;
    let green = 0;
    let blue = red;
    let i = (((v >> 6) - 1) * stride + ((u >> 6) - 1) * 3) | 0;
    for (let k = 0; k < 4; k++, i = (i + stride) | 0) {
      const weight = weights[(v & 63) * 4 + k]!;
      const p0 = from.getInt32(i, true);
      const p1 = from.getInt32(i + 3, true);
      const p2 = from.getInt32(i + 6, true);
      const p3 = from.getInt32(i + 9, true);
      const pair =
        (imul(p0 & ends, w0) +
          imul(p1 & ends, w1) +
          imul(p2 & ends, w2) +
          imul(p3 & ends, w3) +
          lift * 0x10001) |
        0;
      const lone =
        (imul(p0 & middle, w0) + imul(p1 & middle, w1) + imul(p2 & middle, w2) + imul(p3 & middle, w3)) >> 8;
      red = (red + imul(weight, pair & 0xffff)) | 0;
      green = (green + imul(weight, lone)) | 0;
      blue = (blue + imul(weight, pair >>> 16)) | 0;
    }
    to[out] = over(tones[level(red)]!, to[out]!, opacity);
    to[out + 1] = over(tones[256 + level(green)]!, to[out + 1]!, opacity);
    to[out + 2] = over(tones[512 + level(blue)]!, to[out + 2]!, opacity);
  }
}

const level = (total: number) => Math.min(Math.max((total + 8192) >> 14, 0), 255);
const over = (top: number, under: number, opacity: number) =>
  opacity === 255 ? top : ((top * opacity + under * (255 - opacity) + 127) / 255) | 0;

export function drawLayer(canvas: Rgb, layer: Layer) {
  for (let row = 0; row < layer.region.height; row++) drawRow(canvas, layer, row);
}
