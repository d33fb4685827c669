import { BODY, drawPlane, GRID, traceBoxes } from '@lotlap/test/imaging/shapes';
import { expect, test } from 'vitest';
import { getWholeRegion } from '../cutout/region.ts';
import { mapPoints, toFractions } from '../raster/affine.ts';
import { boundsOf } from '../raster/paths.ts';
import { fromPlane } from '../raster/picture.ts';
import { applyNeighbourVote } from './vote.ts';

const PLAIN = [BODY];
const EXTENDED = [BODY, { x: 300, y: 170, width: 40, height: 60 }];
const traceInFractions = (boxes) => mapPoints(toFractions(GRID), traceBoxes(...boxes));

test.each([
  ['is removed when the neighbours lack it', { finder: PLAIN, outline: EXTENDED, neighbour: PLAIN }, 200],
  ['is added when the neighbours have it', { finder: PLAIN, outline: PLAIN, neighbour: EXTENDED }, 240],
  ['is kept when both models include it', { finder: EXTENDED, outline: EXTENDED, neighbour: PLAIN }, 240],
])('a part that the cutter includes %s', async (_, { finder, outline, neighbour }, expectedWidth) => {
  const cutter = drawPlane(...EXTENDED);
  const photo = { ...GRID, data: await fromPlane(cutter).png().toBuffer() };
  const cutout = {
    finder: drawPlane(...finder),
    cutter,
    paths: [traceInFractions(outline)],
    region: getWholeRegion(GRID),
  };
  const [revised] = await applyNeighbourVote(photo, cutout, [neighbour, neighbour].map(traceInFractions));
  expect(Math.abs(boundsOf(revised).width * GRID.width - expectedWidth)).toBeLessThan(3);
});
