import { expect, test } from 'vitest';
import { lensOn } from './lens';

const SIZE = { width: 400, height: 300 };
const BAND = { topDeg: 20, bottomDeg: -40 };

test('a tap and its marker agree across the ends of the panorama', () => {
  const lens = lensOn({ yawDeg: 170, pitchDeg: 0 }, BAND, SIZE);
  const direction = lens.directionAt({ x: 350, y: 100 });
  expect(direction).toEqual({ yawDeg: -160, pitchDeg: 0 });
  expect(lens.pointOf(direction)).toEqual({ x: 350, y: 100 });
});

test.each([90, -90])('looking to pitch %i shows nothing outside the covered band', (pitchDeg) => {
  const lens = lensOn({ yawDeg: 0, pitchDeg }, BAND, SIZE);
  expect(lens.pointOf({ yawDeg: 0, pitchDeg: BAND.topDeg }).y).toBeLessThanOrEqual(0);
  expect(lens.pointOf({ yawDeg: 0, pitchDeg: BAND.bottomDeg }).y).toBeGreaterThanOrEqual(SIZE.height);
});
