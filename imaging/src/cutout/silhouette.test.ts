import { BODY, coversCenter, drawPlane } from '@lotlap/test/imaging/shapes';
import { expect, test } from 'vitest';
import { fuseProbabilities } from './fusion.ts';
import { extractSilhouette } from './silhouette.ts';

const cutOut = (finder, cutter) => extractSilhouette(fuseProbabilities({ finder, cutter }));

test.each([
  ['a mirror', { x: 60, y: 130, width: 40, height: 18 }],
  ['a mirror whose arm the model missed', { x: 66, y: 130, width: 30, height: 18 }],
  ['a roof rail', { x: 130, y: 92, width: 140, height: 8 }],
  ['a window that the cutter sees through', { x: 150, y: 130, width: 80, height: 40, level: 0 }],
  ['a roof panel that the finder missed', { x: 100, y: 80, width: 200, height: 20 }],
  ['a load bed that the cutter rates low', { x: 0, y: 20, width: 100, height: 260, level: 120 }],
])('the silhouette includes %s', (_, part) => {
  expect(coversCenter(cutOut(drawPlane(BODY), drawPlane(BODY, part)), part)).toBe(true);
});

test.each([
  ['a letter behind the roof', { x: 190, y: 40, width: 14, height: 60 }],
  ['a neighbouring car', { x: 320, y: 160, width: 70, height: 70 }],
  ['a car that shows behind the roof', { x: 260, y: 50, width: 100, height: 60 }],
])('the silhouette excludes %s', (_, part) => {
  expect(coversCenter(cutOut(drawPlane(BODY), drawPlane(BODY, part)), part)).toBe(false);
});

test('the finder decides when the cutter selects a fence instead of the car', () => {
  const fence = { x: 0, y: 240, width: 400, height: 50 };
  const silhouette = cutOut(drawPlane(BODY), drawPlane({ ...BODY, level: 20 }, fence));
  expect([coversCenter(silhouette, BODY), coversCenter(silhouette, fence)]).toEqual([true, false]);
});

test('a whip aerial is removed without the rail that it stands on', () => {
  const rail = { x: 130, y: 92, width: 140, height: 8 };
  const aerial = { x: 250, y: 74, width: 1, height: 18 };
  const silhouette = cutOut(drawPlane(BODY), drawPlane(BODY, rail, aerial));
  expect([coversCenter(silhouette, rail), coversCenter(silhouette, aerial)]).toEqual([true, false]);
});
