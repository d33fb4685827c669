import { clamp, type Size } from '@lotlap/domain/geometry';
import type { Plane } from '../raster/picture.ts';
import { CELL, type WarpMap } from './warp-map.ts';
import { allocateYuv, getPlanes } from './yuv.ts';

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

function paintPlane(
  { data: out, width, height }: Plane,
  first: Uint8Array,
  second: Uint8Array,
  warpMap: WarpMap,
) {
  const { cells, progress } = warpMap;
  const [lastX, lastY] = [(width - 1) * 256 - 1, (height - 1) * 256 - 1];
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
    let fraction = Math.max(0, (start + 0.5) * cellsPerPixel - 0.5 - column);
    // The runs at the picture's edges are half as long again.
    const stride = Math.min(cellsPerPixel, (1 - fraction) / Math.max(1, end - start - 1));
    for (let x = start, index = y * width + start; x < end; x++, index++, fraction += stride) {
      const secondWeight = mix + mixSlope * fraction;
      const moveX = flowX + slopeX * fraction;
      const moveY = flowY + slopeY * fraction;
      const fromX = (x << 8) - ((moveX * progress) | 0);
      const fromY = (y << 8) - ((moveY * progress) | 0);
      const before = samplePixel(first, width, lastX, lastY, fromX, fromY);
      const after = samplePixel(second, width, lastX, lastY, fromX + (moveX | 0), fromY + (moveY | 0));
      const value = (before + (after - before) * secondWeight) / 256;
      out[index]! += (value - out[index]!) * (coverage + coverageSlope * fraction) + 0.5;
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
      const faded =
        warpMap.hasBackdrop &&
        Math.abs(row[cell + CELL.backgroundMix]! - warpMap.mix) +
          Math.abs(row[cell + CELL.length + CELL.backgroundMix]! - warpMap.mix) <
          1e-3;
      if (coverage < 2 && !faded) paintRun(y, start, end, column, false);
      if (coverage > 0) paintRun(y, start, end, column, true);
      start = end;
    }
  }
}

/** All that a backdrop needs. Takes four bytes at a time, as two pairs. */
function crossFade(picture: Uint8Array, first: Uint8Array, second: Uint8Array, mix: number) {
  const toWords = ({ buffer, length }: Uint8Array) => new Int32Array(buffer, 0, Math.ceil(length / 4));
  const [out, a, b] = [toWords(picture), toWords(first), toWords(second)];
  const secondWeight = Math.round(mix * 256);
  const blend = (p: number, q: number) =>
    (Math.imul(p & 0xff00ff, 256 - secondWeight) + Math.imul(q & 0xff00ff, secondWeight) + 0x800080) &
    ~0xff00ff;
  for (let index = 0; index < out.length; index++)
    out[index] = (blend(a[index]!, b[index]!) >>> 8) | blend(a[index]! >> 8, b[index]! >> 8);
}

/** Warps and blends two YUV pictures of `size` into a new one. */
export function paintPicture(first: Uint8Array, second: Uint8Array, size: Size, warpMap: WarpMap) {
  const picture = allocateYuv(size);
  if (warpMap.hasBackdrop) crossFade(picture, first, second, warpMap.mix);
  const [before, after] = [getPlanes(first, size), getPlanes(second, size)];
  getPlanes(picture, size).forEach((plane, index) =>
    paintPlane(plane, before[index]!.data, after[index]!.data, warpMap),
  );
  return picture;
}
