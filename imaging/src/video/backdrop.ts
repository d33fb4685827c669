import { getCellCentre, type Grid, sampleFraction } from '../motion/grid.ts';
import { chain, mapPoints, toFractions, toPixels } from '../raster/affine.ts';
import { tracePaths } from '../raster/paths.ts';
import type { Rgb } from '../raster/picture.ts';
import { castShadow } from '../spin/shadow.ts';
import { CELL, type WarpMap } from './warp-map.ts';
import { toYuv } from './yuv.ts';

/** The car's outline in an in-between, in cells of `warpMap`. Undefined if the masks are empty. */
function traceWarpedCar(warpMap: WarpMap, [first, second]: [Grid, Grid]) {
  const { width, height, cells, window, progress, mix } = warpMap;
  const [back, ahead] = [2 * progress, 2 * (1 - progress)];
  const data = new Uint8Array(width * height);
  for (let row = window.top; row < window.bottom; row++) {
    for (let column = window.left; column < window.right; column++) {
      const index = row * width + column;
      const { x, y } = getCellCentre(warpMap, column, row);
      const flowX = cells[index * CELL.length + CELL.carX]!;
      const flowY = cells[index * CELL.length + CELL.carY]!;
      const before = sampleFraction(first, x - back * flowX, y - back * flowY);
      const after = sampleFraction(second, x + ahead * flowX, y + ahead * flowY);
      data[index] = 255 * (before + (after - before) * mix);
    }
  }
  return tracePaths({ data, width, height }, 127.5)[0];
}

/** A YUV picture of the backdrop with the in-between's own shadow. Warping a frame's shadow would bend the floor. */
export function paintBackdrop(backdrop: Rgb, warpMap: WarpMap, masks: [Grid, Grid]) {
  const canvas = { ...backdrop, data: new Uint8Array(backdrop.data) };
  const outline = traceWarpedCar(warpMap, masks);
  if (outline) castShadow(canvas, mapPoints(chain(toFractions(warpMap), toPixels(canvas)), outline));
  return toYuv(canvas.data, canvas);
}
