import { clamp, type Size } from '@lotlap/domain/geometry';
import sharp from 'sharp';
import { halved } from '../motion/grid.ts';
import { measureStep } from '../motion/measure.ts';
import type { Plane } from '../raster/picture.ts';
import { CELL, type Recipe, recipeFor } from './recipe.ts';
import { blankYuv, planesOf, toYuv } from './yuv.ts';

/** Bilinear, at 256ths of a pixel, giving 256 times the value. */
function pixelAt(data: Uint8Array, width: number, lastX: number, lastY: number, x: number, y: number) {
  const left = x < 0 ? 0 : x > lastX ? lastX : x;
  const top = y < 0 ? 0 : y > lastY ? lastY : y;
  const at = (top >> 8) * width + (left >> 8);
  const upper = (data[at]! << 8) + (data[at + 1]! - data[at]!) * (left & 255);
  const lower = (data[at + width]! << 8) + (data[at + width + 1]! - data[at + width]!) * (left & 255);
  return upper + (((lower - upper) * (top & 255)) >> 8);
}

function paintPlane(
  { data: out, width, height }: Plane,
  first: Uint8Array,
  second: Uint8Array,
  recipe: Recipe,
) {
  const { cells, share, carMix } = recipe;
  const [lastX, lastY] = [(width - 1) * 256 - 1, (height - 1) * 256 - 1];
  const rowLength = recipe.width * CELL.length;
  const row = new Float32Array(rowLength);
  const cellsPerPixel = recipe.width / width;

  /** Paints one layer over the pixels from `start` to `end`, which lie between the cell at `cell` and the next. */
  function paintRun(y: number, start: number, end: number, column: number, isCar: boolean) {
    const cell = column * CELL.length;
    const flow = cell + (isCar ? CELL.carX : CELL.sceneryX);
    const flowX = row[flow]! * width * 512;
    const flowY = row[flow + 1]! * height * 512;
    const slopeX = row[flow + CELL.length]! * width * 512 - flowX;
    const slopeY = row[flow + CELL.length + 1]! * height * 512 - flowY;
    const mix = isCar ? carMix : row[cell + CELL.sceneryMix]!;
    const mixSlope = isCar ? 0 : row[cell + CELL.length + CELL.sceneryMix]! - mix;
    const cover = isCar ? row[cell + CELL.cover]! : 1;
    const coverSlope = isCar ? row[cell + CELL.length + CELL.cover]! - cover : 0;
    let along = Math.max(0, (start + 0.5) * cellsPerPixel - 0.5 - column);
    // The runs at the picture's edges are half as long again.
    const stride = Math.min(cellsPerPixel, (1 - along) / Math.max(1, end - start - 1));
    for (let x = start, at = y * width + start; x < end; x++, at++, along += stride) {
      const ofSecond = mix + mixSlope * along;
      const moveX = flowX + slopeX * along;
      const moveY = flowY + slopeY * along;
      const fromX = (x << 8) - ((moveX * share) | 0);
      const fromY = (y << 8) - ((moveY * share) | 0);
      const before = pixelAt(first, width, lastX, lastY, fromX, fromY);
      const after = pixelAt(second, width, lastX, lastY, fromX + (moveX | 0), fromY + (moveY | 0));
      const value = (before + (after - before) * ofSecond) / 256;
      out[at]! += (value - out[at]!) * (cover + coverSlope * along) + 0.5;
    }
  }

  const startOf = (column: number) =>
    column === recipe.width - 1 ? width : column && Math.ceil((column + 0.5) / cellsPerPixel - 0.5);
  const { left, top, right, bottom } = recipe.window;
  for (let y = 0; y < height; y++) {
    const down = clamp(((y + 0.5) * recipe.height) / height - 0.5, 0, recipe.height - 1.001);
    if (down < top || down >= bottom - 1) continue;
    const above = (down | 0) * rowLength;
    const lower = down - (down | 0);
    for (let at = left * CELL.length; at < right * CELL.length; at++) {
      row[at] = cells[above + at]! + (cells[above + rowLength + at]! - cells[above + at]!) * lower;
    }
    for (let column = left, start = startOf(left); column < right - 1; column++) {
      const end = startOf(column + 1);
      const cell = column * CELL.length;
      const cover = row[cell + CELL.cover]! + row[cell + CELL.length + CELL.cover]!;
      const faded =
        recipe.hasBackdrop &&
        Math.abs(row[cell + CELL.sceneryMix]! - carMix) +
          Math.abs(row[cell + CELL.length + CELL.sceneryMix]! - carMix) <
          1e-3;
      if (cover < 2 && !faded) paintRun(y, start, end, column, false);
      if (cover > 0) paintRun(y, start, end, column, true);
      start = end;
    }
  }
}

/** All that a backdrop needs. Takes four bytes at a time, as two pairs. */
function crossFade(picture: Uint8Array, first: Uint8Array, second: Uint8Array, mix: number) {
  const words = ({ buffer, length }: Uint8Array) => new Int32Array(buffer, 0, Math.ceil(length / 4));
  const [out, a, b] = [words(picture), words(first), words(second)];
  const ofSecond = Math.round(mix * 256);
  const blend = (p: number, q: number) =>
    (Math.imul(p & 0xff00ff, 256 - ofSecond) + Math.imul(q & 0xff00ff, ofSecond) + 0x800080) & ~0xff00ff;
  for (let at = 0; at < out.length; at++)
    out[at] = (blend(a[at]!, b[at]!) >>> 8) | blend(a[at]! >> 8, b[at]! >> 8);
}

export async function decodeFrame(picture: Buffer, size: Size) {
  return toYuv(
    await sharp(picture)
      .resize({ ...size, fit: 'fill' })
      .raw()
      .toBuffer(),
    size,
  );
}

/** The pictures between two frames, at shares of the way from the first to the second. */
export function inBetweens(
  stepOfLap: Parameters<typeof measureStep>,
  first: Uint8Array,
  second: Uint8Array,
  size: Size,
  shares: number[],
) {
  const step = measureStep(...stepOfLap);
  // Coarser masks reach a little past the car's edge.
  step.masks = [halved(step.masks[0]), halved(step.masks[1])];
  const [before, after] = [planesOf(first, size), planesOf(second, size)];
  return shares.map((share) => {
    if (share === 0) return first;
    const recipe = recipeFor(step, share);
    const picture = blankYuv(size);
    if (recipe.hasBackdrop) crossFade(picture, first, second, recipe.carMix);
    planesOf(picture, size).forEach((plane, at) =>
      paintPlane(plane, before[at]!.data, after[at]!.data, recipe),
    );
    return picture;
  });
}
