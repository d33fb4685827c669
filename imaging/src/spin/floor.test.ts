import { mapPoint } from '@lotlap/domain/geometry';
import { describe, expect, test } from 'vitest';
import { scale } from '../raster/affine.ts';
import { placeOnFloor } from './floor.ts';

const farTyre = { x: 0.25, y: 0.6 };
const outline = [
  { x: 0.2, y: 0.3 },
  { x: 0.8, y: 0.3 },
  { x: 0.8, y: 0.8 },
  { x: 0.3, y: 0.6 },
  { x: 0.2, y: 0.6 },
];
const layout = { width: 1600, height: 1200, transforms: [scale(1)] };
const placeCar = ({ floorY, ...backdrop }) =>
  placeOnFloor({ layout, outlines: [outline], canMoveCar: true, backdrop, floorY });

describe.each([
  ['wide', { width: 3000, height: 800, floorY: 560 }],
  ['4:3', { width: 1200, height: 900, floorY: 770 }],
  ['tall', { width: 800, height: 1600, floorY: 1200 }],
])('on a %s backdrop with a low floor', (_, backdrop) => {
  const placement = placeCar(backdrop);
  const view = placement.backdropView;

  test('the far tyre is on the floor', () => {
    const tyreY = view.y + view.height * mapPoint(placement.layout.transforms[0], farTyre).y;
    expect(tyreY).toBeGreaterThan(backdrop.floorY);
  });

  test('the backdrop is not stretched', () => {
    expect(view.width / view.height).toBeCloseTo(layout.width / layout.height);
  });
});

test('a backdrop keeps its top when moving the car is enough', () => {
  const { backdropView } = placeCar({ width: 1200, height: 900, floorY: 600 });
  expect([backdropView.y, backdropView.height].map(Math.round)).toEqual([0, 900]);
});

test('the car does not move when the floor is already under it', () => {
  expect(placeCar({ width: 1200, height: 900, floorY: 400 }).layout).toEqual(layout);
});
