import { toRadians } from '@lotlap/domain/angles';
import { expect, test } from 'vitest';
import { sum, times } from '../raster/numbers.ts';
import { allocatePictures } from './timing.ts';

test.each([1, -1])('a longer step gets more pictures in direction %i', (direction) => {
  const bearings = [0, 90, 135, 270].map((degrees) => direction * toRadians(degrees));
  expect(allocatePictures(bearings, 16)).toEqual([4, 2, 6, 4]);
});

test('the counts add up when the pictures do not divide evenly', () => {
  const bearings = times(72, (index) => toRadians(5 * index));
  expect(sum(allocatePictures(bearings, 180))).toBe(180);
});

test('identical bearings give even steps', () => {
  expect(allocatePictures([0, 0, 0], 12)).toEqual([4, 4, 4]);
});
