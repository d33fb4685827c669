import { BODY, drawPlane, GRID } from '@lotlap/test/imaging/shapes';
import { expect, test } from 'vitest';
import { assessPrediction, findCarRegion, getWholeRegion } from './region.ts';

const wholeRegion = getWholeRegion(GRID);
const centerRegion = { left: 100, top: 75, width: 200, height: 150 };
const fittedCar = { x: 40, y: 35, width: 320, height: 230 };

const createPrediction = (region, ...boxes) => ({
  region,
  probability: { ...GRID, data: Float32Array.from(drawPlane(...boxes).data, (level) => level / 255) },
});

test('the first region is the car with a margin', () => {
  expect(findCarRegion(GRID, createPrediction(wholeRegion, BODY))).toMatchObject({ left: 82, width: 236 });
});

test('the first region is the whole photo when the subject is off centre', () => {
  expect(findCarRegion(GRID, createPrediction(wholeRegion, { ...BODY, x: 0 }))).toEqual(wholeRegion);
});

test('the first region excludes most of an overlapping car that stands further back', () => {
  const subject = { x: 130, y: 100, width: 140, height: 130 };
  const bonnet = { x: 270, y: 130, width: 40, height: 30 };
  const cabin = { x: 310, y: 100, width: 80, height: 60 };
  const { left, width } = findCarRegion(GRID, createPrediction(wholeRegion, subject, bonnet, cabin));
  expect(left + width).toBeLessThan(cabin.x + cabin.width / 2);
});

test('a region that fits the car is not revised', () => {
  expect(assessPrediction(GRID, createPrediction(centerRegion, fittedCar)).revisedRegion).toBeNull();
});

test('a region that cuts through the chassis is expanded on that side', () => {
  const chassis = { x: 0, y: 200, width: 40, height: 20 };
  expect(assessPrediction(GRID, createPrediction(centerRegion, fittedCar, chassis))).toMatchObject({
    isTruncated: true,
    revisedRegion: { ...centerRegion, left: 0, width: 300 },
  });
});

test('a region much larger than the car is narrowed', () => {
  const { revisedRegion } = assessPrediction(GRID, createPrediction(wholeRegion, BODY));
  expect(revisedRegion).toMatchObject({ left: 82, width: 236 });
});
