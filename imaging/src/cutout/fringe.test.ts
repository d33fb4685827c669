import { BODY, coversCenter, drawPhoto, drawPlane } from '@lotlap/test/imaging/shapes';
import { expect, test } from 'vitest';
import { removeFringe } from './fringe.ts';

const BRICK = [150, 80, 50];
const paint = { ...BODY, color: [240, 240, 240] };
const strip = { x: 140, y: 94, width: 120, height: 6 };

test("a strip above the roof in the wall's colour is removed", () => {
  expect(coversCenter(removeFringe(drawPlane(BODY, strip), drawPhoto(BRICK, paint)), strip)).toBe(false);
});

test('a strip above the roof in a colour of its own is kept', () => {
  const photo = drawPhoto(BRICK, paint, { ...strip, color: [20, 20, 20] });
  expect(coversCenter(removeFringe(drawPlane(BODY, strip), photo), strip)).toBe(true);
});
