import { BODY, drawPlane, GRID } from '@lotlap/test/imaging/shapes';
import { expect, test } from 'vitest';
import { findCarRegion, getWholeRegion, reviseCarRegion } from './region.ts';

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

test('a region that fits the car is not revised', () => {
  expect(reviseCarRegion(GRID, createPrediction(centerRegion, fittedCar))).toBeNull();
});

test('a region that cuts through the chassis is revised to the whole photo', () => {
  const chassis = { x: 0, y: 200, width: 40, height: 20 };
  expect(reviseCarRegion(GRID, createPrediction(centerRegion, fittedCar, chassis))).toEqual(wholeRegion);
});

test('a region much larger than the car is narrowed', () => {
  expect(reviseCarRegion(GRID, createPrediction(wholeRegion, BODY))).toMatchObject({ left: 82, width: 236 });
});
