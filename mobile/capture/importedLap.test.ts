import { expect, test } from 'vitest';
import { evenLap, inNameOrder } from './importedLap';

const sorted = (...names) => inNameOrder(names.map((name) => ({ name }))).map(({ name }) => name);

test('names are ordered as a person counts', () => {
  expect(sorted('10.jpg', '2.jpg', '1.jpg')).toEqual(['1.jpg', '2.jpg', '10.jpg']);
  expect(sorted('car (10).png', 'Car (9).HEIC', 'car (011).jpg')).toEqual([
    'Car (9).HEIC',
    'car (10).png',
    'car (011).jpg',
  ]);
});

test('a lap starts at the nose and runs backwards through photos shot counterclockwise', () => {
  const photos = [...Array(48).keys()];
  expect(evenLap(photos, 45, true, 24).slice(0, 3)).toEqual([45, 47, 1]);
  expect(evenLap(photos, 2, false, 24).slice(0, 3)).toEqual([2, 0, 46]);
});

test('any number of photos gives distinct frames, each within half a photo of its angle', () => {
  for (let total = 36; total < 150; total++) {
    const lap = evenLap([...Array(total).keys()], 0, true, 36);
    expect(new Set(lap).size).toBe(36);
    lap.forEach((photo, index) => expect(Math.abs(photo - (index * total) / 36)).toBeLessThanOrEqual(0.5));
  }
});
