import { toDegrees, toRadians } from '@lotlap/domain';
import { expect, test } from 'vitest';
import { createProjection } from './projection';

const SIZE = { width: 400, height: 300 };
const BAND = { topDeg: 20, bottomDeg: -40 };

test('project inverts unproject across the seam at yaw 180°', () => {
  const projection = createProjection({ yawDeg: 170, pitchDeg: 0 }, BAND, SIZE);
  const direction = projection.unproject({ x: 350, y: 220 });
  expect(direction.yawDeg).toBeLessThan(-150);
  expect(projection.project(direction)).toEqual({ x: expect.closeTo(350), y: expect.closeTo(220) });
});

test('a straight edge 20° below the horizon bends by less than 2 pt across the view', () => {
  const projection = createProjection({ yawDeg: 0, pitchDeg: 0 }, BAND, SIZE);
  const edgeYs = [-35, -20, 0, 20, 35].map((yawDeg) => {
    const pitchDeg = -toDegrees(Math.atan(Math.tan(toRadians(20)) * Math.cos(toRadians(yawDeg))));
    return projection.project({ yawDeg, pitchDeg }).y;
  });
  expect(Math.max(...edgeYs) - Math.min(...edgeYs)).toBeLessThan(2);
});

test('a direction behind the camera has no point', () => {
  const projection = createProjection({ yawDeg: 0, pitchDeg: 0 }, BAND, SIZE);
  expect(projection.project({ yawDeg: 175, pitchDeg: 0 })).toBeNull();
});

test.each([90, -90])('pitch %i shows nothing outside the covered band', (pitchDeg) => {
  const projection = createProjection({ yawDeg: 0, pitchDeg }, BAND, SIZE);
  const getY = (edgeDeg) => Math.round(projection.project({ yawDeg: 0, pitchDeg: edgeDeg }).y);
  expect(getY(BAND.topDeg)).toBeLessThanOrEqual(0);
  expect(getY(BAND.bottomDeg)).toBeGreaterThanOrEqual(SIZE.height);
});
