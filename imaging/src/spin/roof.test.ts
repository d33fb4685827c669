import { BODY, traceBoxes } from '@lotlap/test/imaging/shapes';
import { expect, test } from 'vitest';
import { boundsOf } from '../raster/paths.ts';
import { removeRoofBumps } from './roof.ts';

const bump = { x: 180, y: 90, width: 30, height: 10 };
const outline = traceBoxes(BODY, bump);
const plainOutline = traceBoxes(BODY);

test('a bump on the roof is removed when both neighbours lack it', () => {
  const [corrected] = removeRoofBumps([outline], [plainOutline, plainOutline]);
  expect(boundsOf(corrected).y).toBeCloseTo(BODY.y, 0);
});

test('a bump on the roof is kept when one neighbour has it nearby', () => {
  const [corrected] = removeRoofBumps([outline], [plainOutline, traceBoxes(BODY, { ...bump, x: 195 })]);
  expect(corrected).toEqual(outline);
});
