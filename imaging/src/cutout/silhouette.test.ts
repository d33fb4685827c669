import { expect, test } from 'vitest';
import { mapPoints, toFractions } from '../raster/affine.ts';
import { boundsOf, tracePaths } from '../raster/paths.ts';
import { fromPlane } from '../raster/picture.ts';
import { reconsidered } from '../spin/reconsider.ts';
import { silhouetteOf } from './silhouette.ts';

const size = { width: 400, height: 300 };
const BODY = [100, 100, 200, 160];

function drawn(...boxes) {
  const data = new Uint8Array(size.width * size.height);
  for (const [left, top, width, height, level = 255] of boxes) {
    for (let y = top; y < top + height; y++)
      data.fill(level, y * size.width + left, y * size.width + left + width);
  }
  return { ...size, data };
}

test.each([
  ['keeps a mirror', [60, 140, 40, 18], true],
  ['keeps a mirror whose arm the model missed', [66, 140, 30, 18], true],
  ['keeps a roof rail', [130, 92, 140, 8], true],
  ['fills a window', [150, 130, 80, 40, 0], true],
  ['drops a letter behind the roof', [190, 40, 14, 60], false],
  ['drops a neighbouring car', [320, 180, 70, 70], false],
])('%s', (_, part, isCar) => {
  const [left, top, width, height] = part;
  const { data } = silhouetteOf({ finder: drawn(BODY), cutter: drawn(BODY, part) });
  expect(data[(top + height / 2) * size.width + left + width / 2] > 127).toBe(isCar);
});

test.each([
  ['goes when the neighbours lack it', [BODY], [BODY], 100],
  ['stays when they have it too', [BODY], [BODY, [180, 88, 30, 12]], 88],
  ['stays when both models are sure of it', [BODY, [180, 88, 30, 12]], [BODY], 88],
])('a bump on the roof %s', async (_, found, beside, top) => {
  const pathOf = (plane) => mapPoints(toFractions(size), tracePaths(plane, 127)[0]);
  const cutter = drawn(BODY, [180, 88, 30, 12]);
  const photo = { ...size, data: await fromPlane(cutter).png().toBuffer() };
  const cutout = {
    finder: drawn(...found),
    cutter,
    paths: [pathOf(cutter)],
    region: { left: 0, top: 0, ...size },
  };
  const [outline] = await reconsidered(photo, cutout, Array(2).fill(pathOf(drawn(...beside))));
  expect(Math.abs(boundsOf(outline).y * size.height - top)).toBeLessThan(2);
});
