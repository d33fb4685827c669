import type { Affine } from '@lotlap/domain/geometry';
import type { Region, Rgb } from '../raster/picture.ts';

const PHASES = 64;

/** Catmull-Rom weights in 256ths for each phase. Bilinear sampling would soften the scratches that shoppers zoom to. */
const WEIGHTS = new Int32Array(PHASES * 4);
for (let phase = 0; phase < PHASES; phase++) {
  const t = phase / PHASES;
  const [before, next, after] = [-t * (1 - t) ** 2, t * (1 + 4 * t - 3 * t * t), -t * t * (1 - t)].map(
    (weight) => Math.round(128 * weight),
  ) as [number, number, number];
  WEIGHTS.set([before, 256 - before - next - after, next, after], phase * 4);
}

/** Pixels that a source needs round what is drawn from it. */
export const SOURCE_BORDER = 2;

export type Layer = {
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
  const { data: from } = source;
  const { data: to } = canvas;
  const stride = source.width * 3;
  const [x, y] = [region.left + 0.5, region.top + row + 0.5];
  const startU = (a * x + b * y + c - 0.5) * PHASES + 0.5;
  const startV = (d * x + e * y + f - 0.5) * PHASES + 0.5;
  const [lastU, lastV] = [(source.width - 2) * PHASES - 1, (source.height - 2) * PHASES - 1];
  const width = region.width | 0;
  let out = (((region.top + row) * canvas.width + region.left) * 3) | 0;
  for (let column = 0; column < width; column++, out += 3) {
    const opacity = cover ? cover[row * width + column]! : 255;
    if (opacity === 0) continue;
    const u = Math.min(Math.max((startU + a * PHASES * column) | 0, PHASES), lastU | 0);
    const v = Math.min(Math.max((startV + d * PHASES * column) | 0, PHASES), lastV | 0);
    const across = (u & 63) * 4;
    const w0 = WEIGHTS[across]!;
    const w1 = WEIGHTS[across + 1]!;
    const w2 = WEIGHTS[across + 2]!;
    const w3 = WEIGHTS[across + 3]!;
    let red = 32768;
    let green = 32768;
    let blue = 32768;
    for (
      let k = 0, i = (((v >> 6) - 1) * stride + ((u >> 6) - 1) * 3) | 0;
      k < 4;
      k++, i = (i + stride) | 0
    ) {
      const weight = WEIGHTS[(v & 63) * 4 + k]!;
      red = (red + Math.imul(weight, weigh(from, i, w0, w1, w2, w3))) | 0;
      green = (green + Math.imul(weight, weigh(from, i + 1, w0, w1, w2, w3))) | 0;
      blue = (blue + Math.imul(weight, weigh(from, i + 2, w0, w1, w2, w3))) | 0;
    }
    to[out] = over(tones[level(red)]!, to[out]!, opacity);
    to[out + 1] = over(tones[256 + level(green)]!, to[out + 1]!, opacity);
    to[out + 2] = over(tones[512 + level(blue)]!, to[out + 2]!, opacity);
  }
}

const weigh = (bytes: Uint8Array, i: number, w0: number, w1: number, w2: number, w3: number) =>
  (Math.imul(bytes[i]!, w0) +
    Math.imul(bytes[i + 3]!, w1) +
    Math.imul(bytes[i + 6]!, w2) +
    Math.imul(bytes[i + 9]!, w3)) |
  0;
const level = (total: number) => Math.min(Math.max(total >> 16, 0), 255);
const over = (top: number, under: number, opacity: number) =>
  opacity === 255 ? top : ((top * opacity + under * (255 - opacity) + 127) / 255) | 0;

export function drawLayer(canvas: Rgb, layer: Layer) {
  for (let row = 0; row < layer.region.height; row++) drawRow(canvas, layer, row);
}
