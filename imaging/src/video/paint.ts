import { clamp, type Size } from '@lotlap/domain/geometry';
import type { Plane } from '../raster/picture.ts';
import { CELL, type WarpMap } from './warp-map.ts';
import { getPlanes } from './yuv.ts';

/** With `alpha`, the car's mask at any size, only the car is painted. */
export type WarpSource = { yuv: Uint8Array; alpha: Plane | null };

/** Extends the mask by part of a pixel, so that the car keeps its own edge, which is sharper than the mask's. */
const ALPHA_GAIN = 3;

/** Bilinear, at 256ths of a pixel, giving 256 times the value. */
function samplePixel(data: Uint8Array, width: number, lastX: number, lastY: number, x: number, y: number) {
  const left = x < 0 ? 0 : x > lastX ? lastX : x;
  const top = y < 0 ? 0 : y > lastY ? lastY : y;
  const index = (top >> 8) * width + (left >> 8);
  const upper = (data[index]! << 8) + (data[index + 1]! - data[index]!) * (left & 255);
  const lower =
    (data[index + width]! << 8) + (data[index + width + 1]! - data[index + width]!) * (left & 255);
  return upper + (((lower - upper) * (top & 255)) >> 8);
}

/** From 0 to 1, at fractions of the picture. */
function sampleAlpha({ data, width, height }: Plane, x: number, y: number) {
  const maskX = ((x * width - 0.5) * 256) | 0;
  const maskY = ((y * height - 0.5) * 256) | 0;
  const value = samplePixel(data, width, (width - 1) * 256 - 1, (height - 1) * 256 - 1, maskX, maskY);
  return Math.min(1, (ALPHA_GAIN * value) / (255 * 256));
}

function paintPlane(
  { data: out, width, height }: Plane,
  [first, second]: [Uint8Array, Uint8Array],
  [firstAlpha, secondAlpha]: [Plane | null, Plane | null],
  warpMap: WarpMap,
) {
  const { cells, progress } = warpMap;
  const [lastX, lastY] = [(width - 1) * 256 - 1, (height - 1) * 256 - 1];
  const [scaleX, scaleY] = [1 / (256 * width), 1 / (256 * height)];
  const rowLength = warpMap.width * CELL.length;
  const row = new Float32Array(rowLength);
  const cellsPerPixel = warpMap.width / width;

  /** Paints one layer over the pixels from `start` to `end`, which lie between the cell at `cell` and the next. */
  function paintRun(y: number, start: number, end: number, column: number, isCar: boolean) {
    const cell = column * CELL.length;
    const flow = cell + (isCar ? CELL.carX : CELL.backgroundX);
    const flowX = row[flow]! * width * 512;
    const flowY = row[flow + 1]! * height * 512;
    const slopeX = row[flow + CELL.length]! * width * 512 - flowX;
    const slopeY = row[flow + CELL.length + 1]! * height * 512 - flowY;
    const mixIndex = cell + (isCar ? CELL.carMix : CELL.backgroundMix);
    const mix = row[mixIndex]!;
    const mixSlope = row[mixIndex + CELL.length]! - mix;
    const coverage = isCar ? row[cell + CELL.coverage]! : 1;
    const coverageSlope = isCar ? row[cell + CELL.length + CELL.coverage]! - coverage : 0;
    const isOnEdge = row[cell + CELL.interior]! + row[cell + CELL.length + CELL.interior]! < 1.999;
    let fraction = Math.max(0, (start + 0.5) * cellsPerPixel - 0.5 - column);
    // The runs at the picture's edges are half as long again.
    const stride = Math.min(cellsPerPixel, (1 - fraction) / Math.max(1, end - start - 1));
    for (let x = start, index = y * width + start; x < end; x++, index++, fraction += stride) {
      const opacity = coverage + coverageSlope * fraction;
      const secondShare = mix + mixSlope * fraction;
      const moveX = flowX + slopeX * fraction;
      const moveY = flowY + slopeY * fraction;
      const fromX = (x << 8) - ((moveX * progress) | 0);
      const fromY = (y << 8) - ((moveY * progress) | 0);
      const toX = fromX + (moveX | 0);
      const toY = fromY + (moveY | 0);
      const before = samplePixel(first, width, lastX, lastY, fromX, fromY) / 256;
      const after = samplePixel(second, width, lastX, lastY, toX, toY) / 256;
      let firstWeight = 1 - secondShare;
      let secondWeight = secondShare;
      if (isOnEdge && firstAlpha && secondAlpha) {
        firstWeight *= sampleAlpha(firstAlpha, (fromX + 128) * scaleX, (fromY + 128) * scaleY);
        secondWeight *= sampleAlpha(secondAlpha, (toX + 128) * scaleX, (toY + 128) * scaleY);
      }
      const under = out[index]!;
      out[index] = under + opacity * ((before - under) * firstWeight + (after - under) * secondWeight) + 0.5;
    }
  }

  const getRunStart = (column: number) =>
    column === warpMap.width - 1 ? width : column && Math.ceil((column + 0.5) / cellsPerPixel - 0.5);
  const { left, top, right, bottom } = warpMap.window;
  for (let y = 0; y < height; y++) {
    const down = clamp(((y + 0.5) * warpMap.height) / height - 0.5, 0, warpMap.height - 1.001);
    if (down < top || down >= bottom - 1) continue;
    const above = (down | 0) * rowLength;
    const lower = down - (down | 0);
    for (let index = left * CELL.length; index < right * CELL.length; index++) {
      row[index] =
        cells[above + index]! + (cells[above + rowLength + index]! - cells[above + index]!) * lower;
    }
    for (let column = left, start = getRunStart(left); column < right - 1; column++) {
      const end = getRunStart(column + 1);
      const cell = column * CELL.length;
      const coverage = row[cell + CELL.coverage]! + row[cell + CELL.length + CELL.coverage]!;
      if (coverage < 2 && !firstAlpha) paintRun(y, start, end, column, false);
      if (coverage > 0) paintRun(y, start, end, column, true);
      start = end;
    }
  }
}

/** Warps and blends two frames of `size` over `picture`, which is YUV. */
export function paintFrames(
  picture: Uint8Array,
  frames: [WarpSource, WarpSource],
  size: Size,
  warpMap: WarpMap,
) {
  const [first, second] = frames;
  const [before, after] = [getPlanes(first.yuv, size), getPlanes(second.yuv, size)];
  getPlanes(picture, size).forEach((plane, index) =>
    paintPlane(plane, [before[index]!.data, after[index]!.data], [first.alpha, second.alpha], warpMap),
  );
}
