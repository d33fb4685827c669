import { BODY, coversCenter, drawPhoto, drawPlane } from '@lotlap/test/imaging/shapes';
import { expect, test } from 'vitest';
import { addUnderbody } from './underbody.ts';

const wheels = [110, 250].map((x) => ({ x, y: 230, width: 40, height: 28 }));
const silhouette = drawPlane(BODY, ...wheels);
const sill = { x: 150, y: 230, width: 100, height: 8 };
const floor = { x: 150, y: 244, width: 100, height: 8 };

test('a black strip below the body is added', () => {
  expect(coversCenter(addUnderbody(silhouette, drawPhoto([10, 10, 10])), sill)).toBe(true);
});

test('a shadow at floor level is not added', () => {
  expect(coversCenter(addUnderbody(silhouette, drawPhoto([10, 10, 10])), floor)).toBe(false);
});

test('lit ground below the body is not added', () => {
  expect(coversCenter(addUnderbody(silhouette, drawPhoto([90, 90, 90])), sill)).toBe(false);
});
