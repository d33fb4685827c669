import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readPhoto } from '../intake/index.ts';
import { fitBackdrop } from './backdrop.ts';

const PICTURE = { width: 400, height: 300 };

/** Fits a white backdrop with one grey horizontal band, and returns where the band starts in the picture. */
async function measureBandTop({ width, height, bandTop, bandHeight = height }) {
  const svg = `<svg width="${width}" height="${height}"><rect y="${bandTop}" width="${width}" height="${bandHeight}" fill="#666"/></svg>`;
  const backdrop = await readPhoto(await sharp(Buffer.from(svg)).png().toBuffer());
  const { data } = await fitBackdrop(backdrop, PICTURE, null);
  return data.findIndex((level) => level < 180) / data.length;
}

test.each([
  ['wide', { width: 3000, height: 800, bandTop: 560 }],
  ['4:3', { width: 1200, height: 900, bandTop: 675 }],
  ['tall', { width: 800, height: 1600, bandTop: 1200 }],
])('a low floor in a %s backdrop is raised to lie under the car', async (_, backdrop) => {
  expect(await measureBandTop(backdrop)).toBeCloseTo(0.55, 1);
});

test('a backdrop whose floor is already under the car is not enlarged', async () => {
  expect(await measureBandTop({ width: 1200, height: 900, bandTop: 405 })).toBeCloseTo(0.45, 2);
});

test('a line painted on the floor is not taken for its start', async () => {
  expect(await measureBandTop({ width: 1200, height: 900, bandTop: 720, bandHeight: 18 })).toBeCloseTo(
    0.8,
    2,
  );
});
