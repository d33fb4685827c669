import { clamp, type Size } from '@lotlap/domain/geometry';
import sharp from 'sharp';
import { halved } from '../motion/grid.ts';
import { unpackStep } from '../motion/record.ts';
import { CELL, type Recipe, recipeFor } from './recipe.ts';
import { blankYuv, type Plane, planesOf, toYuv } from './yuv.ts';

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
    const still = !isCar && Math.abs(flowX) + Math.abs(flowY) + Math.abs(slopeX) + Math.abs(slopeY) < 64;
    for (let x = start, at = y * width + start; x < end; x++, at++) {
      const along = clamp((x + 0.5) * cellsPerPixel - 0.5 - column, 0, 1);
      const ofSecond = mix + mixSlope * along;
      if (still) {
        out[at] = first[at]! + (second[at]! - first[at]!) * ofSecond + 0.5;
        continue;
      }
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

  for (let y = 0; y < height; y++) {
    const down = clamp(((y + 0.5) * recipe.height) / height - 0.5, 0, recipe.height - 1.001);
    for (let at = 0, from = (down | 0) * rowLength; at < rowLength; at++, from++) {
      row[at] = cells[from]! + (cells[from + rowLength]! - cells[from]!) * (down - (down | 0));
    }
    for (let column = 0, start = 0; column < recipe.width - 1; column++) {
      const end = column === recipe.width - 2 ? width : Math.ceil((column + 1.5) / cellsPerPixel - 0.5);
      const cover = row[column * CELL.length + CELL.cover]! + row[(column + 1) * CELL.length + CELL.cover]!;
      if (cover < 2) paintRun(y, start, end, column, false);
      if (cover > 0) paintRun(y, start, end, column, true);
      start = end;
    }
  }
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
  packedStep: Buffer,
  first: Uint8Array,
  second: Uint8Array,
  size: Size,
  shares: number[],
) {
  const step = unpackStep(packedStep);
  // Coarser masks reach a little past the car's edge.
  step.masks = [halved(step.masks[0]), halved(step.masks[1])];
  const [before, after] = [planesOf(first, size), planesOf(second, size)];
  return shares.map((share) => {
    if (share === 0) return first;
    const recipe = recipeFor(step, share);
    const picture = blankYuv(size);
    planesOf(picture, size).forEach((plane, at) =>
      paintPlane(plane, before[at]!.data, after[at]!.data, recipe),
    );
    return picture;
  });
}
