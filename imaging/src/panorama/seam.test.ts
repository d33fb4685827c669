import { expect, test } from 'vitest';
import { times } from '../raster/numbers.ts';
import { getFocalLength } from './camera.ts';
import { paintSector } from './render.ts';
import { cutSeam } from './seam.ts';
import { makeSector } from './sector.ts';

const UNIT_GAINS = times(2, () => [1, 1, 1]);

/** A photo that is white above `edgeRow` and black below. */
function makeShot(yaw, edgeRow) {
  const [width, height] = [1200, 1600];
  const data = new Uint8Array(3 * width * height).fill(255, 0, 3 * width * edgeRow);
  return { picture: { data, width, height }, camera: { yaw, pitch: 0, roll: 0, focal: getFocalLength(68) } };
}

test('an edge that two photos show at different heights crosses the seam without a step', () => {
  const seam = cutSeam(makeSector([makeShot(0, 792), makeShot(30, 808)], []), UNIT_GAINS);
  const [width, height] = [4096, 2048];
  const canvas = { width, height, data: new Uint8Array(3 * width * height) };
  paintSector(canvas, seam, UNIT_GAINS, { topDeg: 2, bottomDeg: -2 });

  const countWhiteRows = (x) =>
    times(height, (y) => canvas.data[3 * (y * width + x)]).filter((level) => level > 127).length;
  const edgeHeights = times(Math.floor(width / 12), (column) => countWhiteRows(width / 2 + column));
  const changesOverEightPixels = edgeHeights
    .slice(8)
    .map((rows, column) => Math.abs(rows - edgeHeights[column]));
  expect(edgeHeights.at(-1) - edgeHeights[0]).toBeGreaterThanOrEqual(8);
  expect(Math.max(...changesOverEightPixels)).toBeLessThanOrEqual(2);
});
